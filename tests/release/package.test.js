import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { readdirSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { after, before, describe, test } from "node:test";
import { promisify } from "node:util";

import { filesUnder } from "../../scripts/build/files.js";
import { ROOT } from "../../scripts/setup/run.js";
import { DEMO_HIKER_PHONE, DEMO_OPERATOR } from "../../server/demo/accounts.js";
import {
  makeScratchDir,
  runCommand,
  startDemo,
} from "../../server/testing/commandLine.js";

const npm = (cwd, ...args) =>
  promisify(execFile)("npm", [...args, "--loglevel=error"], { cwd });

// An installed package has no lockfile and no overrides. Ours depends on
// light-my-request only to hold Fastify to a version that supports Node 20.
const INSTALL_OPTIONS = ["--engine-strict", "--prefer-offline", "--no-audit"];

describe("the packed tarball, installed in an empty folder", () => {
  const folder = makeScratchDir();
  const installed = path.join(folder, "node_modules/mountain-rescue");
  const globalPrefix = makeScratchDir();
  let demo;

  before(async () => {
    await npm(ROOT, "pack", "--pack-destination", folder);
    const [tarball] = readdirSync(folder);
    writeFileSync(path.join(folder, "package.json"), "{}");
    const install = (...options) =>
      npm(folder, "install", ...INSTALL_OPTIONS, ...options, tarball);
    await Promise.all([
      install(),
      install("--global", "--prefix", globalPrefix),
    ]);
    const bin = path.join(folder, "node_modules/.bin/mountain-rescue");
    demo = await startDemo({ DATA_DIR: folder }, bin);
  });
  after(async () => {
    await demo?.stop();
    for (const dir of [folder, globalPrefix]) rmSync(dir, { recursive: true });
  });

  test("carries an alarm from a hiker to an operator", async () => {
    const asHiker = await demo.signIn(DEMO_HIKER_PHONE);
    const asOperator = await demo.signIn(DEMO_OPERATOR.phone);
    const { body: raised } = await asHiker("POST", "/alarms", {
      lat: 46.4877,
      lon: 11.8125,
      accuracyM: 8,
    });
    const { body: seen } = await asOperator("GET", `/alarms/${raised.id}`);
    assert.equal(seen.outsideItaly, false);
    assert.ok(seen.suggestedBodies.length > 0);
  });

  test("serves the pages and every file of the web build", async () => {
    const dist = path.join(ROOT, "dist");
    const assets = filesUnder(dist, /\.(br|gz)$/)
      .map((file) => file.slice(dist.length))
      .filter((url) => path.dirname(url) !== "/");
    assert.ok(assets.some((url) => url.endsWith(".wasm")));
    for (const url of ["/", "/demo.css", "/portal", "/app", ...assets]) {
      const { status } = await fetch(demo.url + url, { method: "HEAD" });
      assert.equal(status, 200, url);
    }
  });

  // Installed globally, npm expects core's own libraries inside the tarball too.
  test("loads when installed globally", async () => {
    const bin = path.join(globalPrefix, "bin/mountain-rescue");
    const { stderr } = await runCommand(["serve"], {}, bin);
    assert.match(stderr, /^SMS_GATEWAY_URL is not set/);
  });

  test("holds no tests", () => {
    const isTest = (file) => /\.test\.js$|\/testing\//.test(file);
    assert.deepEqual(filesUnder(installed).filter(isTest), []);
  });
});
