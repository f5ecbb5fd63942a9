import assert from "node:assert/strict";
import { existsSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { afterEach, beforeEach, test } from "node:test";

import { makeScratchDir } from "../../server/testing/commandLine.js";
import { ensureSystemPackages } from "./systemPackages.js";

// The PATH holds only what a test puts there, so nothing is really installed.
let bin;
beforeEach(() => (process.env.PATH = bin = makeScratchDir()));
afterEach(() => rmSync(bin, { recursive: true }));

const TOOL = {
  name: "Tool",
  isInstalled: () => existsSync(path.join(bin, "tool")),
  packages: { brew: "tool" },
};
const fakeBrew = (script) =>
  writeFileSync(path.join(bin, "brew"), `#!/bin/sh\n${script}`, {
    mode: 0o755,
  });

test("what is missing is installed", async () => {
  fakeBrew(`: > "${bin}/$2"`);
  await ensureSystemPackages([TOOL]);
  assert.ok(TOOL.isInstalled());
});

test("when installing fails, the command to run is given", async () => {
  fakeBrew("exit 1");
  await assert.rejects(ensureSystemPackages([TOOL]), /brew install tool/);
});

test("with no package manager, it names what to install", () =>
  assert.rejects(ensureSystemPackages([TOOL]), /Install Tool/));
