import {
  boxAround,
  distanceToPathsM,
  encloses,
  pathsIn,
} from "../geo/paths.js";

export { readRescueBodies } from "./readRescueBodies.js";

// The bundled province lines can be this far out, and ridges are shared ground.
const NEIGHBOUR_M = 2000;
// Far enough for small islands, which the outlines lack, and the border strip.
const REACH_M = 60_000;

/**
 * Takes data/provinces.json and a list of bodies. Suggests those of the nearest
 * province first, then those of any other that is nearly as close.
 */
export const createBodySuggester = (data, bodies) => (position) => {
  const suggested = provincesNear(data.provinces, position).flatMap((code) =>
    bodies.filter((body) => body.provinces.includes(code)),
  );
  return [...new Set(suggested)].map(({ provinces, ...body }) => body);
};

function provincesNear(provinces, position) {
  const within = (reachM) =>
    pathsIn(provinces, boxAround(position, reachM))
      .map(({ code, paths }) => ({
        code,
        awayM: encloses(paths, position)
          ? 0
          : distanceToPathsM(paths, position, reachM),
      }))
      .filter(({ awayM }) => awayM <= reachM)
      .sort((a, b) => a.awayM - b.awayM);

  const close = within(NEIGHBOUR_M);
  const ranked = close[0]?.awayM === 0 ? close : within(REACH_M);
  return ranked
    .filter(({ awayM }) => awayM <= ranked[0].awayM + NEIGHBOUR_M)
    .map(({ code }) => code);
}
