import assert from "node:assert/strict";
import { test } from "node:test";

import * as fc from "fast-check";

import places from "../../data/places.json" with { type: "json" };
import { distanceM, moveBy } from "./distance.js";
import { createGazetteer, indexOrderOf } from "./places.js";

const gazetteer = createGazetteer(places);
const canazei = gazetteer.nearest({ lat: 46.4766, lon: 11.7705 });

test("gives the direction of the position as seen from the place", () => {
  const place = gazetteer.nearest(moveBy(canazei, 1500, 1500));
  assert.deepEqual(
    [place.name, place.province, place.direction],
    ["Canazei", "TN", "NE"],
  );
  assert.equal(Math.round(place.distanceM), 2121);
  assert.equal(gazetteer.nearest(moveBy(canazei, -20, 900)).direction, "N");
});

test("finds the place that a scan of them all finds", () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(between(45, 46.4), between(7.5, 12), (lat, lon) => {
      const distances = places.lats.map((placeLat, id) =>
        distanceM({ lat: placeLat, lon: places.lons[id] }, { lat, lon }),
      );
      const nearestM = Math.min(...distances);
      const found = gazetteer.nearest({ lat, lon });
      assert.equal(found?.distanceM, nearestM <= 50_000 ? nearestM : undefined);
    }),
    { numRuns: 30, seed: 1 },
  );
});

test("the bundled order is the one that the installed index would sort into", () => {
  assert.deepEqual(places.indexOrder, indexOrderOf(places));
});

test("names no place far from Italy", () => {
  assert.equal(gazetteer.nearest({ lat: 48.85, lon: 2.35 }), null);
});

test("lists the largest cities first, under their Italian names", () => {
  const names = gazetteer.within([6, 35, 19, 48], 4).map(({ name }) => name);
  assert.deepEqual(names, ["Roma", "Milano", "Napoli", "Torino"]);
});
