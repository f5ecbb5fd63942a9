import assert from "node:assert/strict";
import { rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { after, test } from "node:test";

import { SETTINGS_HELP } from "./cli/settingsHelp.js";
import { readSettings } from "./settings.js";
import { makeScratchDir } from "./testing/commandLine.js";

const dir = makeScratchDir();
after(() => rmSync(dir, { recursive: true }));

const BODIES = [
  { id: "fassa", name: "Località Fassa", provinces: ["TN"], phone: "118" },
];
function bodiesFrom(content) {
  const file = path.join(dir, "bodies.json");
  writeFileSync(file, content);
  return readSettings({ RESCUE_BODIES_FILE: file }).rescueBodies;
}

test("with nothing set, it listens on loopback and asks nothing of others", () => {
  const settings = readSettings({ PORT: "", MAP_TILE_URL: " " });
  assert.equal(settings.host, "127.0.0.1");
  assert.equal(settings.port, 3000);
  assert.equal(settings.mapTileUrl, null);
  assert.equal(settings.browserApp, false);
  assert.equal(settings.trustProxy, false);
  assert.ok(settings.rescueBodies.every((body) => !body.phone));
});

test("the demo serves the phone app and never uses a gateway", () => {
  const env = { SMS_GATEWAY_URL: "http://127.0.0.1/?to={to}&text={text}" };
  const settings = readSettings(env, { demo: true });
  assert.equal(settings.smsGatewayUrl, null);
  assert.equal(settings.browserApp, true);
});

test("on-call numbers are read in any spelling, once each", () => {
  const ON_CALL_PHONES = "333 000 0001, 0039 333-000-0002;+393330000001,";
  assert.deepEqual(readSettings({ ON_CALL_PHONES }).onCallPhones, [
    "+393330000001",
    "+393330000002",
  ]);
});

test("TRUST_PROXY never trusts a public address unless it is listed", () => {
  const trusted = (TRUST_PROXY) => readSettings({ TRUST_PROXY }).trustProxy;
  assert.deepEqual(trusted("true"), ["loopback", "linklocal", "uniquelocal"]);
  assert.deepEqual(trusted("::1, 10.0.0.0/8"), ["::1", "10.0.0.0/8"]);
  assert.equal(trusted("0"), false);
});

const BAD = {
  HOST: "http://localhost",
  PORT: "70000",
  DATABASE_URL: "mysql://me:hunter2@localhost/db",
  DATA_DIR: "~/rescue",
  SMS_GATEWAY_URL: "http://127.0.0.1/send?password=hunter2&to={to}",
  SMS_LIMIT_PER_ADDRESS: "1.000",
  SMS_LIMIT_TOTAL: "0",
  ON_CALL_PHONES: "333 000 0001, duty officer",
  ESCALATE_AFTER_S: "1m",
  RESCUE_BODIES_FILE: "/no/such/file.json",
  MAP_TILE_URL: "tiles/{z}/{x}/{y}.png",
  BROWSER_APP: "maybe",
  JWT_SECRET: "hunter2",
  TRUST_PROXY: "10.0.0.0/33",
};

test("every bad value is named at once, and no secret is repeated", () => {
  assert.throws(
    () => readSettings(BAD),
    ({ message }) => {
      const named = message.split("\n").map((line) => line.split(":")[0]);
      assert.deepEqual(named, Object.keys(BAD));
      assert.doesNotMatch(message, /hunter2/);
      return true;
    },
  );
});

test("DATABASE_URL may name a socket, and a password that breaks it is explained", () => {
  const read = (DATABASE_URL) => readSettings({ DATABASE_URL }).databaseUrl;
  const socket = "postgresql://rescue@/rescue?host=/var/run/postgresql";
  assert.equal(read(socket), socket);
  assert.throws(() => read("postgresql://me:a#b@localhost/db"), /URL-encoded/);
});

test("--help lists every setting that is read", () => {
  const names = [];
  readSettings(new Proxy({}, { get: (_, name) => void names.push(name) }));
  assert.deepEqual(
    names.filter((name) => !SETTINGS_HELP.includes(name)),
    [],
  );
});

test("a rescue-bodies file is read as Notepad saves it", () => {
  const text = JSON.stringify(BODIES, null, 2).replaceAll("\n", "\r\n");
  assert.deepEqual(bodiesFrom(`\uFEFF${text}\r\n`), BODIES);
});

test("a rescue-bodies file that cannot be used is refused with the cause", () => {
  const text = JSON.stringify(BODIES, null, 2);
  for (const [content, cause] of [
    [Buffer.from(text, "latin1"), /bodies\.json: .*utf-8/],
    [text.replace('"118"', '"118",'), /not valid JSON.*line 9/],
    [text.replace("TN", "Trento"), /rescue body 1: "Trento"/],
    ["", /not valid JSON/],
  ]) {
    assert.throws(() => bodiesFrom(content), cause);
  }
});
