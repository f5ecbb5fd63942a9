// A box is [west, south, east, north], in degrees.

export const pointBox = ({ lat, lon }) => [lon, lat, lon, lat];

export const joinBoxes = (boxes) =>
  boxes.reduce((a, b) => [
    Math.min(a[0], b[0]),
    Math.min(a[1], b[1]),
    Math.max(a[2], b[2]),
    Math.max(a[3], b[3]),
  ]);
