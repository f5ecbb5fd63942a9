import {
  METRES_PER_DEGREE,
  metresPerDegreeEast,
} from "@mountain-rescue/core/geo/distance";
import { splitSegments } from "@mountain-rescue/core/track/segments";

// A few steps, or the drift of a phone at rest, are not blown up to fill the box.
const MIN_SPAN_M = 200;

/**
 * A track as lines of `{x, y}`, north up, centred in a box with a margin. Points
 * that fall within a pixel of the one before are left out.
 */
export default function trackOutline(points, { width, height, margin }) {
  const lat = extent(points, "lat");
  const lon = extent(points, "lon");
  const eastM = metresPerDegreeEast(lat.middle);
  const scale = Math.min(
    (width - 2 * margin) / Math.max(lon.span * eastM, MIN_SPAN_M),
    (height - 2 * margin) / Math.max(lat.span * METRES_PER_DEGREE, MIN_SPAN_M),
  );

  return splitSegments(points).map((segment) => {
    const line = [];
    for (const point of segment) {
      const x = width / 2 + (point.lon - lon.middle) * eastM * scale;
      const y =
        height / 2 - (point.lat - lat.middle) * METRES_PER_DEGREE * scale;
      const last = line.at(-1);
      if (!last || Math.hypot(x - last.x, y - last.y) >= 1) line.push({ x, y });
    }
    return line;
  });
}

function extent(points, key) {
  const low = points.reduce(
    (min, point) => Math.min(min, point[key]),
    Infinity,
  );
  const high = points.reduce(
    (max, point) => Math.max(max, point[key]),
    -Infinity,
  );
  return { middle: (low + high) / 2, span: high - low };
}
