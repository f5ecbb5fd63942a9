import assert from "node:assert/strict";
import { test } from "node:test";

import border from "../../data/border.json" with { type: "json" };
import {
  readBorderPoints,
  skipWithoutReference,
} from "../../testing/reference.js";
import { createBorderCheck } from "./border.js";

const check = createBorderCheck(border);

for (const [place, lat, lon, inItaly] of [
  ["Canazei", 46.4766, 11.7705, true],
  ["Campione d'Italia, an exclave", 45.9686, 8.9711, true],
  ["Lampedusa", 35.51, 12.6, true],
  ["a cliff path in the Cinque Terre", 44.1003, 9.7301, true],
  ["San Marino", 43.9356, 12.4473, false],
  ["the Vatican", 41.9029, 12.4534, false],
  ["Zermatt", 46.0207, 7.7491, false],
  ["Corsica", 42.3, 9.15, false],
  ["the North Pole", 90, 0, false],
]) {
  test(`${place} is ${inItaly ? "in" : "outside"} Italy`, () => {
    assert.equal(check({ lat, lon }).inItaly, inItaly);
  });
}

test("a poor fix is near the border from farther away", () => {
  const castelSantAngelo = { lat: 41.9031, lon: 12.4663 };
  assert.equal(check({ ...castelSantAngelo, accuracyM: 10 }).nearBorder, false);
  assert.equal(check({ ...castelSantAngelo, accuracyM: 700 }).nearBorder, true);
});

test("the line itself is near the border, whatever the accuracy", () => {
  const matterhorn = { lat: 45.9764, lon: 7.6583, accuracyM: null };
  assert.equal(check(matterhorn).nearBorder, true);
});

test(
  "every reference point is on its side of the border",
  { skip: skipWithoutReference },
  () => {
    const points = readBorderPoints();
    assert.equal(points.length, 400);
    assert.deepEqual(
      points.filter((point) => check(point).inItaly !== point.inItaly),
      [],
    );
  },
);
