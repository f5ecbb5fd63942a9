import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

import { buildPhoneBundles } from "../../scripts/build/buildPhoneBundles.js";

test("the app bundles for iOS and Android", async () => {
  const folder = await buildPhoneBundles();
  const { fileMetadata } = JSON.parse(
    readFileSync(path.join(folder, "metadata.json"), "utf8"),
  );
  for (const platform of ["ios", "android"]) {
    const bundle = path.join(folder, fileMetadata[platform].bundle);
    assert.ok(statSync(bundle).size > 1_000_000, platform);
  }
});
