import assert from "node:assert/strict";
import { test } from "node:test";
import { formatPhone, normalizePhone } from "./phone.js";

test("every spelling of a 39x mobile is one number", () => {
  for (const typed of [
    "393 123 4567",
    "+39 393 1234567",
    "0039 393-123-4567",
    "39 393 1234567",
    "(+39) 393.123.4567",
    "393/1234567",
    "tel:+393931234567",
    " \u202a+39\u00a0393\u2011123\u20114567\u202c\n",
  ]) {
    assert.equal(normalizePhone(typed), "+393931234567", typed);
  }
});

test("a landline keeps its zero and nine-digit mobiles pass", () => {
  assert.equal(normalizePhone("0461 123456"), "+390461123456");
  assert.equal(normalizePhone("335 123456"), "+39335123456");
});

test("a typed country code wins over the chosen country", () => {
  assert.equal(normalizePhone("0151 23456789", "DE"), "+4915123456789");
  assert.equal(normalizePhone("0039 347 1234567", "US"), "+393471234567");
});

test("what is not a number is refused", () => {
  for (const typed of [
    "",
    "112",
    "347 12",
    "347 CALL NOW",
    "+",
    "3".repeat(300),
  ]) {
    assert.equal(normalizePhone(typed), null, typed);
  }
});

test("a number is spaced for reading", () => {
  assert.equal(formatPhone("+393471234567"), "+39 347 123 4567");
});
