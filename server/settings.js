import { fileURLToPath } from "node:url";

import bundledBodies from "@mountain-rescue/core/data/rescueBodies.json" with { type: "json" };
import envPaths from "env-paths";

import { SetupError } from "./cli/SetupError.js";
import { wholeNumber } from "./cli/wholeNumber.js";
import {
  databaseUrl,
  fullPath,
  host,
  onOrOff,
  phones,
  proxies,
  rescueBodiesFile,
  secret,
  urlTemplate,
} from "./settingsParsers.js";

const PACKAGED_WEB_DIR = fileURLToPath(new URL("../dist", import.meta.url));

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
    dataDir: read("DATA_DIR", fullPath) ?? defaultDataDir(),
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
    webDir: read("WEB_DIR", fullPath, PACKAGED_WEB_DIR),
  };
  if (problems.length > 0) throw new SetupError(problems.join("\n"));
  return settings;
}

// PostgreSQL never runs as root, and root's home is closed to other users.
const defaultDataDir = () =>
  process.getuid?.() === 0
    ? "/var/lib/mountain-rescue"
    : envPaths("mountain-rescue", { suffix: "" }).data;
