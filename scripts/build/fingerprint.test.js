import assert from "node:assert/strict";
import { mkdirSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

import { makeScratchDir } from "../../server/testing/commandLine.js";
import { sourceFingerprint } from "./fingerprint.js";

test("the fingerprint changes with what is bundled, and nothing else", (t) => {
  const root = makeScratchDir();
  t.after(() => rmSync(root, { recursive: true }));
  function write(name, text) {
    const file = path.join(root, name);
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, text);
  }
  function changes(name) {
    const before = sourceFingerprint(root);
    write(name, "new");
    return sourceFingerprint(root) !== before;
  }

  const sources = [
    "package-lock.json",
    "app/src/Home.js",
    "core/data/border.json",
    "scripts/build/buildWeb.js",
  ];
  for (const name of sources) write(name, "old");
  for (const name of sources) assert.ok(changes(name), name);
  for (const name of ["app/src/a.test.js", "app/.expo/log", "server/bin.js"]) {
    assert.ok(!changes(name), name);
  }
});
