import assert from "node:assert/strict";
import { test } from "node:test";
import { PROFILE_RULES as rules } from "./profile.js";

const TODAY = "2027-01-06";

test("names are tidied and limited", () => {
  assert.deepEqual(rules.firstName("  Anna\t Maria "), { value: "Anna Maria" });
  assert.deepEqual(rules.lastName(" "), { problem: "required" });
  assert.deepEqual(rules.lastName("x".repeat(81)), { problem: "too_long" });
});

test("a birth date is a real day in the past, kept as typed", () => {
  const read = (text) => rules.birthDate(text, TODAY);
  assert.deepEqual(read("1990-05-01"), { value: "1990-05-01" });
  assert.deepEqual(read("1990-02-30"), { problem: "not_a_date" });
  assert.deepEqual(read("01/05/1990"), { problem: "not_a_date" });
  assert.deepEqual(read("2027-01-07"), { problem: "not_a_birth_date" });
});

test("an empty optional field means none", () => {
  assert.deepEqual(rules.emergencyContactPhone(" "), { value: null });
  assert.deepEqual(rules.medicalNotes(undefined), { value: null });
});

test("medical notes hold 500 characters, an emoji counting as one", () => {
  assert.ok(rules.medicalNotes("🩸".repeat(500)).value);
  assert.deepEqual(rules.medicalNotes("x".repeat(501)), {
    problem: "too_long",
  });
});
