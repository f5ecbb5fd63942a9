import { drawnPoints, isMeasurable } from "@mountain-rescue/core/track/figures";
import { splitSegments } from "@mountain-rescue/core/track/segments";

import { boxOf } from "./boxes";

const POINTS_PER_PIECE = 250;
const piecesByFirstPoint = new WeakMap();

/**
 * Cuts a track into pieces, `{key, box, lines}`. A piece whose points have not
 * changed is the same object as before, so a new point redraws only the last.
 */
export default function trackPieces(track) {
  const pieces = [];
  for (let start = 0, end; start < track.length - 1; start = end) {
    end = Math.min(start + POINTS_PER_PIECE, track.length - 1);
    // Neighbours share a point, so it has to be one that is drawn.
    while (end < track.length - 1 && !isMeasurable(track[end])) end++;

    const known = piecesByFirstPoint.get(track[start]);
    const isSame =
      known?.key === start && known.end === end && known.last === track[end];
    const piece = isSame ? known : cutPiece(track, start, end);
    piecesByFirstPoint.set(track[start], piece);
    if (piece.box) pieces.push(piece);
  }
  return pieces;
}

function cutPiece(track, start, end) {
  const drawn = drawnPoints(track.slice(start, end + 1));
  return {
    key: start,
    end,
    last: track[end],
    box: drawn.length > 0 ? boxOf(drawn) : null,
    lines: splitSegments(drawn),
  };
}
