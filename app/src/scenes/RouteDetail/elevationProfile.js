import {
  addPoint,
  emptyFigures,
  isMeasurable,
} from "@mountain-rescue/core/track/figures";

const COLUMNS = 200;

/**
 * Altitude against distance, by the same rules as the route's figures:
 * `{samples: [{distanceM, altitudeM}], distanceM, lowestM, highestM}`, or null
 * when there is no line to draw.
 */
export default function elevationProfile(points) {
  const all = [];
  let figures = emptyFigures();
  for (const point of points) {
    figures = addPoint(figures, point);
    if (point.altitudeM != null && isMeasurable(point)) {
      all.push({ distanceM: figures.distanceM, altitudeM: point.altitudeM });
    }
  }
  if (all.length < 2 || all[0].distanceM === all.at(-1).distanceM) return null;

  const samples = keepExtremes(all, figures.distanceM / COLUMNS);
  const altitudes = samples.map(({ altitudeM }) => altitudeM);
  return {
    samples,
    distanceM: figures.distanceM,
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
  const kept = new Set([samples[0], ...extremes, samples.at(-1)]);
  return samples.filter((sample) => kept.has(sample));
}
