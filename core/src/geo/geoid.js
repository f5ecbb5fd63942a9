/**
 * How far sea level lies above the WGS 84 ellipsoid, interpolated in
 * data/geoid.json. Beyond the grid, the nearest edge stands in.
 */
export function geoidHeightM(geoid, { lat, lon }) {
  const { south, west, stepDeg, decimetres } = geoid;
  const [row, northward] = locate((lat - south) / stepDeg, decimetres.length);
  const [column, eastward] = locate(
    (lon - west) / stepDeg,
    decimetres[0].length,
  );
  const along = (values) => mix(values[column], values[column + 1], eastward);
  return (
    mix(along(decimetres[row]), along(decimetres[row + 1]), northward) / 10
  );
}

function locate(steps, nodeCount) {
  const clamped = Math.min(Math.max(steps, 0), nodeCount - 1);
  const cell = Math.min(Math.floor(clamped), nodeCount - 2);
  return [cell, clamped - cell];
}

const mix = (from, to, share) => from + (to - from) * share;
