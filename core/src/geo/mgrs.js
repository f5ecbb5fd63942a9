import * as mgrsModule from "mgrs";

// Node sees only the package's default export, and Metro only its names.
const { default: mgrs = mgrsModule } = { ...mgrsModule };

const MGRS =
  /^((?:0?[1-9]|[1-5]\d|60)[C-HJ-NP-X])([A-HJ-NP-Z][A-HJ-NP-V])(\d*)$/;
const UTM =
  /^(?:UTM )?(\d{1,2}) ?([C-HJ-NP-X]) (?:E ?)?0?([1-8]\d{5})(?: ?M?E)?,? (?:N ?)?(\d{7})(?: ?M?N)?$/;
const COLUMN_LETTERS = "ABCDEFGHJKLMNPQRSTUVWXYZ";
const ROW_LETTERS = "ABCDEFGHJKLMNPQRSTUV";
const BAND_LETTERS = "CDEFGHJKLMNPQRSTUVWX";
const SQUARE_M = 100_000;

/** "32T QS 12672 50732", to the metre; null near the poles, where the grid ends. */
export function formatMgrs({ lat, lon }) {
  if (lat < -80 || lat > 84) return null;
  return mgrs
    .forward([lon, lat], 5)
    .replace(/^(\d+[A-Z])([A-Z]{2})(\d{5})(\d{5})$/, "$1 $2 $3 $4");
}

/**
 * Reads an MGRS or UTM reference, in capitals, as `{position}` or `{problem}`.
 * Returns null for text of any other shape.
 */
export function readGridReference(text) {
  const reference = (utmAsMgrs(text) ?? text).replace(/^MGRS:?| /g, "");
  const [, gridZone, , digits] = MGRS.exec(reference) ?? [];
  if (!gridZone) return null;
  if (digits.length < 6) return { problem: "too_coarse" };

  const [, east, north] = /[A-Z]{2} ?(\d+) (\d+)$/.exec(text) ?? [];
  const hasEqualHalves =
    digits.length % 2 === 0 && east?.length === north?.length;
  if (!hasEqualHalves) return { problem: "bad_grid" };

  const [lon, lat] = mgrs.toPoint(reference);
  return liesIn(gridZone, { lat, lon })
    ? { position: { lat, lon } }
    : { problem: "bad_grid" };
}

// The library accepts any letters, also those of a square that lies elsewhere.
// The margins allow for sheets that carry a zone's grid beyond its edge.
function liesIn(gridZone, { lat, lon }) {
  const middleLon = parseInt(gridZone, 10) * 6 - 183;
  const middleLat = BAND_LETTERS.indexOf(gridZone.at(-1)) * 8 - 76;
  return Math.abs(lat - middleLat) < 4.5 && Math.abs(lon - middleLon) < 6.5;
}

function utmAsMgrs(text) {
  const [, zone, letter, easting, northing] = UTM.exec(text) ?? [];
  if (!zone) return null;
  // After a zone, N usually means the northern hemisphere and not band N.
  const band =
    letter === "N" ? BAND_LETTERS[10 + Math.floor(northing / 887_000)] : letter;
  const column = ((zone - 1) % 3) * 8 + Math.floor(easting / SQUARE_M) - 1;
  const row = (Math.floor(northing / SQUARE_M) + (zone % 2 ? 0 : 5)) % 20;
  const square = COLUMN_LETTERS[column] + ROW_LETTERS[row];
  return zone + band + square + easting.slice(-5) + northing.slice(-5);
}
