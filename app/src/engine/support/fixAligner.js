import { MINUTE, SECOND } from "@mountain-rescue/core/time";

const TOLERANCE_MS = MINUTE;
const JITTER_MS = 3 * SECOND;
const STEADY_FOR_MS = 10 * SECOND;

/**
 * Gives `align(fixes, now)`, which puts a delivery on the phone's clock. Some
 * receivers date fixes by satellite time, so under a wrong clock they would
 * all look old, or never age. A fix cannot come from the future, and a stream
 * that keeps a steady lag is live. A fix that is merely old or late keeps its time.
 */
export function createFixAligner() {
  let streak = null;

  return function align(given, now) {
    const fixes = [...given].sort((a, b) => a.timestamp - b.timestamp);
    if (fixes.length === 0) return fixes;

    const lagMs = now - fixes.at(-1).timestamp;
    const isSteady = streak && Math.abs(lagMs - streak.lagMs) <= JITTER_MS;
    if (!isSteady) streak = { lagMs, since: now };
    const isLive = lagMs < 0 || now - streak.since >= STEADY_FOR_MS;
    if (!isLive || Math.abs(lagMs) <= TOLERANCE_MS) return fixes;
    return fixes.map((fix) => ({ ...fix, timestamp: fix.timestamp + lagMs }));
  };
}
