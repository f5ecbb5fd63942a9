import {
  MEDICAL_NOTES_MAX_LENGTH,
  NAME_MAX_LENGTH,
  lengthOf,
} from "../limits.js";
import { normalizePhone } from "./phone.js";

const EARLIEST_BIRTH_DATE = "1900-01-01";

const tidy = (text) => (text ?? "").replaceAll("\0", "").normalize().trim();

function readName(text) {
  const value = tidy(text).replace(/\s+/g, " ");
  if (!value) return { problem: "required" };
  return lengthOf(value) > NAME_MAX_LENGTH
    ? { problem: "too_long" }
    : { value };
}

/** A birth date stays a string throughout: a Date would shift with the zone. */
function readBirthDate(text, today) {
  const value = tidy(text);
  if (!value) return { problem: "required" };
  if (new Date(value).toJSON()?.slice(0, 10) !== value) {
    return { problem: "not_a_date" };
  }
  return value < EARLIEST_BIRTH_DATE || value > today
    ? { problem: "not_a_birth_date" }
    : { value };
}

function readContact(text) {
  if (!tidy(text)) return { value: null };
  const value = normalizePhone(text);
  return value ? { value } : { problem: "not_a_phone" };
}

function readMedicalNotes(text) {
  const value = tidy(text).replace(/\r\n?/g, "\n");
  return lengthOf(value) > MEDICAL_NOTES_MAX_LENGTH
    ? { problem: "too_long" }
    : { value: value || null };
}

/**
 * Each profile field's rule, for the form and the server alike.
 * A rule takes the typed text and today's date, and gives `{value}` or `{problem}`.
 */
export const PROFILE_RULES = {
  firstName: readName,
  lastName: readName,
  birthDate: readBirthDate,
  emergencyContactPhone: readContact,
  medicalNotes: readMedicalNotes,
};

export const hasProfile = (user) =>
  Boolean(user.firstName && user.lastName && user.birthDate);

export const fullName = (person) =>
  [person?.firstName, person?.lastName].filter(Boolean).join(" ");
