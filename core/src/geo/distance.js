import { bearing } from "@turf/bearing";
import { distance } from "@turf/distance";

/** The length of a degree of latitude, on the sphere that distanceM uses. */
export const METRES_PER_DEGREE = 111_195.08;

/** The length of a degree of longitude at this latitude. */
export const metresPerDegreeEast = (lat) =>
  METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);

/** Haversine distance. */
export const distanceM = (a, b) =>
  distance([a.lon, a.lat], [b.lon, b.lat], { units: "meters" });

/** The direction of b seen from a, from 0 up to 360, clockwise from north. */
export const bearingDeg = (a, b) =>
  (bearing([a.lon, a.lat], [b.lon, b.lat]) + 360) % 360;

/** Moves a position on a flat earth, which is good for some tens of kilometres. */
export const moveBy = ({ lat, lon }, eastM, northM) => ({
  lat: lat + northM / METRES_PER_DEGREE,
  lon: lon + eastM / metresPerDegreeEast(lat),
});
