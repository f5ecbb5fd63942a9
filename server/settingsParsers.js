// Each turns a setting's text into its value, or throws what is wrong with it.
import { readFileSync } from "node:fs";
import { isIP } from "node:net";
import path from "node:path";

import { normalizePhone } from "@mountain-rescue/core/account/phone";
import { readRescueBodies } from "@mountain-rescue/core/rescue/bodies";

import { causeOf } from "./cli/SetupError.js";

const SECRET_MIN_LENGTH = 32;
const ON = /^(1|true|on|yes)$/i;
const OFF = /^(0|false|off|no)$/i;
const PROXY_RANGE_NAMES = ["loopback", "linklocal", "uniquelocal"];

const listed = (text) =>
  text
    .split(/[,;\n]/)
    .map((item) => item.trim())
    .filter(Boolean);

export function host(text) {
  if (isIP(text) || /^[\w.-]+$/.test(text)) return text;
  throw new Error(`"${text}" is not a host name or an IP address`);
}

export function fullPath(text) {
  if (!text.startsWith("~")) return path.resolve(text);
  throw new Error(`only a shell understands the ~ in "${text}": write it out`);
}

export function onOrOff(text) {
  if (ON.test(text)) return true;
  if (OFF.test(text)) return false;
  throw new Error(`"${text}" is neither 1 nor 0`);
}

// The next three can hold passwords, so their messages never repeat the value.
export function databaseUrl(text) {
  // The address of a socket names a user and no host.
  const withHost = text.replace("@/", "@localhost/");
  if (/^postgres(ql)?:\/\//.test(text) && URL.canParse(withHost)) return text;
  throw new Error(
    "must look like postgresql://user:password@host/database, with any # / ? in the password URL-encoded",
  );
}

export const urlTemplate =
  (...placeholders) =>
  (text) => {
    if (!/^https?:\/\//i.test(text) || !URL.canParse(text)) {
      throw new Error("must be an http:// or https:// address");
    }
    const missing = placeholders.filter((name) => !text.includes(name));
    if (missing.length === 0) return text;
    throw new Error(`the address must contain ${missing.join(" and ")}`);
  };

export function secret(text) {
  if (text.length >= SECRET_MIN_LENGTH) return text;
  throw new Error(`must have at least ${SECRET_MIN_LENGTH} characters`);
}

export function phones(text) {
  const numbers = listed(text).map((typed) => {
    const phone = normalizePhone(typed);
    if (phone) return phone;
    throw new Error(
      `"${typed}" is not a phone number (separate numbers with commas)`,
    );
  });
  return [...new Set(numbers)];
}

/** The addresses whose X-Forwarded-For is believed. */
export function proxies(text) {
  // Trusting every address would let a caller choose its own.
  if (ON.test(text)) return PROXY_RANGE_NAMES;
  if (OFF.test(text)) return false;
  const ranges = listed(text);
  const wrong = ranges.find((range) => !isAddressRange(range));
  if (!wrong) return ranges;
  throw new Error(`"${wrong}" is not 1, an IP address or a CIDR range`);
}

function isAddressRange(text) {
  const [address, bits] = text.split("/");
  const width = { 4: 32, 6: 128 }[isIP(address)];
  if (!width) return PROXY_RANGE_NAMES.includes(text);
  return bits === undefined || (bits >= 1 && bits <= width);
}

export function rescueBodiesFile(text) {
  const file = fullPath(text);
  try {
    const decoder = new TextDecoder("utf-8", { fatal: true });
    return readRescueBodies(parseJson(decoder.decode(readFileSync(file))));
  } catch (error) {
    throw new Error(`${file}: ${causeOf(error)}`);
  }
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch ({ message }) {
    const lineAt = (_, at) => `on line ${text.slice(0, at).split("\n").length}`;
    const cause = message
      .replace(/in JSON at position (\d+).*/, lineAt)
      .replace(/ is not valid JSON$/, "")
      .replace(/\s+/g, " ");
    throw new Error(`not valid JSON: ${cause}`);
  }
}
