import { readGridReference } from "./mgrs.js";
import { isUsablePosition } from "./position.js";
import { readAngles } from "./readAngles.js";
import { readMapLink } from "./readMapLink.js";

const TYPED_MAX_LENGTH = 80;
const DECIMAL_PAIRS = /-?\b\d{1,2}\.\d{4,}, ?-?\d{1,3}\.\d{4,}/g;

/**
 * Reads a position as an operator types or pastes it: `{position}`, or
 * `{problem}` naming the doubt. It never picks one of two readings.
 */
export function parseCoordinates(text) {
  if (!text.trim()) return { problem: "required" };
  const link = readMapLink(text);
  const readings = link?.position ? [link] : readingsOf(text);
  const checked = readings.map(check);

  const positions = checked.flatMap(({ position }) => position ?? []);
  if (positions.length === 0) {
    return checked[0] ?? link ?? { problem: "unreadable" };
  }
  const [position] = positions;
  const agree = positions.every(
    ({ lat, lon }) => lat === position.lat && lon === position.lon,
  );
  return agree ? { position } : { problem: "ambiguous" };
}

function readingsOf(text) {
  const typed = text.trim().length <= TYPED_MAX_LENGTH ? readTyped(text) : [];
  // A whole pasted message, such as the one that the app shares.
  return typed.length > 0
    ? typed
    : (text.match(DECIMAL_PAIRS) ?? []).flatMap(readAngles);
}

function readTyped(text) {
  const tidied = tidy(text);
  const grid = readGridReference(tidied);
  return grid ? [grid] : readAngles(withoutLabels(tidied));
}

const tidy = (text) =>
  text
    .replace(/[º˚]/g, "°")
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .replace(/[−–]/g, "-")
    .replace(/(\d+)\.(\d\d?)\.(\d+)/g, "$1 $2 $3")
    .toUpperCase()
    .replace(
      /\b(NORTH|NORD|SOUTH|SUD|EAST|EST|WEST|OVEST)\b/g,
      (word) => word[0],
    )
    .replace(/[\s()[\]]+/g, " ")
    .replace(/^ |[ .,;]+$/g, "");

const withoutLabels = (text) =>
  text
    .replace(/^((?:LON|LNG).*?)[ ,;]*(LAT.*)$/, "$2;$1")
    .replace(/[ ,;]*(?:LAT|LON|LNG)[A-Z]*[ .:=]*/g, ";")
    .replace(/^;/, "");

function check(reading) {
  const { position } = reading;
  if (!position) return reading;
  if (!isUsablePosition(position)) return { problem: "out_of_range" };
  return wouldBeItalySwapped(position) ? { problem: "swapped" } : reading;
}

const wouldBeItalySwapped = ({ lat, lon }) =>
  lat >= 6 && lat <= 19 && lon >= 35 && lon <= 48;
