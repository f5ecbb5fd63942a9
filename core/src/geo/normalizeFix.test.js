import assert from "node:assert/strict";
import { test } from "node:test";

import geoid from "../../data/geoid.json" with { type: "json" };
import { HOUR } from "../time.js";
import { normalizeFix } from "./normalizeFix.js";

const now = Date.parse("2027-01-06T10:00:00Z");
const read = (coords, { timestamp = now, ...options } = {}) =>
  normalizeFix(
    {
      coords: {
        latitude: 46.434,
        longitude: 11.851,
        accuracy: 8,
        altitude: 3050,
        ...coords,
      },
      timestamp,
    },
    { now, ...options },
  );

test("keeps a good fix, with whole milliseconds", () => {
  assert.deepEqual(read({}, { timestamp: now + 0.25 }), {
    lat: 46.434,
    lon: 11.851,
    accuracyM: 8,
    altitudeM: 3050,
    timestamp: now,
  });
});

test("a position supplied by another app is flagged, and kept", () => {
  const coords = { latitude: 46.434, longitude: 11.851 };
  assert.equal(normalizeFix({ coords, mocked: true }, { now }).mocked, true);
});

test("0,0 and impossible coordinates are no fix", () => {
  assert.equal(read({ latitude: 0, longitude: 0 }), null);
  assert.equal(read({ latitude: 91 }), null);
  assert.equal(read({ longitude: NaN }), null);
  assert.equal(normalizeFix(null, { now }), null);
});

test("each system's way of saying unknown becomes null", () => {
  for (const accuracy of [0, -1, null])
    assert.equal(read({ accuracy }).accuracyM, null);
  for (const coords of [
    { altitude: 0 },
    { altitude: null },
    { altitudeAccuracy: -1 },
  ]) {
    assert.equal(read(coords, { geoid }).altitudeM, null);
  }
});

test("heights above the ellipsoid become heights above the sea", () => {
  for (const [latitude, longitude, geoidM] of [
    [46.434, 11.851, 50],
    [45.737, 7.32, 53],
    [37.751, 14.993, 42],
  ]) {
    assert.equal(
      Math.round(read({ latitude, longitude }, { geoid }).altitudeM),
      3050 - geoidM,
    );
  }
});

test("beyond the geoid grid, its edge stands in", () => {
  assert.equal(
    read({ latitude: 52, longitude: 25 }, { geoid }).altitudeM,
    read({ latitude: 48, longitude: 19 }, { geoid }).altitudeM,
  );
});

test("a fix dated 1,024 weeks early is corrected, and an old one stays old", () => {
  const dated = (timestamp) => read({}, { timestamp }).timestamp;
  assert.equal(dated(Date.parse("2007-05-23T10:00:00Z")), now);
  assert.equal(dated(now - 3 * HOUR), now - 3 * HOUR);
  assert.equal(dated(Date.parse("2010-01-01")), Date.parse("2010-01-01"));
});
