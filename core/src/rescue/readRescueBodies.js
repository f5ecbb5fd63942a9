import bundledBodies from "../../data/rescueBodies.json" with { type: "json" };
import { BODY_NAME_MAX_LENGTH, lengthOf } from "../limits.js";

const PROVINCE_CODES = new Set(bundledBodies.flatMap((body) => body.provinces));
const FIELDS = ["id", "name", "provinces", "phone"];
// Short numbers such as 118 are valid here, so this is looser than an account's.
const PHONE = /^\+?\d(?:[ .-]?\d){2,14}$/;

/** Checks an operating body's own list, and throws an Error that names the fault. */
export function readRescueBodies(list) {
  if (!Array.isArray(list) || list.length === 0) {
    throw new Error("expected a list of at least one rescue body");
  }
  return list.map((body, index) => {
    const fault = faultOf(body, list.slice(0, index));
    if (fault) throw new Error(`rescue body ${index + 1}: ${fault}`);
    return { ...body, provinces: body.provinces ?? [] };
  });
}

function faultOf(body, earlier) {
  if (typeof body !== "object" || body === null || Array.isArray(body)) {
    return "expected an object with id, name and provinces";
  }
  const unknownField = Object.keys(body).find((key) => !FIELDS.includes(key));
  if (unknownField) {
    return `unknown field "${unknownField}"; the fields are ${FIELDS.join(", ")}`;
  }
  for (const field of ["id", "name"]) {
    const value = body[field];
    if (typeof value !== "string" || !value.trim()) {
      return `"${field}" must be text, and not empty`;
    }
    if (earlier.some((other) => other[field] === value)) {
      return `the ${field} "${value}" is used twice`;
    }
  }
  const { name, provinces = [], phone } = body;
  if (lengthOf(name) > BODY_NAME_MAX_LENGTH) {
    return `"name" is longer than ${BODY_NAME_MAX_LENGTH} characters`;
  }
  if (!Array.isArray(provinces)) {
    return `"provinces" must be a list of codes, such as ["TN"]`;
  }
  const unknownCodes = provinces.filter((code) => !PROVINCE_CODES.has(code));
  if (unknownCodes.length > 0) {
    return `${JSON.stringify(unknownCodes[0])} is not a province code`;
  }
  if (
    phone !== undefined &&
    !(typeof phone === "string" && PHONE.test(phone))
  ) {
    return `"phone" must be a telephone number, in quotes`;
  }
  return null;
}
