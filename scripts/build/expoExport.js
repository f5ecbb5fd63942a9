import { createRequire } from "node:module";
import path from "node:path";

import { ROOT, run } from "../setup/run.js";

const APP_DIR = path.join(ROOT, "app");

/** Bundles the app with no network. Only Expo's warnings and errors are shown. */
export function expoExport(args, env) {
  const cli = createRequire(`${APP_DIR}/`).resolve("expo/bin/cli");
  return run(process.execPath, [cli, "export", ...args], {
    cwd: APP_DIR,
    stdio: ["ignore", "ignore", "inherit"],
    env: {
      ...process.env,
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_NO_DOTENV: "1",
      NODE_ENV: "production",
      ...env,
    },
  });
}
