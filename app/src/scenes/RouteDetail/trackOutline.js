import {
  METRES_PER_DEGREE,
  metresPerDegreeEast,
} from "@mountain-rescue/core/geo/distance";
import { splitSegments } from "@mountain-rescue/core/track/segments";

import { boxOf } from "~/containers/Map/geometry/boxes";

// A few steps, or the drift of a phone at rest, are not blown up to fill the box.
const MIN_SPAN_M = 200;

/**
 * A track as lines of `{x, y}`, north up, centred in a box with a margin. Points
 * that fall within a pixel of the one before are left out.
 */
export default function trackOutline(points, { width, height, margin }) {
  const [west, south, east, north] = boxOf(points);
  const middle = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const eastM = metresPerDegreeEast(middle.lat);
  const scale = Math.min(
    (width - 2 * margin) / Math.max((east - west) * eastM, MIN_SPAN_M),
    (height - 2 * margin) /
      Math.max((north - south) * METRES_PER_DEGREE, MIN_SPAN_M),
  );

  return splitSegments(points).map((segment) => {
    const line = [];
    for (const point of segment) {
      const x = width / 2 + (point.lon - middle.lon) * eastM * scale;
      const y =
        height / 2 - (point.lat - middle.lat) * METRES_PER_DEGREE * scale;
      const last = line.at(-1);
      if (!last || Math.hypot(x - last.x, y - last.y) >= 1) line.push({ x, y });
    }
    return line;
  });
}
