import { readFileSync } from "node:fs";
import { join } from "node:path";

import { XMLParser } from "fast-xml-parser";

const folder = process.env.REFERENCE_DATA;

/** For node:test's `skip` option: the outside data is not part of the repository. */
export const skipWithoutReference = !folder && "REFERENCE_DATA is not set";

export const referencePath = (...parts) => join(folder, ...parts);

/** The real recordings, with their figures after sampling, read as one segment. */
export const REFERENCE_TRACKS = [
  ["ebike-italy-orobie-carona-climb", 497, 10_911, 1364],
  ["ebike-italy-artavaggio-winter-climb", 911, 23_088, 1328],
  ["mtb-italy-baciamorti-descent-long-stop", 421, 11_138, 72],
  ["hike-germany-wetterstein-handheld", 2572, 17_931, 1340],
  ["hike-germany-tegernsee-phone-1hz", 1245, 8092, 538],
].map(([name, pointCount, distanceM, ascentM]) => ({
  name,
  pointCount,
  distanceM,
  ascentM,
}));

/** Every fix of a recording, before sampling. They have no accuracy. */
export function readReferenceFixes(name) {
  const { gpx } = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: "",
    isArray: (tag) => ["trk", "trkseg", "trkpt"].includes(tag),
  }).parse(readFileSync(referencePath("tracks", `${name}.gpx`)));

  return gpx.trk
    .flatMap((track) => track.trkseg)
    .flatMap((segment) => segment.trkpt)
    .map(({ lat, lon, ele, time }) => ({
      lat: Number(lat),
      lon: Number(lon),
      accuracyM: null,
      altitudeM: ele ?? null,
      timestamp: Date.parse(time),
    }));
}

/** Places classified against ISTAT's boundaries. `province` is empty abroad. */
export const readBorderPoints = () =>
  readFileSync(referencePath("border-points.csv"), "utf8")
    .trim()
    .split(/\r?\n/)
    .slice(1)
    .map((line) => {
      const [lat, lon, inItaly, , province, toBorderM, ...label] =
        line.split(",");
      return {
        lat: Number(lat),
        lon: Number(lon),
        inItaly: inItaly === "true",
        province,
        toBorderM: Number(toBorderM),
        label: label.join(","),
      };
    });
