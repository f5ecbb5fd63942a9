import { SECOND } from "@mountain-rescue/core/time";
import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import useNow from "~/hooks/useNow";
import { formatAgo } from "~/i18n/format";
import { useConnectivity } from "~/stores";

// The engine asks the server at least once a minute.
const OLD_AFTER_MS = 90 * SECOND;

/** Says so when the status on screen may no longer be the current one. */
export default function OutOfTouch({ checkedAt }) {
  const { t } = useTranslation("alarm");
  const ageMs = useNow() - checkedAt;
  // A reply that came since outweighs the system's guess.
  const isCutOff = useConnectivity(
    ({ isOnline, changedAt }) => !isOnline && changedAt > checkedAt,
  );
  if (!isCutOff && ageMs < OLD_AFTER_MS) return null;
  return (
    <Banner
      tone="warning"
      icon="signal-off"
      message={t("outOfTouch", { ago: formatAgo(ageMs) })}
      testID="alarm-out-of-touch"
    />
  );
}
