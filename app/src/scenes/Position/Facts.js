import {
  formatDecimal,
  formatDms,
} from "@mountain-rescue/core/geo/formatCoordinates";
import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import FactRow from "~/components/FactRow";
import Figures from "~/components/Figures";
import { formatAccuracy, formatAgo, formatMetres } from "~/i18n/format";

import CoordinateRow from "./CoordinateRow";

export default function Facts({ fix, quality, isStale, ageMs, place }) {
  const { t } = useTranslation("position");
  const { accuracyM, altitudeM } = fix;
  const figures = [
    ["accuracy", formatAccuracy(accuracyM), quality === "weak"],
    ["altitude", altitudeM === null ? t("unknown") : formatMetres(altitudeM)],
    ["updated", formatAgo(ageMs), isStale],
  ].map(([id, value, isDoubtful]) => ({
    testID: `position-${id}`,
    label: t(id),
    value,
    tone: isDoubtful ? "warning" : undefined,
  }));

  return (
    <>
      <Card>
        <CoordinateRow
          isMain
          text={formatDecimal(fix)}
          testID="position-decimal"
        />
        <CoordinateRow text={formatDms(fix)} testID="position-dms" />
        <FactRow
          icon="home-group"
          label={t("place")}
          value={place ?? t("unknown")}
          testID="position-place"
        />
      </Card>
      <Figures figures={figures} />
    </>
  );
}
