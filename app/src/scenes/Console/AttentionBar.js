import { useTranslation } from "react-i18next";

import { joinFacts, nameOf } from "./describe";
import Strip from "./Strip";
import { useNeedingAttention } from "./useQueue";
import useReportSeen from "./useReportSeen";

/**
 * Names what is ringing, other than the case in hand. It sits at the foot, so
 * that its arrival moves no button from under the operator's finger.
 */
export default function AttentionBar({ shownId, onOpen }) {
  const { t } = useTranslation("console");
  const waiting = useNeedingAttention().filter(({ id }) => id !== shownId);
  useReportSeen(waiting.slice(0, 1));
  if (waiting.length === 0) return null;

  const [first, ...others] = waiting;
  return (
    <Strip
      tone="danger"
      icon="bell-ring"
      message={nameOf(first.caller)}
      title={joinFacts(
        t(`attention.${first.attention}`),
        others.length > 0 && t("moreWaiting", { count: others.length }),
      )}
      action={{
        label: t("open"),
        onPress: () => onOpen("AlarmCase", first.id),
        testID: "console-attention-open",
      }}
      testID="console-attention"
    />
  );
}
