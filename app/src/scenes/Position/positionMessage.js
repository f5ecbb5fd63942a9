import {
  formatDecimal,
  formatDms,
} from "@mountain-rescue/core/geo/formatCoordinates";

import i18n from "~/i18n";
import { formatAccuracy, formatDateTime, formatMetres } from "~/i18n/format";

/** A position as plain text. It carries its time, since it may be read hours later. */
export default function positionMessage({ fix, isStale, place }) {
  const t = i18n.getFixedT(null, "position");
  const time = formatDateTime(fix.timestamp);
  return [
    t(isStale ? "message.lastKnown" : "message.current", { time }),
    formatDecimal(fix),
    formatDms(fix),
    `${t("accuracy")}: ${formatAccuracy(fix.accuracyM)}`,
    fix.altitudeM !== null &&
      `${t("altitude")}: ${formatMetres(fix.altitudeM)}`,
    place,
  ]
    .filter(Boolean)
    .join("\n");
}
