import assert from "node:assert/strict";
import { test } from "node:test";

import {
  readReferenceFixes,
  REFERENCE_TRACKS,
  skipWithoutReference,
} from "../../testing/reference.js";
import { addPoint, emptyFigures, figuresOf } from "./figures.js";
import { shouldRecord } from "./sampling.js";

const walk = (changes) =>
  changes.map((change, seq) => ({
    seq,
    segment: 0,
    lat: 46,
    lon: 11,
    accuracyM: 5,
    altitudeM: null,
    timestamp: seq * 10_000,
    ...change,
  }));
const metres = (changes) => figuresOf(walk(changes)).distanceM.toFixed(1);
const ascent = (altitudes) =>
  figuresOf(walk(altitudes.map((altitudeM) => ({ altitudeM })))).ascentM;

test("no points and one point measure nothing", () => {
  assert.deepEqual(figuresOf([]), emptyFigures());
  const { distanceM, ascentM, durationS, pointCount } = figuresOf(
    walk([{ altitudeM: 900 }]),
  );
  assert.deepEqual([distanceM, ascentM, durationS, pointCount], [0, 0, 0, 1]);
});

test("0,0 and inaccurate points are bridged", () => {
  assert.equal(metres([{}, { lat: 0, lon: 0 }, { lat: 46.001 }]), "111.2");
  assert.equal(
    metres([{}, { lat: 47, accuracyM: 51 }, { lat: 46.001, accuracyM: 50 }]),
    "111.2",
  );
  assert.equal(
    figuresOf(
      walk([
        { altitudeM: 900 },
        { altitudeM: 990, accuracyM: 80 },
        { altitudeM: 901 },
      ]),
    ).ascentM,
    0,
  );
});

test("nothing is counted across a pause", () => {
  const { distanceM, ascentM, durationS } = figuresOf(
    walk([
      { altitudeM: 1000 },
      { lat: 46.001, altitudeM: 1000 },
      { lat: 46.01, altitudeM: 1500, segment: 1 },
      { lat: 46.011, altitudeM: 1500, segment: 1 },
    ]),
  );
  assert.deepEqual(
    [distanceM.toFixed(1), ascentM, durationS],
    ["222.4", 0, 20],
  );
});

test("a gap in the signal is not a pause", () => {
  assert.equal(metres([{}, { lat: 46.0045, timestamp: 900_000 }]), "500.4");
});

test("ascent is measured from the last counted level", () => {
  assert.equal(ascent(Array.from({ length: 361 }, (_, i) => 1000 + i)), 360);
  assert.equal(ascent([100, 104, 103, 110]), 11);
  assert.equal(ascent([100, 102, 104, 103, 110]), 11);
  assert.equal(ascent([100, 103]), 0);
});

test("a missing altitude is not sea level", () => {
  assert.equal(ascent([null, 2000, null, 2001]), 0);
});

test("a clock set back takes no time away", () => {
  const times = [50_000, 60_000, 0, 10_000].map((timestamp) => ({ timestamp }));
  assert.equal(figuresOf(walk(times)).durationS, 20);
});

test("figures stored as JSON carry on as if never stored", () => {
  const points = walk([
    { altitudeM: 100 },
    { lat: 46.001, altitudeM: 102 },
    { lat: 46.002, altitudeM: 104 },
  ]);
  const stored = points.reduce(
    (figures, point) => JSON.parse(JSON.stringify(addPoint(figures, point))),
    emptyFigures(),
  );
  assert.deepEqual(stored, figuresOf(points));
});

for (const { name, ...expected } of REFERENCE_TRACKS) {
  test(`${name} is measured within 1%`, { skip: skipWithoutReference }, () => {
    const points = [];
    for (const fix of readReferenceFixes(name)) {
      if (shouldRecord(points.at(-1), fix)) points.push(fix);
    }
    const figures = figuresOf(points);
    for (const [figure, value] of Object.entries(expected)) {
      assert.ok(
        Math.abs(figures[figure] - value) <= value / 100,
        `${figure} is ${figures[figure]}, not ${value}`,
      );
    }
  });
}
