import { test } from "node:test";

import { DAY, HOUR, MINUTE, SECOND } from "@mountain-rescue/core/time";
import * as fc from "fast-check";

import { openCentre } from "./support/centre.js";
import { playHistory } from "./support/history.js";

// For a longer or a different run: HISTORIES=10000 SEED=2 node --test tests/system/histories.test.js
const numRuns = Number(process.env.HISTORIES ?? 300);
const seed = Number(process.env.SEED ?? 1);

const step = (weight, action, ...choices) => ({
  weight,
  arbitrary: fc.tuple(
    fc.constant(action),
    fc.constantFrom(...(choices.length ? choices : [null])),
  ),
});

const history = fc.record({
  fates: fc.array(
    fc.constantFrom(
      "none",
      "none",
      "offline",
      "silence",
      "replyLost",
      "captivePortal",
      "requestDelayed",
      "replyDelayed",
      "repeated",
      "failedButDelayed",
    ),
    { minLength: 1, maxLength: 12, size: "max" },
  ),
  steps: fc.array(
    fc.oneof(
      step(6, "press"),
      step(4, "cancel"),
      step(1, "retry"),
      step(1, "dismiss"),
      step(2, "reconnect"),
      step(1, "fix", 5, 300),
      step(3, "wait", SECOND, 10 * SECOND, 25 * SECOND),
      step(1, "sleep", 11 * MINUTE, 13 * HOUR),
      step(1, "setClock", -DAY, -MINUTE, 20 * MINUTE, 400 * DAY),
      step(3, "deliverOne", 0, 1, 2, 3),
      step(1, "deliverAll"),
      step(2, "restart"),
      step(
        3,
        "operate",
        ["seen"],
        ["acknowledge"],
        ["acknowledge", "verify", "forward"],
        ["acknowledge", "close"],
      ),
    ),
    { maxLength: 30, size: "max" },
  ),
  stragglersComeLast: fc.boolean(),
});

const centre = await openCentre();

test(`no alarm is lost, doubled or left open in ${numRuns} random histories`, () =>
  fc.assert(
    fc.asyncProperty(history, (played) => playHistory(centre, played)),
    { numRuns, seed, includeErrorInReport: true },
  ));
