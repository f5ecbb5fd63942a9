import assert from "node:assert/strict";
import { mkdirSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { after, test } from "node:test";

import Fastify from "fastify";

import { readSettings } from "../settings.js";
import { makeScratchDir } from "../testing/commandLine.js";
import webPlugin from "./plugin.js";

const SCRIPT = "/_expo/static/js/web/index-0123.js";
const FONT = "/assets/@fonts/OpenSans_700Bold.0123.ttf";
const WEB_DIR = makeScratchDir();
for (const file of ["/index.html", SCRIPT, `${SCRIPT}.br`, FONT]) {
  mkdirSync(path.dirname(WEB_DIR + file), { recursive: true });
  writeFileSync(WEB_DIR + file, `content of ${file}`);
}
after(() => rmSync(WEB_DIR, { recursive: true }));

function site(env, options) {
  const settings = readSettings({ WEB_DIR, ...env }, options);
  const app = Fastify().register(webPlugin, { settings });
  app.get("/api", () => ({}));
  return (url, headers) => app.inject({ url, headers });
}
const policyOf = async (get) =>
  (await get("/portal")).headers["content-security-policy"];

test("/ leads to the portal, whose every address loads the app", async () => {
  const get = site();
  assert.equal((await get("/")).headers.location, "/portal");
  for (const url of ["/portal", "/portal/", "/portal/routes/7?x=1"]) {
    const { body, headers } = await get(url);
    assert.equal(body, "content of /index.html");
    assert.equal(headers["cache-control"], "no-cache");
  }
});

test("/app is served only when switched on", async () => {
  for (const url of ["/app", "/app/alarm"]) {
    assert.equal((await site()(url)).statusCode, 404);
    assert.equal((await site({ BROWSER_APP: "1" })(url)).statusCode, 200);
  }
});

test("assets are sent precompressed and cached for good", async () => {
  const get = site();
  const { body, headers } = await get(SCRIPT, { "accept-encoding": "br" });
  assert.equal(body, `content of ${SCRIPT}.br`);
  assert.equal(headers["content-encoding"], "br");
  assert.equal(headers.vary, "accept-encoding");
  assert.match(headers["content-type"], /javascript/);
  assert.match(headers["cache-control"], /immutable/);
  assert.equal((await get(SCRIPT)).body, `content of ${SCRIPT}`);
});

test("a missing asset is a 404 that is not cached", async () => {
  for (const url of ["/assets/gone.png", "/assets/"]) {
    const { statusCode, headers } = await site()(url);
    assert.equal(statusCode, 404);
    assert.equal(headers["cache-control"], undefined);
  }
});

test("the policy allows no eval, no framing and no other host", async () => {
  const policy = await policyOf(site());
  assert.doesNotMatch(policy, /eval|http|\*/);
  assert.match(policy, /script-src 'self';/);
  assert.match(policy, /frame-ancestors 'none'/);
});

test("WebAssembly and the tile host are allowed only when needed", async () => {
  assert.match(
    await policyOf(site({ BROWSER_APP: "1" })),
    /script-src 'self' 'wasm-unsafe-eval';/,
  );
  const MAP_TILE_URL = "https://{s}.tiles.example/{z}/{x}/{y}.png?key=1";
  const get = site({ MAP_TILE_URL, MAP_ATTRIBUTION: "© Tiles" });
  assert.match(
    await policyOf(get),
    /img-src[^;]* https:\/\/\*\.tiles\.example$/,
  );
  assert.deepEqual((await get("/config.json")).json(), {
    demo: false,
    mapTileUrl: MAP_TILE_URL,
    mapAttribution: "© Tiles",
  });
});

test("none of its hooks runs for the API", async () => {
  const { headers } = await site()("/api");
  assert.equal(headers["content-security-policy"], undefined);
});

test("the demo page frames both sides, in the browser's language", async () => {
  const get = site({}, { demo: true });
  const { body } = await get("/");
  for (const part of ["/app?walk=pretend", "/portal", "alerts nobody", FONT]) {
    assert.ok(body.includes(part), part);
  }
  const italian = await get("/", { "accept-language": "it-IT,it;q=0.9" });
  assert.match(italian.body, /non avvisa nessuno/);
  assert.match(await policyOf(get), /frame-ancestors 'self'/);
  assert.equal((await get("/demo.css")).statusCode, 200);
});
