import assert from "node:assert/strict";
import { test } from "node:test";

import border from "../../data/border.json" with { type: "json" };
import { createBorderCheck } from "../geo/border.js";
import { distanceM } from "../geo/distance.js";
import { HOUR, SECOND } from "../time.js";
import { figuresOf } from "./figures.js";
import { pretendFix } from "./pretendWalk.js";

test("goes at walking pace, and climbs", () => {
  const points = Array.from({ length: 361 }, (_, i) => i * 10 * SECOND).map(
    (timestamp) => ({ ...pretendFix(timestamp), timestamp }),
  );
  const figures = figuresOf(points);
  assert.ok(figures.distanceM > 3000 && figures.distanceM < 5000);
  assert.ok(figures.ascentM > 150);
});

test("walkers keep apart, and stay in Italy for ever", () => {
  const check = createBorderCheck(border);
  assert.ok(distanceM(pretendFix(0, 0), pretendFix(0, 1)) > 1000);
  for (let walker = 0; walker < 200; walker++) {
    assert.ok(check(pretendFix(walker * 7 * HOUR, walker)).inItaly);
  }
});
