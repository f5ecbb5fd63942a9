import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { test } from "node:test";

import { XMLParser } from "fast-xml-parser";

import {
  readReferenceFixes,
  REFERENCE_TRACKS,
  referencePath,
  skipWithoutReference,
} from "../../testing/reference.js";
import { writeGpx } from "./writeGpx.js";

const point = (change) => ({
  lat: 46.5,
  lon: 11.25,
  altitudeM: 2000,
  timestamp: Date.UTC(2027, 0, 6),
  segment: 0,
  ...change,
});
const readBack = (name, points) =>
  new XMLParser({ isArray: (tag) => ["trkseg", "trkpt"].includes(tag) }).parse(
    writeGpx({ name, points }),
    true,
  ).gpx.trk;

const pipe = (input, command, ...args) =>
  execFileSync(command, args, {
    input,
    encoding: "utf8",
    stdio: "pipe",
    maxBuffer: 2 ** 24,
  });
const validate = (gpx) =>
  pipe(
    gpx,
    "xmllint",
    "--noout",
    "--nonet",
    "--schema",
    referencePath("gpx.xsd"),
    "-",
  );

test("writes decimal points and UTC times", () => {
  assert.ok(
    writeGpx({ name: "Test", points: [point()] }).includes(
      '<trkpt lat="46.5000000" lon="11.2500000"><ele>2000.0</ele><time>2027-01-06T00:00:00.000Z</time></trkpt>',
    ),
  );
});

test("any name survives, less what XML cannot hold", () => {
  assert.equal(
    readBack('Sass & <Pordoi> "è" 🗻', []).name,
    'Sass & <Pordoi> "è" 🗻',
  );
  assert.equal(readBack("a\u0000\u0008\ud83d\uffffb", []).name, "ab");
});

test("each pause starts a segment, and a missing altitude is left out", () => {
  const { trkseg } = readBack("Test", [
    point(),
    point({ altitudeM: null }),
    point({ segment: 1 }),
  ]);
  assert.deepEqual(
    trkseg.map(({ trkpt }) => trkpt.map(({ ele }) => ele)),
    [[2000, undefined], [2000]],
  );
});

test("odd routes are valid GPX 1.1", { skip: skipWithoutReference }, () => {
  for (const points of [
    [],
    [point()],
    [point({ altitudeM: null, lat: 1e-9, lon: 180 })],
  ]) {
    validate(writeGpx({ name: "]]> & <🗻>\u0001", points }));
  }
});

for (const { name } of REFERENCE_TRACKS) {
  test(
    `${name} is valid, and GPSBabel reads it whole`,
    { skip: skipWithoutReference },
    () => {
      const points = readReferenceFixes(name);
      const gpx = writeGpx({ name, points });
      validate(gpx);

      const [header, ...rows] = pipe(
        gpx,
        "gpsbabel",
        ..."-t -i gpx -f - -o unicsv,utc=0 -F -".split(" "),
      )
        .trim()
        .split(/\r?\n/);
      assert.equal(header, "No,Latitude,Longitude,Altitude,Date,Time");
      assert.equal(rows.length, points.length);
      rows.forEach((row, i) => {
        const [, lat, lon, altitudeM, day, time] = row.split(",");
        assert.ok(Math.abs(lat - points[i].lat) < 1e-6);
        assert.ok(Math.abs(lon - points[i].lon) < 1e-6);
        assert.ok(Math.abs(altitudeM - points[i].altitudeM) < 0.1);
        assert.equal(
          Date.parse(`${day.replaceAll("/", "-")}T${time}Z`),
          points[i].timestamp,
        );
      });
    },
  );
}
