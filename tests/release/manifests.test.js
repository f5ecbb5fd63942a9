import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { cp, mkdtemp, readFile, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, test } from "node:test";
import { promisify } from "node:util";

import { XMLParser } from "fast-xml-parser";

import { ROOT } from "../../scripts/setup/run.js";

const MAPS_KEY = "test-maps-key";
const IOS = "ios/MountainRescue";

let folder;
let manifest;
let infoPlist;

const read = (file) => readFile(path.join(folder, "app", file), "utf8");

const expo = (args, env) =>
  promisify(execFile)(path.join(ROOT, "node_modules/.bin/expo"), args, {
    cwd: path.join(folder, "app"),
    env: {
      ...process.env,
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      GOOGLE_MAPS_API_KEY: "",
      ...env,
    },
  });

/** The XML that follows a key of Info.plist, up to the next key. */
const plistValue = (key) =>
  infoPlist.match(new RegExp(`<key>${key}</key>(.*?)<key>`, "s"))[1];
const plistStrings = (key) => plistValue(key).match(/(?<=<string>)[^<]*/g);

// Prebuild writes into its project, so it gets a copy of what it reads.
before(async () => {
  folder = await mkdtemp(path.join(tmpdir(), "mountain-rescue-prebuild-"));
  const copies = ["package.json", "app/package.json", "app/app.config.js"];
  for (const file of copies) {
    await cp(path.join(ROOT, file), path.join(folder, file));
  }
  const links = ["node_modules", "app/node_modules", "app/plugins", "app/src"];
  for (const file of links) {
    await symlink(path.join(ROOT, file), path.join(folder, file));
  }
  const template = path.join(ROOT, "node_modules/expo/template.tgz");
  await expo(["prebuild", "--no-install", "--template", template], {
    GOOGLE_MAPS_API_KEY: MAPS_KEY,
  });
  ({ manifest } = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: "",
    removeNSPrefix: true,
  }).parse(await read("android/app/src/main/AndroidManifest.xml")));
  infoPlist = await read(`${IOS}/Info.plist`);
});

after(() => rm(folder, { recursive: true, force: true }));

test("Android asks for what tracking needs and nothing more", () => {
  const asked = manifest["uses-permission"]
    .filter(({ node }) => node !== "remove")
    .map(({ name }) => name.replace("android.permission.", ""));

  assert.deepEqual(asked.sort(), [
    "ACCESS_BACKGROUND_LOCATION",
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_LOCATION",
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "RECEIVE_BOOT_COMPLETED",
    "VIBRATE",
  ]);
});

test("Android has the maps key, no backups and no plain http", () => {
  const { application } = manifest;
  const mapsKey = application["meta-data"].find(
    ({ name }) => name === "com.google.android.geo.API_KEY",
  );

  assert.equal(mapsKey.value, MAPS_KEY);
  assert.equal(application.allowBackup, "false");
  assert.equal(application.usesCleartextTraffic, undefined);
});

test("iOS runs in the background for location alone, with no push and no plain http", async () => {
  assert.deepEqual(plistStrings("UIBackgroundModes"), ["location"]);
  assert.match(plistValue("NSAllowsArbitraryLoads"), /<false\/>/);
  assert.doesNotMatch(
    await read(`${IOS}/MountainRescue.entitlements`),
    /<key>/,
  );
});

test("iOS explains location in English and Italian, and asks for nothing else", async () => {
  const locationKeys = [
    "NSLocationAlwaysAndWhenInUseUsageDescription",
    "NSLocationWhenInUseUsageDescription",
  ];
  assert.deepEqual(infoPlist.match(/NS\w+UsageDescription/g), [
    // The development client's. Its own build step strips it from a release.
    "NSLocalNetworkUsageDescription",
    ...locationKeys,
  ]);

  const italian = await read(`${IOS}/Supporting/it.lproj/InfoPlist.strings`);
  for (const key of locationKeys) {
    assert.match(plistStrings(key)[0], /Your position/);
    assert.match(italian, new RegExp(`${key} = ".*La posizione`));
  }
});

test("the app is told whether it may mount Google's map", async () => {
  const hasKey = async (key) => {
    const { stdout } = await expo(["config", "--json"], {
      GOOGLE_MAPS_API_KEY: key,
    });
    return JSON.parse(stdout).extra.hasGoogleMapsKey;
  };

  assert.equal(await hasKey(""), false);
  assert.equal(await hasKey(MAPS_KEY), true);
});

for (const address of ["", "http://rescue.example"]) {
  test(`a release build stops at the server address "${address}"`, async () => {
    const bundle =
      "--platform android --dev false --entry-file index.js --bundle-output bundle.js";

    await assert.rejects(
      expo(["export:embed", ...bundle.split(" ")], {
        EXPO_PUBLIC_API_URL: address,
      }),
      { stderr: /A release build needs EXPO_PUBLIC_API_URL/ },
    );
  });
}
