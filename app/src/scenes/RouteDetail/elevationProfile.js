import { distanceM } from "@mountain-rescue/core/geo/distance";
import { isMeasurable } from "@mountain-rescue/core/track/figures";
import { areJoined } from "@mountain-rescue/core/track/segments";

const COLUMNS = 200;

/**
 * Altitude against distance along the points that a route's figures count:
 * `{samples: [{distanceM, altitudeM}], distanceM, lowestM, highestM}`, or null
 * when there is no line to draw.
 */
export default function elevationProfile(points) {
  const track = points.filter(isMeasurable);
  const all = [];
  let alongM = 0;
  track.forEach((point, i) => {
    const before = track[i - 1];
    if (before && areJoined(before, point)) alongM += distanceM(before, point);
    const { altitudeM } = point;
    if (altitudeM != null) all.push({ distanceM: alongM, altitudeM });
  });
  if (all.length < 2 || all[0].distanceM === all.at(-1).distanceM) return null;

  const samples = keepExtremes(all, alongM / COLUMNS);
  const altitudes = samples.map(({ altitudeM }) => altitudeM);
  return {
    samples,
    distanceM: alongM,
    lowestM: Math.min(...altitudes),
    highestM: Math.max(...altitudes),
  };
}

/** Both ends, and the lowest and highest of each column, so no summit is cut off. */
function keepExtremes(samples, columnM) {
  const columns = [];
  for (const sample of samples) {
    const index = Math.floor(sample.distanceM / columnM);
    const column = (columns[index] ??= { low: sample, high: sample });
    if (sample.altitudeM < column.low.altitudeM) column.low = sample;
    if (sample.altitudeM > column.high.altitudeM) column.high = sample;
  }
  const extremes = columns.flatMap(({ low, high }) => [low, high]);
  return [...new Set([samples[0], ...extremes, samples.at(-1)])].sort(
    (a, b) => a.distanceM - b.distanceM,
  );
}
