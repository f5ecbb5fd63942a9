import assert from "node:assert/strict";
import { mkdirSync, readFileSync, rmSync, statSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

import { expoExport } from "../../scripts/build/expoExport.js";
import { ROOT } from "../../scripts/setup/run.js";
import { makeScratchDir } from "../../server/testing/commandLine.js";

const PLATFORMS = ["ios", "android"];
// Metro caches the server's address with the code. No real build may find this one.
const TMPDIR = path.join(ROOT, "node_modules/.cache/phone-bundles");

test("the app bundles for iOS and Android", async (t) => {
  const folder = makeScratchDir();
  t.after(() => rmSync(folder, { recursive: true }));
  mkdirSync(TMPDIR, { recursive: true });
  await expoExport(
    [
      ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
      ...["--output-dir", folder],
      // Hermes ships no compiler for Linux on Arm.
      ...(process.arch === "x64" ? [] : ["--no-bytecode"]),
    ],
    { EXPO_PUBLIC_API_URL: "https://rescue.example", TMPDIR },
  );

  const { fileMetadata } = JSON.parse(
    readFileSync(path.join(folder, "metadata.json"), "utf8"),
  );
  for (const platform of PLATFORMS) {
    const bundle = path.join(folder, fileMetadata[platform].bundle);
    assert.ok(statSync(bundle).size > 1_000_000, platform);
  }
});
