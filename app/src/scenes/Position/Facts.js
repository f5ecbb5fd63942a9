import {
  formatDecimal,
  formatDms,
} from "@mountain-rescue/core/geo/formatCoordinates";
import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import FactRow from "~/components/FactRow";
import useCopy from "~/hooks/useCopy";
import { formatAccuracy, formatAgo, formatMetres } from "~/i18n/format";

export default function Facts({ fix, quality, isStale, ageMs, place }) {
  const { t } = useTranslation("position");
  const copy = useCopy();
  const coordinates = (id, icon, value) => (
    <FactRow
      icon={icon}
      label={t(id)}
      value={value}
      onPress={() => copy(value)}
      accessibilityHint={t("copyCoordinates")}
      testID={`position-${id}`}
    />
  );

  return (
    <Card>
      {coordinates("decimal", "crosshairs-gps", formatDecimal(fix))}
      {coordinates("dms", "compass-outline", formatDms(fix))}
      <FactRow
        icon="radius-outline"
        label={t("accuracy")}
        value={formatAccuracy(fix.accuracyM)}
        tone={quality === "weak" ? "warning" : undefined}
        testID="position-accuracy"
      />
      <FactRow
        icon="image-filter-hdr"
        label={t("altitude")}
        value={
          fix.altitudeM === null
            ? t("unknown")
            : t("aboveSea", { altitude: formatMetres(fix.altitudeM) })
        }
        testID="position-altitude"
      />
      <FactRow
        icon="home-group"
        label={t("place")}
        value={place ?? t("unknown")}
        testID="position-place"
      />
      <FactRow
        icon="clock-outline"
        label={t("updated")}
        value={formatAgo(ageMs)}
        tone={isStale ? "warning" : undefined}
        testID="position-age"
      />
    </Card>
  );
}
