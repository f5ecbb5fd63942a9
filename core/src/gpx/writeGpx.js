import { isUsablePosition } from "../geo/position.js";
import { areJoined } from "../track/segments.js";

const ENTITIES = { "&": "&amp;", "<": "&lt;", ">": "&gt;" };
const NOT_IN_XML = /[^\t\n\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/**
 * GPX 1.1 in pieces: `start`, then `add(points)` for each run of a route's points in
 * order, then `end()`. One track, with a segment for each pause.
 */
export function createGpxWriter(name) {
  let last = null;

  function nextPoint(point) {
    const opening =
      last && areJoined(last, point) ? "" : `${closing()}    <trkseg>\n`;
    last = point;
    return `${opening}${trackPoint(point)}\n`;
  }
  const closing = () => (last ? "    </trkseg>\n" : "");

  return {
    start: [
      '<?xml version="1.0" encoding="UTF-8"?>',
      '<gpx version="1.1" creator="Mountain Rescue" xmlns="http://www.topografix.com/GPX/1/1">',
      `  <metadata><name>${asText(name)}</name></metadata>`,
      "  <trk>",
      `    <name>${asText(name)}</name>\n`,
    ].join("\n"),
    add: (points) => points.filter(isUsablePosition).map(nextPoint).join(""),
    end: () => `${closing()}  </trk>\n</gpx>\n`,
  };
}

export function writeGpx({ name, points }) {
  const { start, add, end } = createGpxWriter(name);
  return start + add(points) + end();
}

const asText = (text) =>
  text.replace(NOT_IN_XML, "").replace(/[&<>]/g, (sign) => ENTITIES[sign]);

function trackPoint({ lat, lon, altitudeM, timestamp }) {
  // The schema allows -180 but not 180.
  const east = lon.toFixed(7).replace(/^180/, "-180");
  const ele = altitudeM == null ? "" : `<ele>${altitudeM.toFixed(1)}</ele>`;
  const time = `<time>${new Date(timestamp).toISOString()}</time>`;
  return `      <trkpt lat="${lat.toFixed(7)}" lon="${east}">${ele}${time}</trkpt>`;
}
