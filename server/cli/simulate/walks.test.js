import assert from "node:assert/strict";
import { test } from "node:test";

import { HOUR, MINUTE } from "@mountain-rescue/core/time";

import { recordedWalks } from "./walks.js";

const line = (length, timeOf) =>
  Array.from({ length }, (_, index) => ({
    lat: 46 + index / 1000,
    lon: 11,
    altitudeM: null,
    timestamp: timeOf(index),
  }));

test("walkers are spread along the track and keep its pace", () => {
  const points = line(31, (index) => index * MINUTE);
  const [first, second] = recordedWalks(points, 2);
  assert.equal(first.walkedMs, 10 * MINUTE);
  assert.equal(second.fixAt(second.walkedMs).lat, points[20].lat);
  assert.equal(second.fixAt(second.walkedMs + MINUTE).lat, points[21].lat);
  assert.equal(second.fixAt(HOUR).lat, points[30].lat);
});

test("a track with no times is walked at 4 km/h", () => {
  const [walk] = recordedWalks(
    line(73, () => null),
    1,
  );
  assert.equal(Math.round(walk.walkedMs / MINUTE), 60);
});

test("a single point is someone standing still", () => {
  const [walk] = recordedWalks(line(1, Number), 1);
  assert.equal(walk.fixAt(MINUTE).lat, 46);
});
