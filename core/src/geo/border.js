import { distanceToPathsM, encloses } from "./paths.js";

// How far the bundled line may lie from the official one.
const LINE_DOUBT_M = 150;

/**
 * Takes data/border.json. Territorial waters count as Italy, which keeps cliff
 * paths and islets in; San Marino and the Vatican do not.
 */
export const createBorderCheck = (border) => (position) => {
  const doubtM = (position.accuracyM ?? 0) + LINE_DOUBT_M;
  return {
    inItaly: encloses(border.paths, position),
    nearBorder: distanceToPathsM(border.paths, position, doubtM) <= doubtM,
  };
};
