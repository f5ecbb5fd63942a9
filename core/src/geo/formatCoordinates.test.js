import assert from "node:assert/strict";
import { test } from "node:test";

import { formatDdm, formatDecimal, formatDms } from "./formatCoordinates.js";
import { formatMgrs } from "./mgrs.js";

test("prints each form with decimal points", () => {
  const position = { lat: 46.5, lon: 11.25 };
  assert.equal(formatDecimal(position), "46.50000, 11.25000");
  assert.equal(formatDms(position), "46°30′00.0″ N, 11°15′00.0″ E");
  assert.equal(formatDdm(position), "46°30.000′ N, 11°15.000′ E");
});

test("rounding carries, and never shows 60", () => {
  const position = { lat: 45.9999999, lon: 7.0166666 };
  assert.equal(formatDms(position), "46°00′00.0″ N, 7°01′00.0″ E");
  assert.equal(formatDdm(position), "46°00.000′ N, 7°01.000′ E");
});

test("south and west have letters, and zero has no sign", () => {
  assert.equal(
    formatDms({ lat: -32.6532, lon: -70.0109 }),
    "32°39′11.5″ S, 70°00′39.2″ W",
  );
  assert.equal(formatDecimal({ lat: 51.5, lon: -1e-7 }), "51.50000, 0.00000");
});

test("MGRS is grouped for reading aloud, and ends at the polar caps", () => {
  // The origin of zone 32's eastings, at 45° N, has northing 4,982,950 m.
  assert.equal(formatMgrs({ lat: 45, lon: 9 }), "32T NQ 00000 82950");
  assert.equal(formatMgrs({ lat: 89, lon: 9 }), null);
});
