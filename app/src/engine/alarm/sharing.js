import {
  FOLLOW_UP_MS,
  isFresh,
  isMoreAccurate,
} from "@mountain-rescue/core/alarm/chooseFix";
import { distanceM } from "@mountain-rescue/core/geo/distance";
import { isLowAccuracy } from "@mountain-rescue/core/geo/position";
import { MINUTE, SECOND } from "@mountain-rescue/core/time";

// What the phone that made the hold keeps, to report where it is.

const QUICKEST_MS = 15 * SECOND;
const FIRST_MINUTES_MS = 5 * MINUTE;
const STILL_WITHIN_M = 25;
const QUEUE_MAX = 120;
const PACES = [
  { upToPct: 10, movingMs: 2 * MINUTE, stillMs: 5 * MINUTE },
  { upToPct: 20, movingMs: MINUTE, stillMs: 2 * MINUTE },
  { upToPct: 100, movingMs: QUICKEST_MS, stillMs: MINUTE },
];

/** `fix` is the one that went with the press. */
export function beginSharing(previous, fix, at) {
  const hasFresh = isFresh(fix, at);
  const isGood = hasFresh && !isLowAccuracy(fix.accuracyM);
  return {
    seq: previous?.seq ?? 0,
    queue: previous?.queue ?? [],
    startedAt: at,
    takenAt: at,
    last: fix,
    hasFresh,
    followUpUntil: isGood ? at : at + FOLLOW_UP_MS,
    sendAt: null,
  };
}

function hasMoved(last, fix) {
  if (!last || !fix) return false;
  return distanceM(last, fix) > Math.max(STILL_WITHIN_M, fix.accuracyM ?? 0);
}

export function nextReportAt(
  { startedAt, takenAt, last },
  { fix, batteryPct },
) {
  if (takenAt - startedAt < FIRST_MINUTES_MS) {
    return takenAt + QUICKEST_MS;
  }
  const pace = PACES.find(({ upToPct }) => (batteryPct ?? 100) <= upToPct);
  return takenAt + (hasMoved(last, fix) ? pace.movingMs : pace.stillMs);
}

/** Whether a fix is worth sending ahead of the next report. */
export function isFollowUp({ last, hasFresh, followUpUntil }, fix, at) {
  if (!isFresh(fix, at)) return false;
  return !hasFresh || (at < followUpUntil && isMoreAccurate(fix, last));
}

function isNews(sharing, fix, at) {
  if (!fix) return false;
  if (isFollowUp(sharing, fix, at)) return true;
  // A worse fix must not bury the best one of the follow-up.
  if (at < sharing.followUpUntil) return false;
  return fix.timestamp > (sharing.last?.timestamp ?? -Infinity);
}

/** Makes a report due. With no new fix it carries just the battery. */
export function takePosition(sharing, { fix, at }, alarm) {
  const due = { ...sharing, takenAt: at, sendAt: at };
  if (!isNews(sharing, fix, at)) return due;

  // Counting the alarm's seconds avoids a used number even if a write was lost.
  const secondsIn = Math.floor((at - alarm.pressedAt) / SECOND);
  const seq = Math.max(sharing.seq + 1, secondsIn);
  const isFirstFresh = !sharing.hasFresh && isFresh(fix, at);
  return {
    ...due,
    seq,
    last: fix,
    queue: [...sharing.queue, { ...fix, seq }].slice(-QUEUE_MAX),
    ...(isFirstFresh && { hasFresh: true, followUpUntil: at + FOLLOW_UP_MS }),
  };
}

/** A position that fails to go is tried again at the quickest pace, whatever the battery. */
export const markTried = (sharing, { at }) => ({
  ...sharing,
  sendAt: sharing.queue.length > 0 ? at + QUICKEST_MS : null,
});

export function dropDelivered(sharing, { seqs, at }) {
  const queue = sharing.queue.filter(({ seq }) => !seqs.includes(seq));
  return { ...sharing, queue, sendAt: queue.length > 0 ? at : null };
}
