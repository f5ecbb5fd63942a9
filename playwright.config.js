import { defineConfig } from "@playwright/test";

import { WORKERS } from "./scripts/test/workers.js";
import { launchOptions } from "./tests/e2e/support/launchOptions.js";

export default defineConfig({
  testDir: "tests/e2e",
  testMatch: "*.spec.js",
  fullyParallel: true,
  forbidOnly: true,
  workers: WORKERS,
  // Plain JavaScript needs no Babel.
  build: { external: ["**/server/**", "**/core/**"] },
  reporter: "list",
  // Generous, for a busy machine: no test here measures speed.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions,
  },
});
