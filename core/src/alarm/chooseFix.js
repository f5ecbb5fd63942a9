import { isUsablePosition } from "../geo/position.js";
import { MINUTE, SECOND } from "../time.js";

export const FRESH_FIX_MS = 2 * MINUTE;

/** How long better fixes are sent at once, after a stale, poor or missing one. */
export const FOLLOW_UP_MS = 30 * SECOND;

export const isFresh = (fix, now) =>
  fix != null && now - fix.timestamp < FRESH_FIX_MS;

/** Phones send ages, because their clocks may be wrong. */
export const ageS = (time, now) =>
  Math.max(0, Math.round((now - time) / SECOND));

export const isMoreAccurate = (fix, other) =>
  (fix.accuracyM ?? Infinity) < (other.accuracyM ?? Infinity);

/**
 * The fix for an alarm: the newest usable one, however old, or null. An alarm
 * never waits for a better one; it carries the age and is followed up.
 */
export const chooseFix = (fixes) =>
  fixes
    .filter(isUsablePosition)
    .reduce(
      (newest, fix) => (newest?.timestamp > fix.timestamp ? newest : fix),
      null,
    );
