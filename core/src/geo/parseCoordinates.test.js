import assert from "node:assert/strict";
import { test } from "node:test";

import * as fc from "fast-check";

import { distanceM } from "./distance.js";
import { formatDdm, formatDecimal, formatDms } from "./formatCoordinates.js";
import { formatMgrs } from "./mgrs.js";
import { parseCoordinates } from "./parseCoordinates.js";

const CANAZEI = { lat: 46.4766, lon: 11.7705 };

function assertReads(text, expected) {
  const { position, problem } = parseCoordinates(text);
  assert.equal(problem, undefined, `${text}: ${problem}`);
  assert.ok(distanceM(position, expected) < 10, JSON.stringify(position));
}

for (const text of [
  "46.4766, 11.7705",
  " (46.4766,11.7705)\n",
  "46.4766\t11.7705",
  "+46.4766+011.7705",
  "46.4766°/11.7705°",
  "46,4766 11,7705",
  "46,4766, 11,7705",
  "46,4766;11,7705",
  "46,4766,11,7705",
  "46.4766N11.7705E",
  "n46.4766 e11.7705",
  "11.7705 E, 46.4766 N",
  "46,4766 nord 11,7705 est",
  "Lat: 46.4766 Long: 11.7705",
  "longitudine 11,7705, latitudine 46,4766",
  "46°28'35.8\"N 11°46'13.8\"E",
  "46°28'35,8\"N,11°46'13,8\"E",
  "46º 28’ 35,8” N  11º 46’ 13,8” E",
  "46°28'36'' 11°46'14''",
  "46°28'36\"11°46'14\"",
  "N 46 28 35.8 E 011 46 13.8",
  "46 28 36 11 46 14",
  "46:28:35.8N 11:46:13.8E",
  "46.28.36 N 11.46.14 E",
  "N46°28.596' E011°46.230'",
  "46 28,596 11 46,230",
  "32T QS 12672 50732",
  "32tqs1267250732",
  "32T 712672 5150732",
  "UTM 32N 0712672E 5150732N",
  "geo:46.4766,11.7705;u=12",
  "geo:0,0?q=46.4766,11.7705(Here)",
  "https://maps.google.com/?q=46.4766%2C11.7705",
  "https://www.google.com/maps/@46.4766,11.7705,15z",
  "https://www.google.com/maps/place/X/@46.4,11.7,12z/data=!3d46.4766!4d11.7705",
  "https://maps.apple.com/?ll=46.4766,11.7705&q=Pin",
  "https://www.openstreetmap.org/?mlat=46.4766&mlon=11.7705#map=9/46.1/11.1",
  "https://www.openstreetmap.org/#map=15/46.4766/11.7705",
  "I need help. My position: 46.47660, 11.77050 (±8 m), 1,450 m, at 10:41.",
]) {
  test(`reads ${JSON.stringify(text)}`, () => assertReads(text, CANAZEI));
}

test("reads south and west, with the Italian O", () => {
  for (const text of [
    "-32.65, -70.01",
    "−32,65 −70,01",
    "32.65 S 70.01 W",
    "S 32,65 O 70,01",
  ]) {
    assertReads(text, { lat: -32.65, lon: -70.01 });
  }
});

for (const [problem, ...texts] of [
  ["required", "", " \n"],
  [
    "unreadable",
    "near the hut",
    "75T QS 12672 50732",
    "46.4766",
    "46.4 11.7 1450",
    "1 ".repeat(5000),
  ],
  ["ambiguous", "46,5,11", "from 46.4766, 11.7705 to 46.5000, 11.8000"],
  ["swapped", "11.7705, 46.4766", "11°46′ N 46°28′ E", "geo:11.77,46.47"],
  ["out_of_range", "96.4, 11.7", "46.4, 191.7", "0.0, 0.0"],
  ["over_sixty", "46°61′ N 11°46′ E", "46 28 596 11 46 230"],
  ["hemispheres", "46.4 N 11.7 N", "-46.4 N 11.7 E"],
  ["too_coarse", "46, 11", "46,11", "32T QS 1 5"],
  [
    "bad_grid",
    "32T AS 12672 50732",
    "32T QH 12672 50732",
    "32T QS 126 50732",
    "32T QS 1268 50732",
  ],
  ["link_without_position", "https://maps.app.goo.gl/abc"],
]) {
  test(`names the doubt: ${problem}`, () => {
    for (const text of texts)
      assert.deepEqual(parseCoordinates(text), { problem }, text);
  });
}

test("reads back whatever our own formatters print", () => {
  const degrees = (min, max) =>
    fc.integer({ min: min * 1e6, max: max * 1e6 }).map((n) => n / 1e6);
  fc.assert(
    fc.property(degrees(20, 71), degrees(-179, 179), (lat, lon) => {
      for (const format of [formatDecimal, formatDms, formatDdm, formatMgrs]) {
        assertReads(format({ lat, lon }), { lat, lon });
      }
    }),
    { numRuns: 1000, seed: 1 },
  );
});

test("answers any text with a position or a problem", () => {
  const unit = fc.constantFrom(..."0123456789 .,;°'\"NSEWOTQ-", "32T", "geo:");
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 30 }), (text) => {
      const { position, problem } = parseCoordinates(text);
      assert.ok(problem ?? Number.isFinite(position.lat + position.lon));
    }),
    { numRuns: 2000, seed: 1 },
  );
});
