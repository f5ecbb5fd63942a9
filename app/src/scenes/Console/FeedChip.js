import { SECOND } from "@mountain-rescue/core/time";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Chip from "~/components/Chip";
import useNow from "~/hooks/useNow";
import { formatSpan } from "~/i18n/format";

import useQueue from "./useQueue";

// Two of the feed's regular fetches, and a little.
const LIVE_WITHIN_MS = 12 * SECOND;

/** "Live" only while fetches succeed: it doubts long before the banner rises. */
export default function FeedChip() {
  const { t } = useTranslation("console");
  const { dead, lastSuccessAt } = useQueue((queue) => queue);
  const silentMs = useNow() - lastSuccessAt;

  let chip = { icon: "access-point", tone: "success", label: t("feed.live") };
  if (dead) {
    chip = { icon: "access-point-off", tone: "danger", label: t("feed.dead") };
  } else if (!lastSuccessAt) {
    chip = { icon: "timer-sand", label: t("feed.connecting") };
  } else if (silentMs > LIVE_WITHIN_MS) {
    const label = t("feed.silent", { span: formatSpan(silentMs) });
    chip = { icon: "timer-sand", tone: "warning", label };
  }
  return (
    <View>
      <Chip {...chip} testID="console-feed" />
    </View>
  );
}
