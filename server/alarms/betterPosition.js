import { isLowAccuracy } from "@mountain-rescue/core/geo/position";
import { MINUTE, SECOND } from "@mountain-rescue/core/time";

const SAME_MOMENT_MS = 30 * SECOND;
const STALE_MS = 2 * MINUTE;

const leadMs = (position, other) =>
  Date.parse(position.timestamp) - Date.parse(other.timestamp);
const errorM = ({ accuracyM }) => accuracyM ?? Infinity;

export const isNewer = (position, latest) =>
  !latest || leadMs(position, latest) >= 0;

/** Whether the position in a repeated send tells rescuers more than the latest. */
export function isBetter(position, latest) {
  if (!latest) return true;
  const lead = leadMs(position, latest);
  if (errorM(position) < errorM(latest)) return lead >= -SAME_MOMENT_MS;
  if (position.lat === latest.lat && position.lon === latest.lon) return false;
  const asGood =
    !isLowAccuracy(position.accuracyM) || errorM(position) === errorM(latest);
  return lead >= (asGood ? 0 : STALE_MS);
}
