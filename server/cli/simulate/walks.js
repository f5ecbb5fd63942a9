import { distanceM } from "@mountain-rescue/core/geo/distance";
import { HOUR, MINUTE } from "@mountain-rescue/core/time";
import { pretendFix } from "@mountain-rescue/core/track/pretendWalk";

// A walk is `{walkedMs, fixAt(elapsedMs)}`. It is under way when the simulation
// starts, so that the case has a trail to show.
const GENERATED_TRAIL_MS = 40 * MINUTE;
const LONGEST_TRAIL_MS = 110 * MINUTE;
const LONGEST_STEP_MS = 5 * MINUTE;
const WALKING_M_PER_MS = 4000 / HOUR;
const ACCURACY_M = 8;

export const generatedWalk = (walker) => ({
  walkedMs: GENERATED_TRAIL_MS,
  fixAt: (elapsedMs) => pretendFix(elapsedMs, walker),
});

/** `count` walks spread along GPX points, at the recorded pace or else on foot. */
export function recordedWalks(points, count) {
  const offsets = [0];
  for (let i = 1; i < points.length; i++) {
    offsets.push(offsets[i - 1] + stepMs(points[i - 1], points[i]));
  }

  return Array.from({ length: count }, (_, walker) => {
    const reachedMs = (offsets.at(-1) * (walker + 1)) / (count + 1);
    const walkedMs = Math.round(Math.min(reachedMs, LONGEST_TRAIL_MS));
    return {
      walkedMs,
      fixAt(elapsedMs) {
        const offset = Math.max(0, reachedMs - walkedMs + elapsedMs);
        const { lat, lon, altitudeM } = points[lastReached(offsets, offset)];
        return { lat, lon, altitudeM, accuracyM: ACCURACY_M };
      },
    };
  });
}

/** By halving, since a hundred walkers each ask for a thousand fixes of a long track. */
function lastReached(offsets, offset) {
  let [low, high] = [0, offsets.length - 1];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (offsets[middle] <= offset) low = middle;
    else high = middle - 1;
  }
  return low;
}

function stepMs(from, to) {
  const timed = from.timestamp != null && to.timestamp > from.timestamp;
  return timed
    ? Math.min(to.timestamp - from.timestamp, LONGEST_STEP_MS)
    : distanceM(from, to) / WALKING_M_PER_MS;
}
