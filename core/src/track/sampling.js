import { distanceM } from "../geo/distance.js";
import { HOUR, MINUTE, SECOND } from "../time.js";

export const ROUTE_MAX_MS = 12 * HOUR;

const EVERY_MS = 10 * SECOND;
const EVERY_M = 20;
// A fix a little older than the last point arrived late. One much older means
// that the clock was set back, and recording must not wait for it to catch up.
const CLOCK_SET_BACK_MS = 10 * MINUTE;

/** A point every 10 s or 20 m, whichever comes first. */
export function shouldRecord(lastPoint, fix) {
  if (!lastPoint) return true;
  const elapsedMs = fix.timestamp - lastPoint.timestamp;
  if (elapsedMs <= 0) return -elapsedMs > CLOCK_SET_BACK_MS;
  return elapsedMs >= EVERY_MS || distanceM(lastPoint, fix) >= EVERY_M;
}
