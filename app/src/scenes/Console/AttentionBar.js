import { useTranslation } from "react-i18next";

import Strip from "./Strip";
import { useWaiting } from "./Waiting";

/** It sits at the foot, so that its arrival moves no button from under a finger. */
export default function AttentionBar({ onOpen }) {
  const { t } = useTranslation("console");
  const waiting = useWaiting();
  if (!waiting) return null;
  return (
    <Strip
      tone="danger"
      icon="bell-ring"
      title={waiting.title}
      message={waiting.names}
      action={{
        label: t("open"),
        onPress: () => onOpen("AlarmCase", waiting.id),
        testID: "console-attention-open",
      }}
      testID="console-attention"
    />
  );
}
