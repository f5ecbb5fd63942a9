import { lengthOf, ROUTE_NAME_MAX_LENGTH } from "../limits.js";

const CONTROL_CHARACTERS = /[\u0000-\u001f\u007f-\u009f]+/g;

/** A route's name as it is stored, `{value}`, or `{problem}`. */
export function readRouteName(text) {
  const value = (text ?? "").replace(CONTROL_CHARACTERS, " ").trim();
  if (!value) return { problem: "required" };
  if (lengthOf(value) > ROUTE_NAME_MAX_LENGTH) return { problem: "too_long" };
  return { value };
}
