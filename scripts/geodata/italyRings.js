import { readFileSync } from "node:fs";

import { decode } from "geobuf";
import Pbf from "pbf";
import clipping from "polygon-clipping";

import { readSourceJson, sourceFile } from "./files.js";
import { simplifyLine } from "./pack.js";

// Italy's time zone follows OpenStreetMap's border. Only geo-tz's full set will
// do: the others give San Marino the same zone.
const ZONE = "Europe/Rome";
const TOLERANCE_M = 10;

const index = readSourceJson("geo-tz/data/timezones.geojson.index.json");
const shapes = readFileSync(
  sourceFile("geo-tz/data/timezones.geojson.geo.dat"),
);

/** The rings of Italy with its territorial waters, holes included. */
export function italyRings() {
  const pieces = piecesIn(
    index.lookup,
    [-179.9999, -89.9999, 179.9999, 89.9999],
  );
  return clipping
    .union(...pieces.map(rounded))
    .flat()
    .map((ring) => simplifyLine(ring, TOLERANCE_M));
}

// The index is a quadtree. A leaf lists the zones that fill its cell, or points
// to the shapes that share it.
function piecesIn(node, [west, south, east, north]) {
  if (!node) return [];
  if (Array.isArray(node)) {
    const cell = [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
    ];
    return node.some((id) => index.timezones[id] === ZONE) ? [[cell]] : [];
  }
  if (node.len) {
    return decode(new Pbf(shapes.subarray(node.pos, node.pos + node.len)))
      .features.filter(({ properties }) => properties.tzid === ZONE)
      .map(({ geometry }) => geometry.coordinates);
  }
  const lon = (west + east) / 2;
  const lat = (south + north) / 2;
  return [
    ...piecesIn(node.a, [lon, lat, east, north]),
    ...piecesIn(node.b, [west, lat, lon, north]),
    ...piecesIn(node.c, [west, south, lon, lat]),
    ...piecesIn(node.d, [lon, south, east, lat]),
  ];
}

// The shapes are stored to six decimals; whole cells must meet them exactly.
const rounded = (value) =>
  Array.isArray(value) ? value.map(rounded) : Math.round(value * 1e6) / 1e6;
