import { GOOD_ACCURACY_M } from "../limits.js";

/** Phones report 0,0 when they have no position, so it never counts as one. */
export function isUsablePosition(position) {
  const { lat, lon } = position ?? {};
  return (
    Number.isFinite(lat) &&
    Number.isFinite(lon) &&
    Math.abs(lat) <= 90 &&
    Math.abs(lon) <= 180 &&
    (lat !== 0 || lon !== 0)
  );
}

/** An unknown accuracy is low: no screen may say more than is known. */
export const isLowAccuracy = (accuracyM) =>
  accuracyM == null || accuracyM > GOOD_ACCURACY_M;
