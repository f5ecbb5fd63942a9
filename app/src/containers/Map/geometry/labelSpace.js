// SVG cannot measure text before drawing it; this is Open Sans's usual width.
export const textWidth = (text, fontSize) => text.length * fontSize * 0.56;

const overlap = (a, b) =>
  a.x < b.x + b.width &&
  b.x < a.x + a.width &&
  a.y < b.y + b.height &&
  b.y < a.y + a.height;

/** Hands out the room on a map, so that no label covers another or is cut off. */
export function createLabelSpace(view, covered, trackSpots) {
  const taken = [...covered];
  const isFree = (rect) =>
    view.shows(rect) &&
    view.shows({ x: rect.x + rect.width, y: rect.y + rect.height }) &&
    !taken.some((other) => overlap(rect, other));
  const isOffTrack = (rect) => !trackSpots.some((spot) => overlap(rect, spot));

  return {
    isFree,
    isOffTrack,
    reserve: (rect) => taken.push(rect),

    /** Takes the first free rectangle, if any: one clear of the track if it can. */
    take(rects) {
      const free = rects.filter(isFree);
      const rect = free.find(isOffTrack) ?? free[0];
      if (rect) taken.push(rect);
      return rect;
    },
  };
}

const CORNER_OVERLAP = 8;

/** Where a label could go, best first: right, left, below, above, the lower corners. */
export const spotsAround = ({ x, y }, { width, height }, gap) =>
  [
    { x: x + gap, y: y - height / 2, align: "start" },
    { x: x - gap - width, y: y - height / 2, align: "end" },
    { x: x - width / 2, y: y + gap, align: "middle" },
    { x: x - width / 2, y: y - gap - height, align: "middle" },
    { x: x + gap, y: y - CORNER_OVERLAP, align: "start" },
    { x: x - gap - width, y: y - CORNER_OVERLAP, align: "end" },
  ].map((spot) => ({ ...spot, width, height }));

export const squareAround = ({ x, y }, reach) => ({
  x: x - reach,
  y: y - reach,
  width: 2 * reach,
  height: 2 * reach,
});
