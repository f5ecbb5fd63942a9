import { isUsablePosition } from "@mountain-rescue/core/geo/position";
import { SECOND } from "@mountain-rescue/core/time";

import {
  readAccuracy,
  readAltitude,
  readInteger,
  readTime,
} from "../http/input.js";

// Bounds a route, at some fifty times a 12-hour ride.
const SEQ_MAX = 1_000_000;
// A smaller difference is the request's time on the way, not a wrong clock.
const CLOCK_TOLERANCE_MS = 30 * SECOND;

function clockErrorMs(sentAt, now) {
  const error = now - (readTime(sentAt) ?? now);
  return Math.abs(error) > CLOCK_TOLERANCE_MS ? Math.round(error) : 0;
}

/** The point as it is stored, or the reason to refuse it. */
function readPoint(sent, correctionMs) {
  const seq = readInteger(sent?.seq, 0, SEQ_MAX);
  if (seq === null) return "bad_seq";
  if (!isUsablePosition(sent)) return "bad_position";
  const recordedMs = readTime(sent.timestamp);
  if (recordedMs === null) return "bad_timestamp";
  const segment = readInteger(sent.segment ?? 0, 0, SEQ_MAX);
  if (segment === null) return "bad_segment";
  return {
    seq,
    segment,
    recordedMs,
    placedMs: recordedMs + correctionMs,
    lat: sent.lat,
    lon: sent.lon,
    accuracyM: readAccuracy(sent.accuracyM),
    altitudeM: readAltitude(sent.altitudeM),
  };
}

/** Parts a batch into the points to store and `{seq, reason}` for each of the rest. */
export function readPoints({ points: sentPoints, sentAt }, now) {
  const correctionMs = clockErrorMs(sentAt, now);
  const points = [];
  const refused = [];
  for (const sent of sentPoints) {
    const point = readPoint(sent, correctionMs);
    if (typeof point !== "string") points.push(point);
    else
      refused.push({
        seq: Number.isFinite(sent?.seq) ? sent.seq : null,
        reason: point,
      });
  }
  return { points, refused };
}
