import { readFileSync } from "node:fs";

import { XMLParser, XMLValidator } from "fast-xml-parser";

import { causeOf, SetupError } from "../SetupError.js";

const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const ISO_TIME = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d/;
const LISTS = ["trk", "trkseg", "trkpt", "rte", "rtept"];

const parser = new XMLParser({
  ignoreAttributes: false,
  removeNSPrefix: true,
  parseTagValue: false,
  processEntities: false,
  isArray: (name) => LISTS.includes(name),
});

/**
 * The points of a GPX file's tracks, or else of its planned routes, as
 * `{lat, lon, altitudeM, timestamp}`, with null for what a point lacks.
 */
export function readGpx(file) {
  try {
    return pointsOf(new TextDecoder().decode(readFileSync(file)).trim());
  } catch (error) {
    throw new SetupError(`${file}: ${causeOf(error)}`);
  }
}

function pointsOf(text) {
  const { err } = XMLValidator.validate(text);
  if (err) throw new Error(`not XML in UTF-8 (line ${err.line}: ${err.msg})`);
  const { gpx } = parser.parse(text);
  if (gpx == null) throw new Error("not a GPX file: it has no <gpx> element");

  const recorded = childrenOf([gpx], "trk", "trkseg", "trkpt");
  const elements = recorded.length
    ? recorded
    : childrenOf([gpx], "rte", "rtept");
  if (elements.length === 0) throw new Error("it holds no track or route");
  const points = elements
    .map((element, index) => pointOf(element, `point ${index + 1}`))
    // Receivers write 0,0 until they have a fix.
    .filter(({ lat, lon }) => lat !== 0 || lon !== 0);
  if (points.length === 0) throw new Error("every point is at 0,0");
  return points;
}

const childrenOf = (roots, ...names) =>
  names.reduce(
    (parents, name) => parents.flatMap((parent) => parent[name] ?? []),
    roots,
  );

function pointOf({ "@_lat": lat, "@_lon": lon, ele, time }, where) {
  return {
    lat: numberOf(lat, 90, `${where}: lat`),
    lon: numberOf(lon, 180, `${where}: lon`),
    altitudeM: ele ? numberOf(ele, 100_000, `${where}: ele`) : null,
    timestamp: time ? timeOf(time, `${where}: time`) : null,
  };
}

function numberOf(text, limit, where) {
  if (!text) throw new Error(`${where} is missing`);
  if (DECIMAL.test(text) && Math.abs(text) <= limit) return Number(text);
  throw new Error(
    `${where} "${text}" is not a number from -${limit} to ${limit}, with a decimal point`,
  );
}

function timeOf(text, where) {
  const timestamp = ISO_TIME.test(text) ? Date.parse(text) : NaN;
  if (!Number.isNaN(timestamp)) return timestamp;
  throw new Error(`${where} "${text}" is not like 2026-08-15T09:30:00Z`);
}
