import assert from "node:assert/strict";
import { test } from "node:test";

import { MINUTE, SECOND } from "@mountain-rescue/core/time";

import { beginSharing, nextReportAt, takePosition } from "./sharing.js";

const HERE = { lat: 46, lon: 11, accuracyM: 10, timestamp: 0 };
const THERE = { ...HERE, lat: 46.001 };

for (const [story, minute, fix, batteryPct, everyS] of [
  ["at first, even still and nearly flat", 1, HERE, 5, 15],
  ["moving", 10, THERE, 80, 15],
  ["moving, with the battery unknown", 10, THERE, null, 15],
  ["still", 10, HERE, 80, 60],
  [
    "wandering within a poor fix's error",
    10,
    { ...THERE, accuracyM: 300 },
    80,
    60,
  ],
  ["moving on a low battery", 10, THERE, 20, 60],
  ["still and nearly flat", 10, HERE, 8, 300],
]) {
  test(`reports every ${everyS} s ${story}`, () => {
    const takenAt = minute * MINUTE;
    const sharing = { ...beginSharing(null, HERE, 0), takenAt };
    assert.equal(
      nextReportAt(sharing, { fix, batteryPct }),
      takenAt + everyS * SECOND,
    );
  });
}

test("a long time offline keeps the newest positions, each under its own number", () => {
  let sharing = beginSharing(null, HERE, 0);
  for (let at = 1; at <= 500; at += 1) {
    sharing = takePosition(
      sharing,
      { fix: { ...HERE, timestamp: at }, at },
      { pressedAt: 0 },
    );
  }
  assert.equal(new Set(sharing.queue.map(({ seq }) => seq)).size, 120);
  assert.equal(sharing.queue.at(-1).timestamp, 500);
});
