import assert from "node:assert/strict";
import { test } from "node:test";

import { HOUR, MINUTE, SECOND } from "@mountain-rescue/core/time";

import { createFixAligner } from "./fixAligner.js";

const NOON = Date.UTC(2027, 0, 6, 12);

/** The ages given to a fix every 5 s, each dated `timestampAt(now)`. */
function agesOf(timestampAt) {
  const align = createFixAligner();
  return [0, 5, 10, 15].map((second) => {
    const now = NOON + second * SECOND;
    return now - align([{ timestamp: timestampAt(now) }], now)[0].timestamp;
  });
}

test("satellite time ahead of the phone's clock is corrected at once", () => {
  assert.deepEqual(
    agesOf((now) => now + 3 * HOUR),
    [0, 0, 0, 0],
  );
});

test("satellite time behind it is corrected once the stream proves live", () => {
  assert.deepEqual(
    agesOf((now) => now - 3 * HOUR),
    [3 * HOUR, 3 * HOUR, 0, 0],
  );
});

test("an old fix stays old, however often it is delivered", () => {
  const ages = agesOf(() => NOON - 40 * MINUTE);
  assert.ok(ages.every((age) => age >= 40 * MINUTE));
});

test("a late batch keeps its times and comes back in order", () => {
  const [early, late] = [9, 5].map((ago) => ({
    timestamp: NOON - ago * MINUTE,
  }));
  assert.deepEqual(createFixAligner()([late, early], NOON), [early, late]);
});
