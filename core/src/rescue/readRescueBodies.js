import bundledBodies from "../../data/rescueBodies.json" with { type: "json" };
import { BODY_NAME_MAX_LENGTH, lengthOf } from "../limits.js";

const PROVINCE_CODES = new Set(bundledBodies.flatMap((body) => body.provinces));
const FIELDS = ["id", "name", "provinces", "phone"];
const ONE_LINE = /^[^\u0000-\u001f\u007f-\u009f]+$/;
const PHONE_PUNCTUATION = /[\s./()-]/g;
// Short numbers such as 118 are valid here, so this is looser than an account's.
const PHONE = /^\+?\d{3,15}$/;

/** Checks an operating body's own list, and throws an Error that names the fault. */
export function readRescueBodies(list) {
  if (!Array.isArray(list) || list.length === 0) {
    throw new Error("expected a list of at least one rescue body");
  }
  const bodies = [];
  for (const entry of list) {
    const refuse = (fault) => {
      throw new Error(`rescue body ${bodies.length + 1}: ${fault}`);
    };
    bodies.push(readBody(entry, bodies, refuse));
  }
  return bodies;
}

function readBody(entry, earlier, refuse) {
  if (typeof entry !== "object" || entry === null || Array.isArray(entry)) {
    refuse("expected an object with id, name and provinces");
  }
  for (const key of Object.keys(entry)) {
    if (!FIELDS.includes(key)) {
      refuse(`unknown field "${key}"; the fields are ${FIELDS.join(", ")}`);
    }
  }

  const [id, name] = ["id", "name"].map((field) => {
    const text = typeof entry[field] === "string" ? entry[field].trim() : "";
    if (!ONE_LINE.test(text)) refuse(`"${field}" must be text, on one line`);
    if (lengthOf(text) > BODY_NAME_MAX_LENGTH) {
      refuse(`"${field}" is longer than ${BODY_NAME_MAX_LENGTH} characters`);
    }
    if (earlier.some((other) => other[field] === text)) {
      refuse(`the ${field} "${text}" is used twice`);
    }
    return text;
  });

  const codes = entry.provinces ?? [];
  if (!Array.isArray(codes)) {
    refuse(`"provinces" must be a list of codes, such as ["TN"]`);
  }
  const provinces = codes.map((given) => {
    const code = typeof given === "string" && given.trim().toUpperCase();
    if (!PROVINCE_CODES.has(code)) {
      refuse(`${JSON.stringify(given)} is not a province code`);
    }
    return code;
  });

  const typed = entry.phone ?? "";
  if (typed === "") return { id, name, provinces };
  // A JSON number would have lost a landline's leading zero.
  const phone =
    typeof typed === "string" ? typed.replace(PHONE_PUNCTUATION, "") : "";
  if (!PHONE.test(phone))
    refuse(`"phone" must be a telephone number, in quotes`);
  return { id, name, provinces, phone };
}
