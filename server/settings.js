import { readFileSync } from "node:fs";
import { isIP } from "node:net";
import path from "node:path";
import { fileURLToPath } from "node:url";

import bundledBodies from "@mountain-rescue/core/data/rescueBodies.json" with { type: "json" };
import { normalizePhone } from "@mountain-rescue/core/account/phone";
import { readRescueBodies } from "@mountain-rescue/core/rescue/bodies";
import envPaths from "env-paths";

import { SetupError } from "./cli/SetupError.js";

const SECRET_MIN_LENGTH = 32;
const PACKAGED_WEB_DIR = fileURLToPath(new URL("../dist", import.meta.url));
const ON = /^(1|true|on|yes)$/i;
const OFF = /^(0|false|off|no)$/i;
const PROXY_RANGE_NAMES = ["loopback", "linklocal", "uniquelocal"];

/** Every setting, read from `env`. Throws one error that names each bad value. */
export function readSettings(env, { demo = false } = {}) {
  const problems = [];
  const read = (name, parse, fallback = null) => {
    const text = env[name]?.trim();
    if (!text) return fallback;
    try {
      return parse(text);
    } catch (error) {
      problems.push(`${name}: ${error.message}`);
      return fallback;
    }
  };

  const settings = {
    demo,
    host: read("HOST", host, "127.0.0.1"),
    port: read("PORT", wholeNumber(0, 65535), 3000),
    databaseUrl: read("DATABASE_URL", databaseUrl),
    dataDir: read("DATA_DIR", path.resolve) ?? defaultDataDir(),
    // A demo alerts nobody, whatever its environment says.
    smsGatewayUrl: demo
      ? null
      : read("SMS_GATEWAY_URL", urlTemplate("{to}", "{text}")),
    smsLimitPerAddress: read("SMS_LIMIT_PER_ADDRESS", wholeNumber(1, 1e9), 100),
    smsLimitTotal: read("SMS_LIMIT_TOTAL", wholeNumber(1, 1e9), 5000),
    onCallPhones: read("ON_CALL_PHONES", phones, []),
    escalateAfterS: read("ESCALATE_AFTER_S", wholeNumber(1, 3600), 60),
    rescueBodies: read("RESCUE_BODIES_FILE", rescueBodiesFile, bundledBodies),
    mapTileUrl: read("MAP_TILE_URL", urlTemplate("{z}", "{x}", "{y}")),
    mapAttribution: read("MAP_ATTRIBUTION", String),
    browserApp: read("BROWSER_APP", onOrOff, demo),
    jwtSecret: read("JWT_SECRET", secret),
    trustProxy: read("TRUST_PROXY", proxies, false),
    metricsToken: read("METRICS_TOKEN", String),
    webDir: read("WEB_DIR", path.resolve, PACKAGED_WEB_DIR),
  };
  if (problems.length > 0) throw new SetupError(problems.join("\n"));
  return settings;
}

// PostgreSQL never runs as root, and root's home is closed to other users.
const defaultDataDir = () =>
  process.getuid?.() === 0
    ? "/var/lib/mountain-rescue"
    : envPaths("mountain-rescue", { suffix: "" }).data;

const listed = (text) =>
  text
    .split(/[,;\n]/)
    .map((item) => item.trim())
    .filter(Boolean);

const wholeNumber = (min, max) => (text) => {
  if (/^\d+$/.test(text) && +text >= min && +text <= max) return +text;
  throw new Error(`"${text}" is not a whole number from ${min} to ${max}`);
};

function host(text) {
  if (isIP(text) || /^[\w.-]+$/.test(text)) return text;
  throw new Error(`"${text}" is not a host name or an IP address`);
}

function onOrOff(text) {
  if (ON.test(text)) return true;
  if (OFF.test(text)) return false;
  throw new Error(`"${text}" is neither 1 nor 0`);
}

// The next three can hold passwords, so their messages never repeat the value.
function databaseUrl(text) {
  if (/^postgres(ql)?:\/\//.test(text)) return text;
  throw new Error("must look like postgresql://user:password@host/database");
}

const urlTemplate =
  (...placeholders) =>
  (text) => {
    if (!/^https?:\/\//i.test(text) || !URL.canParse(text)) {
      throw new Error("must be an http:// or https:// address");
    }
    const missing = placeholders.filter((name) => !text.includes(name));
    if (missing.length === 0) return text;
    throw new Error(`the address must contain ${missing.join(" and ")}`);
  };

function secret(text) {
  if (text.length >= SECRET_MIN_LENGTH) return text;
  throw new Error(`must have at least ${SECRET_MIN_LENGTH} characters`);
}

function phones(text) {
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
function proxies(text) {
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

function rescueBodiesFile(file) {
  try {
    const decoder = new TextDecoder("utf-8", { fatal: true });
    return readRescueBodies(parseJson(decoder.decode(readFileSync(file))));
  } catch (error) {
    throw new Error(`${file}: ${error.message}`);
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
