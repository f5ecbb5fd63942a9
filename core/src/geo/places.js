import { around } from "geokdbush";
import KDBush from "kdbush";

import { bearingDeg, distanceM } from "./distance.js";

// Nowhere in Italy is this far from a place, and a farther one helps nobody.
const NEAREST_MAX_KM = 50;
const DIRECTIONS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"];

function unsortedIndex({ lats, lons }, ids) {
  const index = new KDBush(ids.length);
  for (let i = 0; i < ids.length; i++) index.add(lons[ids[i]], lats[ids[i]]);
  return index;
}

/** The places' ids as the search index orders them. Sorting is too slow to leave to a phone. */
export const indexOrderOf = (places) =>
  Array.from(unsortedIndex(places, [...places.lats.keys()]).finish().ids);

/** Takes data/places.json: one array for each field, most important place first, and `indexOrder`. */
export function createGazetteer(places) {
  const { names, provinces, lats, lons, heightsM, indexOrder } = places;
  // Added in the index's own order, the points need no sorting.
  const index = KDBush.from(unsortedIndex(places, indexOrder).data);
  index.ids.set(indexOrder);

  const placeOf = (id) => ({
    id,
    name: names[id],
    province: provinces[id],
    lat: lats[id],
    lon: lons[id],
    heightM: heightsM[id],
  });

  return {
    /** The nearest place, with the distance and direction of the position from it. */
    nearest(position) {
      const [id] = around(index, position.lon, position.lat, 1, NEAREST_MAX_KM);
      if (id === undefined) return null;
      const place = placeOf(id);
      return {
        ...place,
        distanceM: distanceM(place, position),
        direction: DIRECTIONS[Math.round(bearingDeg(place, position) / 45) % 8],
      };
    },

    /** Up to `count` places around a position, nearest first. */
    nearby: ({ lat, lon }, count) =>
      around(index, lon, lat, count, NEAREST_MAX_KM).map(placeOf),

    /** Up to `count` places in [west, south, east, north], most important first. */
    within: (box, count) =>
      Array.from(
        Uint32Array.from(index.range(...box))
          .sort()
          .subarray(0, count),
        placeOf,
      ),
  };
}
