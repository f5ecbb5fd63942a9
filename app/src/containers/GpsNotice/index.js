import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import { formatAgo } from "~/i18n/format";

/** Why a position is not to be trusted yet. Takes what `useFix` returns. */
export default function GpsNotice({ fix, quality, gaveUp, isStale, ageMs }) {
  const { t } = useTranslation();
  const progress = t(quality === "weak" ? "gps.improving" : "gps.searching");
  const lines = [
    gaveUp && t("gps.noFix"),
    isStale && t("gps.lastKnown", { ago: formatAgo(ageMs) }),
    fix?.mocked && t("gps.mocked"),
    (quality === "weak" || (quality === "none" && !gaveUp)) && progress,
  ].filter(Boolean);
  if (lines.length === 0) return null;

  return (
    <Banner
      tone="warning"
      loud={isStale || gaveUp}
      icon={isStale ? "history" : "crosshairs-question"}
      title={lines[0]}
      message={lines[1]}
      testID="gps-notice"
    />
  );
}
