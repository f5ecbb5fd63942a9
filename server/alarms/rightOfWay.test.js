import assert from "node:assert/strict";
import { test } from "node:test";

import { createRightOfWay } from "./rightOfWay.js";

test("ingest waits while an alarm is under way, and not once it has failed", async () => {
  const { during, giveWay } = createRightOfWay();
  assert.equal(giveWay(), false);
  const storing = during(Promise.reject(new Error("away")));
  assert.ok(giveWay() instanceof Promise);
  await assert.rejects(storing, /away/);
  await giveWay();
  assert.equal(giveWay(), false);
});

test("ingest still waits between an alarm's commit and its notice", async () => {
  const { during, giveWay } = createRightOfWay();
  await during(Promise.resolve());
  assert.ok(giveWay() instanceof Promise);
});

test("an alarm that is stuck does not stop ingest", async () => {
  const { during, giveWay } = createRightOfWay();
  during(new Promise(() => {}));
  await giveWay();
});
