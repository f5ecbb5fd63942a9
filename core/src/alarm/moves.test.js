import assert from "node:assert/strict";
import { test } from "node:test";
import { MOVE_TYPES, refusalOf, statusAfter } from "./moves.js";

const OWNER = "owner";
const owned = (status, more) => ({ status, operatorId: OWNER, ...more });
const allowed = (alarm, operatorId) =>
  MOVE_TYPES.filter(
    (type) =>
      type !== "seen" &&
      type !== "note" &&
      !refusalOf(alarm, { type }, operatorId),
  );

test("the owner's moves come in order", () => {
  assert.deepEqual(allowed({ status: "sent" }, OWNER), ["acknowledge"]);
  assert.deepEqual(allowed(owned("acknowledged"), OWNER), ["verify", "close"]);
  for (const status of ["verified", "forwarded"]) {
    assert.deepEqual(allowed(owned(status), OWNER), [
      "verify",
      "forward",
      "close",
    ]);
  }
  assert.deepEqual(allowed(owned("closed"), OWNER), []);
});

test("another operator can only take over", () => {
  assert.deepEqual(allowed(owned("verified"), "colleague"), ["takeover"]);
});

test("a second press must be acknowledged before closing", () => {
  const alarm = owned("forwarded", { pressedAgain: true });
  assert.equal(refusalOf(alarm, { type: "close" }, OWNER), "pressed_again");
  assert.equal(refusalOf(alarm, { type: "acknowledge" }, OWNER), null);
});

test("nobody is rescued without a forwarding", () => {
  const move = { type: "close", closeReason: "rescued" };
  assert.equal(refusalOf(owned("verified"), move, OWNER), "not_forwarded");
  assert.equal(refusalOf(owned("forwarded"), move, OWNER), null);
});

test("anyone confirms a stand-down, once", () => {
  const alarm = owned("cancelled", { standDownPending: true });
  assert.deepEqual(allowed(alarm, "colleague"), ["standDown"]);
  assert.deepEqual(allowed(owned("cancelled"), "colleague"), []);
});

test("late and repeated moves never lower the status", () => {
  for (const type of ["seen", "acknowledge", "verify", "note", "takeover"]) {
    assert.equal(statusAfter("forwarded", type), "forwarded");
  }
  assert.equal(statusAfter("cancelled", "seen"), "cancelled");
});
