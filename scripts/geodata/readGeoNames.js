const COLUMN_COUNT = 19;
const NO_HEIGHT = -9999;
// Districts, and places that are gone, help nobody to find a person.
const SETTLEMENT = /^PPL(A\d?|C|F|G|L|S)?$/;
// Peaks, hills, volcanoes, passes, huts, caves, lakes, glaciers and waterfalls.
const LANDMARK =
  /^(PK|PKS|MT|HLL|VLC|PASS|SDL|HUT|HUTS|RHSE|CAVE|LK|GLCR|FLLS)$/;
const ITALIAN_NAMES = new Map([
  ["Florence", "Firenze"],
  ["Genoa", "Genova"],
  ["Milan", "Milano"],
  ["Naples", "Napoli"],
  ["Rome", "Roma"],
  ["Turin", "Torino"],
  ["Venice", "Venezia"],
]);

/** The Italian places of a GeoNames table: by population, then by height. */
export function readGeoNames(text) {
  const places = text
    .split(/\r?\n/)
    .flatMap((line, i) => (line ? readRow(line, i + 1) : []))
    .filter(({ country }) => country === "IT")
    .filter(({ kind }) => SETTLEMENT.test(kind) || LANDMARK.test(kind))
    .sort((a, b) => b.population - a.population || b.heightM - a.heightM);
  if (places.length === 0) throw new Error("the table has no Italian places");
  return places;
}

function readRow(line, lineNumber) {
  const row = line.split("\t");
  const [lat, lon] = [row[4], row[5]].map(parseFloat);
  if (row.length !== COLUMN_COUNT || Number.isNaN(lat + lon)) {
    throw new Error(`line ${lineNumber} is not a row of a GeoNames table`);
  }
  // The stated height, or else that of GeoNames' terrain model.
  const heightM = Number(row[15] || row[16] || NO_HEIGHT);
  return {
    name: ITALIAN_NAMES.get(row[1]) ?? row[1],
    lat: Number(lat.toFixed(4)),
    lon: Number(lon.toFixed(4)),
    kind: row[7],
    country: row[8],
    province: row[11],
    population: Number(row[14]),
    heightM: heightM === NO_HEIGHT ? null : heightM,
  };
}
