import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import FactRow from "~/components/FactRow";
import useNearestPlace from "~/geodata/useNearestPlace";
import useCopy from "~/hooks/useCopy";
import { formatAccuracy, formatMetres } from "~/i18n/format";

import AgeRow from "./AgeRow";
import coordinateForms from "./coordinateForms";

const ICONS = {
  decimal: "crosshairs-gps",
  dms: "compass-outline",
  ddm: "helicopter",
  mgrs: "grid",
};

// On a narrow screen the line then breaks between latitude and longitude.
const keepHemispheres = (text) => text.replace(/ (?=[NSEW]\b)/g, "\u00a0");

export default function PositionCard({ title, position }) {
  const { t } = useTranslation("console");
  const copy = useCopy();
  const place = useNearestPlace(position);
  return (
    <Card title={title} testID="case-position">
      {place && (
        <FactRow
          icon="home-map-marker"
          label={t("facts.place")}
          value={place}
          testID="case-place"
        />
      )}
      <AgeRow
        icon="clock-outline"
        label={t("facts.taken")}
        at={position.timestamp}
        testID="case-position-age"
      />
      <FactRow
        icon="map-marker-radius"
        label={t("facts.accuracy")}
        value={formatAccuracy(position.accuracyM)}
      />
      {coordinateForms(position).map(([form, text]) => (
        <FactRow
          key={form}
          icon={ICONS[form]}
          label={t(`forms.${form}`)}
          value={keepHemispheres(text)}
          onPress={() => copy(text)}
          accessibilityHint={t("copyHint")}
          testID={`coordinates-${form}`}
        />
      ))}
      {position.altitudeM != null && (
        <FactRow
          icon="image-filter-hdr"
          label={t("facts.altitude")}
          value={formatMetres(position.altitudeM)}
        />
      )}
    </Card>
  );
}
