import { metresPerDegreeEast } from "@mountain-rescue/core/geo/distance";

const RADIANS = Math.PI / 180;
const LAT_LIMIT = 85;

/** The width of the world, in pixels, as web maps count zoom. */
export const worldSize = (zoom) => 256 * 2 ** zoom;

/** Web Mercator: both x and y run from 0 to 1, from the north-west. */
export function toWorld({ lat, lon }) {
  const limited = Math.min(Math.max(lat, -LAT_LIMIT), LAT_LIMIT);
  return {
    x: lon / 360 + 0.5,
    y: 0.5 - Math.atanh(Math.sin(limited * RADIANS)) / (2 * Math.PI),
  };
}

export const fromWorld = ({ x, y }) => ({
  lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS,
  lon: (x - 0.5) * 360,
});

/**
 * What a map shows, and the way between positions and its pixels. `margin` is
 * how far the drawing reaches beyond each edge, ready to be dragged in.
 */
export function createView({ lat, lon, zoom, width, height, margin }) {
  const size = worldSize(zoom);
  const centre = toWorld({ lat, lon });
  const left = centre.x * size - width / 2;
  const top = centre.y * size - height / 2;

  const toPosition = ({ x, y }) =>
    fromWorld({ x: (left + x) / size, y: (top + y) / size });
  const boxWith = (extra) => {
    const southWest = toPosition({ x: -extra, y: height + extra });
    const northEast = toPosition({ x: width + extra, y: -extra });
    return [southWest.lon, southWest.lat, northEast.lon, northEast.lat];
  };

  return {
    lat,
    lon,
    zoom,
    width,
    height,
    margin,
    box: boxWith(0),
    drawnBox: boxWith(margin),
    metresPerPixel: (metresPerDegreeEast(lat) * 360) / size,
    toPosition,
    toScreen(position) {
      const { x, y } = toWorld(position);
      return { x: x * size - left, y: y * size - top };
    },
    shows: ({ x, y }) => x >= 0 && x <= width && y >= 0 && y <= height,
  };
}
