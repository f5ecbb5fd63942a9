import { isUsablePosition } from "@mountain-rescue/core/geo/position";
import { MINUTE, SECOND } from "@mountain-rescue/core/time";
import { addPoint } from "@mountain-rescue/core/track/figures";
import {
  ROUTE_MAX_MS,
  shouldRecord,
} from "@mountain-rescue/core/track/sampling";

import { newRecord, withUnsent } from "./record.js";

// What recording does to a record, as pure functions. `now` is the phone's
// clock; the record's own times run `aheadMs` ahead of it.

// The fix in hand at a start or a resume still says where the person is.
const RECENT_FIX_MS = 10 * SECOND;

export const isRunning = (record) => record?.live?.runningSince != null;

export const capAt = ({ startedAt, aheadMs }) =>
  startedAt + ROUTE_MAX_MS - aheadMs;

/** When the recording last showed life, on the phone's clock. */
export const lastActiveAt = ({ live, startedAt, aheadMs }) =>
  Math.max(live.runningSince ?? startedAt, live.last?.timestamp ?? 0) - aheadMs;

export const started = ({ id, name }, now) =>
  newRecord({
    id,
    name,
    startedAt: now,
    live: {
      segment: 0,
      nextSeq: 0,
      last: null,
      bankedMs: 0,
      runningSince: now,
    },
  });

export function paused(record, now) {
  if (!isRunning(record)) return record;
  const { live, aheadMs } = record;
  const ranMs = Math.max(0, now + aheadMs - live.runningSince);
  const bankedMs = live.bankedMs + ranMs;
  return withUnsent(
    { ...record, live: { ...live, bankedMs, runningSince: null } },
    "status",
  );
}

export function resumed(record, now) {
  if (isRunning(record)) return record;
  const { live } = record;
  const hasPoints = live.last?.segment === live.segment;
  const segment = live.segment + (hasPoints ? 1 : 0);
  // The clock may have been set back while the app was closed.
  const behindMs = lastActiveAt(record) - now;
  const aheadMs = record.aheadMs + (behindMs > MINUTE ? behindMs : 0);
  const running = { ...live, segment, runningSince: now + aheadMs };
  return withUnsent({ ...record, aheadMs, live: running }, "status");
}

export const withSharing = (record, shared) =>
  record.shared === shared
    ? record
    : withUnsent({ ...record, shared }, "shared");

export function stopped(record, name, now) {
  const endedAt = Math.max(record.startedAt, now + record.aheadMs);
  const ended = { ...withSharing(record, false), name, endedAt, live: null };
  return withUnsent(ended, "name", "status", "endedAt");
}

export function capped(record) {
  const endedAt = isRunning(record) ? capAt(record) : lastActiveAt(record);
  return { ...stopped(record, record.name, endedAt), capped: true };
}

/** Keeps the route's times running evenly when the phone's clock is set. */
export const withClockSet = (record, byMs) => ({
  ...record,
  aheadMs: record.aheadMs - byMs,
});

function belongs(record, { last, runningSince }, fix) {
  const { timestamp } = fix;
  return (
    isUsablePosition(fix) &&
    timestamp > (last?.timestamp ?? -Infinity) &&
    timestamp >= runningSince - RECENT_FIX_MS &&
    timestamp <= record.startedAt + ROUTE_MAX_MS
  );
}

/** Samples fixes, oldest first, into points. Gives them with the record that includes them. */
export function withFixes(record, fixes) {
  const points = [];
  let { live, figures } = record;
  for (const given of isRunning(record) ? fixes : []) {
    const timestamp = Math.round(given.timestamp + record.aheadMs);
    const fix = { ...given, timestamp };
    const previous = live.last?.segment === live.segment ? live.last : null;
    if (!belongs(record, live, fix) || !shouldRecord(previous, fix)) continue;

    const point = { ...fix, seq: live.nextSeq, segment: live.segment };
    points.push(point);
    figures = addPoint(figures, point);
    live = { ...live, last: point, nextSeq: point.seq + 1 };
  }
  const pendingPoints = record.pendingPoints + points.length;
  return { points, record: { ...record, live, figures, pendingPoints } };
}
