import assert from "node:assert/strict";
import { test } from "node:test";

import { DAY, HOUR, MINUTE, SECOND } from "@mountain-rescue/core/time";

import { createTestClock } from "../testing/clock.js";
import { watchClock } from "./watchedClock.js";

for (const [story, awakeMs, stepMs, isSet] of [
  ["time passing with timers stopped", 13 * HOUR, 0, false],
  ["a short sleep", SECOND, 20 * MINUTE, false],
  ["a night's sleep", 5 * MINUTE, 13 * HOUR, false],
  ["a step back", HOUR, -MINUTE, true],
  ["a leap forward between two retries", 10 * SECOND, 900 * DAY, true],
]) {
  test(`${story} is ${isSet ? "" : "not "}the clock being set`, () => {
    const hardware = createTestClock();
    const clock = watchClock(hardware);
    const steps = [];
    clock.onSet((byMs) => steps.push(byMs));
    hardware.skip(awakeMs);
    hardware.set(stepMs);
    assert.equal(clock.now(), hardware.now());
    assert.deepEqual(steps, isSet ? [stepMs] : []);
  });
}
