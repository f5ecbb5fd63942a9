/** Whether a line joins two neighbouring points: not across a pause or to another route. */
export const areJoined = (a, b) =>
  (a.segment ?? 0) === (b.segment ?? 0) &&
  (a.routeId ?? null) === (b.routeId ?? null);

/** Splits points, in order, into the runs that are drawn as one line each. */
export function splitSegments(points) {
  const segments = [];
  points.forEach((point, i) => {
    if (i > 0 && areJoined(points[i - 1], point)) segments.at(-1).push(point);
    else segments.push([point]);
  });
  return segments;
}
