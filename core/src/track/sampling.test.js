import assert from "node:assert/strict";
import { test } from "node:test";

import { moveBy } from "../geo/distance.js";
import { HOUR } from "../time.js";
import { shouldRecord } from "./sampling.js";

const last = { lat: 46, lon: 11, timestamp: 5 * HOUR };
const records = (afterMs, movedM) =>
  shouldRecord(last, {
    ...moveBy(last, 0, movedM),
    timestamp: last.timestamp + afterMs,
  });

test("records the first fix, then every 10 s or 20 m", () => {
  assert.equal(shouldRecord(null, last), true);
  assert.equal(records(9999, 19.9), false);
  assert.equal(records(10_000, 0), true);
  assert.equal(records(1000, 20.1), true);
});

test("drops repeated and late fixes, but follows a clock that was set back", () => {
  assert.equal(records(0, 50), false);
  assert.equal(records(-30_000, 50), false);
  assert.equal(records(-HOUR, 0), true);
});
