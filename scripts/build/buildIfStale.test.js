import assert from "node:assert/strict";
import { mkdirSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { after, test } from "node:test";

import { makeScratchDir } from "../../server/testing/commandLine.js";
import { buildIfStale } from "./buildIfStale.js";

const scratch = makeScratchDir();
after(() => rmSync(scratch, { recursive: true }));

test("a build is made again until it succeeds, and then when its source changes", async (t) => {
  const dir = path.join(scratch, "built");
  const fail = () => Promise.reject(new Error("broken"));
  await assert.rejects(buildIfStale(dir, fail), /broken/);

  const build = t.mock.fn((draft) => mkdirSync(draft));
  await buildIfStale(dir, build);
  await buildIfStale(dir, build);
  assert.equal(build.mock.callCount(), 1);

  writeFileSync(path.join(dir, "source.sha256"), "of other source");
  await assert.rejects(buildIfStale(dir, fail), /broken/);
});

test("a folder of other files is left alone", async () => {
  const dir = path.join(scratch, "photos");
  mkdirSync(dir);
  writeFileSync(path.join(dir, "summit.jpg"), "");
  await assert.rejects(buildIfStale(dir, assert.fail), /not a build/);
  assert.deepEqual(readdirSync(dir), ["summit.jpg"]);
});
