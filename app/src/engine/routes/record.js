import { emptyFigures } from "@mountain-rescue/core/track/figures";
import { readRouteName } from "@mountain-rescue/core/track/routeName";

// A record is a route as the phone stores it. Besides the route's own fields:
//   live      the recorder's place in it, until it is stopped
//   created   whether the server has confirmed that it exists
//   unsent    the fields that the server has yet to confirm
//   aheadMs   how far its times run ahead of the phone's clock, if that was set since

const BLANK = {
  endedAt: null,
  shared: false,
  capped: false,
  deleted: false,
  live: null,
  created: false,
  unsent: [],
  pendingPoints: 0,
  hasPoints: true,
  aheadMs: 0,
};

export const newRecord = (fields) => ({
  ...BLANK,
  figures: emptyFigures(),
  ...fields,
});

/** The server's Route with its times in epoch milliseconds. */
export function readRoute(route) {
  const { id, name, distanceM, durationS, ascentM, pointCount } = route;
  return {
    ...BLANK,
    id,
    name,
    startedAt: Date.parse(route.startedAt),
    endedAt: route.endedAt ? Date.parse(route.endedAt) : null,
    figures: { distanceM, durationS, ascentM, pointCount },
    created: true,
    hasPoints: false,
  };
}

/** Throws an error whose `code` is the name's problem. */
export function validName(text) {
  const { value, problem } = readRouteName(text);
  if (!problem) return value;
  throw Object.assign(new Error("Not a route name"), { code: problem });
}

/** Marks fields for upload even if the server may hold the same: a reply can be lost. */
export const withUnsent = (record, ...fields) => ({
  ...record,
  unsent: [...new Set([...record.unsent, ...fields])],
});

export const isSynced = ({ created, deleted, unsent, pendingPoints }) =>
  created && !deleted && unsent.length === 0 && pendingPoints === 0;

export const liveStatusOf = ({ live }) =>
  live.runningSince === null ? "paused" : "recording";

function statusOf(record, uploadFailed) {
  if (record.live) return liveStatusOf(record);
  if (isSynced(record)) return "uploaded";
  return uploadFailed ? "uploadFailed" : "saved";
}

/** The Route that screens see. */
export function routeOf(record, uploadFailed = false) {
  const { id, name, startedAt, endedAt, pendingPoints, shared, capped } =
    record;
  const { distanceM, durationS, ascentM, pointCount } = record.figures;
  return {
    ...{ id, name, startedAt, endedAt, pendingPoints, shared, capped },
    ...{ distanceM, durationS, ascentM, pointCount },
    status: statusOf(record, uploadFailed),
  };
}

export const newestFirst = (a, b) => b.startedAt - a.startedAt;
