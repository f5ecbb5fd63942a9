import { distance as distanceKm } from "geokdbush";

const RADIANS = Math.PI / 180;
// The library rounds the earth's mean radius to whole kilometres.
const METRES_PER_KM = (1000 * 6371.0088) / 6371;

/** The length of a degree of latitude, on the sphere that distanceM uses. */
export const METRES_PER_DEGREE = 111_195.08;

/** The length of a degree of longitude at this latitude. */
export const metresPerDegreeEast = (lat) =>
  METRES_PER_DEGREE * Math.cos(lat * RADIANS);

/** Haversine distance. */
export const distanceM = (a, b) =>
  distanceKm(a.lon, a.lat, b.lon, b.lat) * METRES_PER_KM;

// These two take the earth as flat, which is good for some tens of kilometres.

/** The direction of b seen from a, from 0 up to 360, clockwise from north. */
export function bearingDeg(a, b) {
  const eastM = (b.lon - a.lon) * metresPerDegreeEast(a.lat);
  const northM = (b.lat - a.lat) * METRES_PER_DEGREE;
  return (Math.atan2(eastM, northM) / RADIANS + 360) % 360;
}

export const moveBy = ({ lat, lon }, eastM, northM) => ({
  lat: lat + northM / METRES_PER_DEGREE,
  lon: lon + eastM / metresPerDegreeEast(lat),
});
