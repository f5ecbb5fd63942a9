import { METRES_PER_DEGREE, metresPerDegreeEast } from "./distance.js";

// The bundled outlines are lists of short paths, `{box, steps}`. The box is
// [west, south, east, north]; the steps are differences in longitude and
// latitude, in turn, starting from the box's south-west corner. A lookup unpacks
// only the few paths whose box matters, so loading a file costs no more than
// parsing it.

/** Steps are whole numbers of this part of a degree, about a metre. */
export const STEPS_PER_DEGREE = 1e5;

/** A path's vertices, as `{lat, lon}`. */
export function unpackPath({ box, steps }) {
  const vertices = [];
  let x = Math.round(box[0] * STEPS_PER_DEGREE);
  let y = Math.round(box[1] * STEPS_PER_DEGREE);
  for (let i = 0; i < steps.length; i += 2) {
    x += steps[i];
    y += steps[i + 1];
    vertices.push({ lat: y / STEPS_PER_DEGREE, lon: x / STEPS_PER_DEGREE });
  }
  return vertices;
}

/** The paths, or anything else with a box, that may reach into a box. */
export const pathsIn = (paths, [west, south, east, north]) =>
  paths.filter(
    ({ box }) =>
      box[1] <= north && box[3] >= south && box[0] <= east && box[2] >= west,
  );

/** The box that holds everything within a distance of a position. */
export function boxAround({ lat, lon }, radiusM) {
  const dLat = radiusM / METRES_PER_DEGREE;
  const dLon = radiusM / metresPerDegreeEast(lat);
  return [lon - dLon, lat - dLat, lon + dLon, lat + dLat];
}

/** Whether paths that together form closed rings enclose a position (even-odd rule). */
export function encloses(paths, { lat, lon }) {
  let isInside = false;
  for (const path of pathsIn(paths, [lon, lat, 180, lat])) {
    const vertices = unpackPath(path);
    for (let i = 1; i < vertices.length; i++) {
      const a = vertices[i - 1];
      const b = vertices[i];
      if (a.lat > lat === b.lat > lat) continue;
      const crossing =
        a.lon + ((lat - a.lat) / (b.lat - a.lat)) * (b.lon - a.lon);
      if (crossing > lon) isInside = !isInside;
    }
  }
  return isInside;
}

/** The distance to the nearest of the paths, or Infinity if that is beyond `withinM`. */
export function distanceToPathsM(paths, position, withinM) {
  const eastScale = metresPerDegreeEast(position.lat);
  let nearestM = Infinity;
  for (const path of pathsIn(paths, boxAround(position, withinM))) {
    const offsets = unpackPath(path).map(({ lat, lon }) => ({
      x: (lon - position.lon) * eastScale,
      y: (lat - position.lat) * METRES_PER_DEGREE,
    }));
    for (let i = 1; i < offsets.length; i++) {
      nearestM = Math.min(
        nearestM,
        originToSegment(offsets[i - 1], offsets[i]),
      );
    }
  }
  return nearestM <= withinM ? nearestM : Infinity;
}

function originToSegment(a, b) {
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  const along = -(a.x * dx + a.y * dy) / (dx * dx + dy * dy || 1);
  const share = Math.min(Math.max(along, 0), 1);
  return Math.hypot(a.x + share * dx, a.y + share * dy);
}
