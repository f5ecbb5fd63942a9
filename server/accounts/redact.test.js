import assert from "node:assert/strict";
import { test } from "node:test";

import { redactorsFor } from "./redact.js";

const { inOwnCases, inOthersCases } = redactorsFor({
  phone: "+393471234567",
  firstName: "Niccolò Maria",
  lastName: "De Rosa (jr)",
  birthDate: "1990-05-01",
  emergencyContactPhone: "+390461123456",
  medicalNotes: "Diabete, tipo 1",
});

test("blanks a name in any case, with or without accents, but not inside other words", () => {
  assert.equal(inOwnCases("NICCOLO' è con rosa"), "[removed]' è con [removed]");
  assert.equal(
    inOwnCases("de notte, verso Rosalpina"),
    "de notte, verso Rosalpina",
  );
});

test("blanks numbers in any spelling, the birth date and the medical notes", () => {
  for (const text of [
    "+393471234567",
    "347 123 4567",
    "0039 347-12.34.567",
    "0461/123456",
    "+39 0461 123456",
    "1/5/1990",
    "1990-05-01",
    "diabete tipo 1",
  ]) {
    assert.equal(inOwnCases(`<${text}>`), "<[removed]>");
  }
});

test("in other people's cases, leaves what may mean someone else", () => {
  assert.equal(inOthersCases("Maria: 347 1234567"), "Maria: [removed]");
  assert.equal(inOthersCases("con Niccolò Maria De Rosa jr"), "con [removed]");
});

test("an account with no profile blanks only its number", () => {
  const redact = redactorsFor({ phone: "+393471234567" }).inOwnCases;
  assert.equal(redact("Richiamare 3471234567"), "Richiamare [removed]");
  assert.equal(redact(null), null);
});

test("blanks ß however it is written in capitals", () => {
  const redact = redactorsFor({
    phone: "+393471234567",
    lastName: "Weiß",
  }).inOwnCases;
  assert.equal(redact("WEIẞ, WEISS"), "[removed], [removed]");
});
