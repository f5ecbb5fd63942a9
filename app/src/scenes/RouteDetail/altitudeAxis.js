const STEPS_M = [25, 50, 100, 200, 500, 1000, 2000];
const MAX_BANDS = 4;
// With fewer, the noise of a level walk would fill the chart like a mountain.
const MIN_BANDS = 2;

/** Round altitudes that enclose a profile, from the top down. */
export default function altitudeAxis({ lowestM, highestM }) {
  const bandsOf = (stepM) =>
    Math.ceil(highestM / stepM) - Math.floor(lowestM / stepM);
  const stepM =
    STEPS_M.find((step) => bandsOf(step) <= MAX_BANDS) ??
    Math.ceil((highestM - lowestM) / MIN_BANDS);
  const bands = Math.max(bandsOf(stepM), MIN_BANDS);
  const bottomM = Math.floor(lowestM / stepM) * stepM;
  return Array.from(
    { length: bands + 1 },
    (_, i) => bottomM + (bands - i) * stepM,
  );
}
