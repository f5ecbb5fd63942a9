import { useTranslation } from "react-i18next";

import Figures from "~/components/Figures";
import { formatDistance, formatMetres } from "~/i18n/format";

/** A route's three figures in a row. `time` is already worded. */
export default function RouteFigures({ route, timeLabel, time }) {
  const { t } = useTranslation("routes");
  const figures = [
    ["time", timeLabel, time],
    ["distance", t("figures.distance"), formatDistance(route.distanceM)],
    ["ascent", t("figures.ascent"), formatMetres(route.ascentM)],
  ].map(([id, label, value]) => ({ testID: `route-${id}`, label, value }));
  return <Figures figures={figures} />;
}
