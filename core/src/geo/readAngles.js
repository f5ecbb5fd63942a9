const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const ANGLE = new RegExp(
  `^([NSEWO])? ?([+-])? ?${NUMBER}` +
    `(?: ?°|(?: ?[°:] ?| )${NUMBER}(?: ?'|(?: ?[':] ?| )${NUMBER}(?: ?")?)?)?` +
    ` ?([NSEWO])?$`,
);
// Every place where the first angle could end: anywhere but inside a number.
const CUTS = / ?[,;/] ?| |(?=[NSEWO+-])|(?<=[NSEWO°'"])(?=\d)/g;

/**
 * Every way to read tidied text as two angles, each `{position}` or `{problem}`.
 * A comma may part the angles or start the decimals, and spaces may part
 * anything, so the text is cut at each possible place.
 */
export function readAngles(text) {
  const pairs = [...text.matchAll(CUTS)]
    .map(({ 0: cut, index }) => [
      readAngle(text.slice(0, index)),
      readAngle(text.slice(index + cut.length)),
    ])
    .filter(([first, second]) => first && second);
  const alike = pairs.filter(([a, b]) => a.parts.length === b.parts.length);
  return (alike.length > 0 ? alike : pairs.filter(areLettered)).map(toReading);
}

const areLettered = (angles) => angles.every((angle) => angle.letter);

function readAngle(text) {
  const [match, before, sign, degrees, minutes, seconds, after] =
    ANGLE.exec(text) ?? [];
  if (!match || (before && after)) return null;
  const parts = [degrees, minutes, seconds].filter(Boolean);
  if (parts.slice(0, -1).some((part) => /\D/.test(part))) return null;
  return { letter: before ?? after, sign, parts };
}

function toReading(angles) {
  const [first, second] = angles;
  const [lat, lon] =
    isEastWest(first) || isNorthSouth(second) ? [second, first] : angles;
  if (isEastWest(lat) || isNorthSouth(lon) || angles.some(hasTwoSigns)) {
    return { problem: "hemispheres" };
  }
  if (angles.some(({ parts }) => parts.slice(1).some(isSixtyOrMore))) {
    return { problem: "over_sixty" };
  }
  if (angles.every(({ parts }) => /^\d+$/.test(parts.join(" ")))) {
    return { problem: "too_coarse" };
  }
  return { position: { lat: degreesOf(lat), lon: degreesOf(lon) } };
}

const isNorthSouth = ({ letter }) => letter === "N" || letter === "S";
// O is the Italian "ovest", west.
const isEastWest = ({ letter }) => ["E", "W", "O"].includes(letter);
const hasTwoSigns = ({ letter, sign }) => letter && sign === "-";
const valueOf = (part) => Number(part.replace(",", "."));
const isSixtyOrMore = (part) => valueOf(part) >= 60;

function degreesOf({ letter, sign, parts }) {
  const size = parts.reduce((sum, part, i) => sum + valueOf(part) / 60 ** i, 0);
  return sign === "-" || ["S", "W", "O"].includes(letter) ? -size : size;
}
