import { distanceM } from "../geo/distance.js";
import { isUsablePosition } from "../geo/position.js";
import { GOOD_ACCURACY_M } from "../limits.js";
import { SECOND } from "../time.js";

const ASCENT_STEP_M = 3;

export const emptyFigures = () => ({
  distanceM: 0,
  ascentM: 0,
  durationS: 0,
  durationMs: 0,
  pointCount: 0,
  last: null,
});

/** Whether a point is trusted for distance and ascent. The others are bridged. */
export const isMeasurable = (point) =>
  isUsablePosition(point) && !(point.accuracyM > GOOD_ACCURACY_M);

/** A line bridges what the figures bridge, unless nothing better is known. */
export function drawnPoints(points) {
  const measured = points.filter(isMeasurable);
  return measured.length > 0 ? measured : points.filter(isUsablePosition);
}

/** The figures after one more point. Nothing is counted across a pause. */
export function addPoint(figures, point) {
  const { timestamp, segment = 0 } = point;
  const last =
    figures.last?.segment === segment
      ? figures.last
      : { segment, timestamp, position: null, levelM: null };
  const durationMs =
    figures.durationMs + Math.max(timestamp - last.timestamp, 0);
  const { stepM, riseM, position, levelM } = measure(last, point);

  return {
    distanceM: figures.distanceM + stepM,
    ascentM: figures.ascentM + riseM,
    durationS: Math.round(durationMs / SECOND),
    durationMs,
    pointCount: figures.pointCount + 1,
    last: { segment, timestamp, position, levelM },
  };
}

export const figuresOf = (points) => points.reduce(addPoint, emptyFigures());

// A climb is measured from the last counted level, which any lower altitude
// lowers at once. Between neighbouring points alone, a steady walk never rises
// by more than the threshold, and a whole mountain would sum to nothing.
function measure({ position, levelM }, point) {
  if (!isMeasurable(point)) return { stepM: 0, riseM: 0, position, levelM };

  const altitudeM = point.altitudeM ?? levelM;
  const aboveLevelM = levelM === null ? 0 : altitudeM - levelM;
  const isNoise = aboveLevelM > 0 && aboveLevelM <= ASCENT_STEP_M;
  return {
    stepM: position ? distanceM(position, point) : 0,
    riseM: aboveLevelM > ASCENT_STEP_M ? aboveLevelM : 0,
    position: { lat: point.lat, lon: point.lon },
    levelM: isNoise ? levelM : altitudeM,
  };
}
