import assert from "node:assert/strict";
import { test } from "node:test";

import { createRightOfWay } from "./rightOfWay.js";

test("ingest waits while an alarm is under way, and not once it has failed", async () => {
  const { during, giveWay } = createRightOfWay();
  assert.equal(giveWay(), false);
  const storing = during(Promise.reject(new Error("away")));
  assert.ok(giveWay() instanceof Promise);
  await assert.rejects(storing, /away/);
  assert.equal(giveWay(), false);
});

test("an alarm that is stuck does not stop ingest", async () => {
  const { during, giveWay } = createRightOfWay();
  during(new Promise(() => {}));
  await giveWay();
});
