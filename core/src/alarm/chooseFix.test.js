import assert from "node:assert/strict";
import { test } from "node:test";

import { MINUTE } from "../time.js";
import { ageS, chooseFix, isFresh, isMoreAccurate } from "./chooseFix.js";

const at = (timestamp, fields) => ({ lat: 46, lon: 11, timestamp, ...fields });

test("the newest usable fix is chosen, and never 0,0", () => {
  const fixes = [at(2), null, at(1), at(3, { lat: 0, lon: 0 })];
  assert.deepEqual(chooseFix(fixes), at(2));
  assert.equal(chooseFix([null]), null);
});

test("a fix is fresh for under two minutes", () => {
  assert.equal(isFresh(at(0), 2 * MINUTE - 1), true);
  assert.equal(isFresh(at(0), 2 * MINUTE), false);
  assert.equal(isFresh(null, 0), false);
});

test("an age is never negative", () => {
  assert.equal(ageS(0, 40 * MINUTE), 2400);
  assert.equal(ageS(MINUTE, 0), 0);
});

test("an unknown accuracy is the worst", () => {
  const [known, unknown] = [{ accuracyM: 900 }, { accuracyM: null }];
  assert.equal(isMoreAccurate(known, unknown), true);
  assert.equal(isMoreAccurate(unknown, known), false);
});
