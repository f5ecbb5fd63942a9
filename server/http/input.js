import { UUID_PATTERN } from "@mountain-rescue/core/schemas/parts";

const UUID = new RegExp(UUID_PATTERN);
const YEAR_10000 = Date.UTC(10_000, 0);
const ACCURACY_MAX_M = 20_000_000;
const ALTITUDE_MAX_M = 100_000;

// Each reader takes anything at all, and gives a value that PostgreSQL stores, or null.

export const readUuid = (value) =>
  typeof value === "string" && UUID.test(value) ? value.toLowerCase() : null;

/** PostgreSQL takes neither NUL nor half of a surrogate pair. */
export const readText = (value) =>
  typeof value === "string"
    ? value.replaceAll("\0", "").toWellFormed().trim() || null
    : null;

export const readNumber = (value, min, max) =>
  typeof value === "number" && value >= min && value <= max ? value : null;

export const readInteger = (value, min, max) =>
  Number.isInteger(value) ? readNumber(value, min, max) : null;

/** An ISO 8601 time as epoch milliseconds. */
export const readTime = (value) =>
  typeof value === "string" && value[10] === "T"
    ? readNumber(Date.parse(value), 0, YEAR_10000 - 1)
    : null;

export const readAccuracy = (value) => readNumber(value, 0, ACCURACY_MAX_M);

export const readAltitude = (value) =>
  readNumber(value, -ALTITUDE_MAX_M, ALTITUDE_MAX_M);
