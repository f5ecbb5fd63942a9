import simplify from "simplify-js";

import {
  METRES_PER_DEGREE,
  metresPerDegreeEast,
} from "../../core/src/geo/distance.js";
import { STEPS_PER_DEGREE } from "../../core/src/geo/paths.js";

const VERTICES_PER_PATH = 48;

export const boxOf = (line) =>
  line.reduce(
    ([west, south, east, north], [lon, lat]) => [
      Math.min(west, lon),
      Math.min(south, lat),
      Math.max(east, lon),
      Math.max(north, lat),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );

/** Drops the vertices of a GeoJSON line that move it by less than the tolerance. */
export function simplifyLine(line, toleranceM) {
  const eastScale = metresPerDegreeEast(line[0][1]);
  const points = line.map((vertex) => ({
    x: vertex[0] * eastScale,
    y: vertex[1] * METRES_PER_DEGREE,
    vertex,
  }));
  return simplify(points, toleranceM, true).map(({ vertex }) => vertex);
}

/** A GeoJSON line as the one path that core's unpackPath reads. */
export function packPath(line) {
  const vertices = line.map((vertex) =>
    vertex.map((degrees) => Math.round(degrees * STEPS_PER_DEGREE)),
  );
  const box = boxOf(vertices);
  return {
    box: box.map((steps) => steps / STEPS_PER_DEGREE),
    steps: vertices.flatMap(([x, y], i) => {
      const [fromX, fromY] = vertices[i - 1] ?? box;
      return [x - fromX, y - fromY];
    }),
  };
}

/** A GeoJSON line as short paths that share their ends. */
export function packInPieces(line) {
  const paths = [];
  for (let i = 0; i < line.length - 1; i += VERTICES_PER_PATH) {
    paths.push(packPath(line.slice(i, i + VERTICES_PER_PATH + 1)));
  }
  return paths;
}
