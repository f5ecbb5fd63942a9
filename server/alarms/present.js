import { isLowAccuracy } from "@mountain-rescue/core/geo/position";

import { attentionOf } from "./attention.js";

// Field by field: copying the row by spread was a third of the cost of reading the queue.
function alarmOf(row, now) {
  const { atPress } = row;
  const attention = attentionOf(row, now);
  return {
    id: row.id,
    userId: row.userId,
    status: row.status,
    version: row.version,
    latest: row.latest,
    confirmed: row.confirmed,
    outsideItaly: row.outsideItaly,
    nearBorder: row.nearBorder,
    called112: row.called112,
    tags: row.tags,
    peopleCount: row.peopleCount,
    batteryPct: row.batteryPct,
    language: row.language,
    operatorId: row.operatorId,
    forwardedTo: row.forwardedTo,
    closeReason: row.closeReason,
    pressedAgain: row.pressedAgain,
    standDownPending: row.standDownPending,
    pressedAt: row.pressedAt,
    lastPressedAt: row.lastPressedAt,
    lastContactAt: row.lastContactAt,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
    endedAt: row.endedAt,
    lat: atPress?.lat ?? null,
    lon: atPress?.lon ?? null,
    accuracyM: atPress?.accuracyM ?? null,
    altitudeM: atPress?.altitudeM ?? null,
    positionAt: atPress?.timestamp ?? null,
    lowAccuracy: isLowAccuracy(atPress?.accuracyM),
    attention,
    needsAttention: attention !== null,
  };
}

const eventForUser = ({ id, type, at, forwardedTo, closeReason }) => ({
  id,
  type,
  at: new Date(at),
  ...(forwardedTo && { forwardedTo }),
  ...(closeReason && { closeReason }),
});

function eventForOperator(event) {
  const { byUserId, byName, note, position } = event;
  return { ...eventForUser(event), byUserId, byName, note, position };
}

/** For the person who raised it: nothing of operators' notes or names. */
export const forUser = (row, now) =>
  Object.assign(alarmOf(row, now), {
    events: row.events.filter(({ type }) => type !== "note").map(eventForUser),
  });

/** For operators. Its `caller` is just a name and a number. */
export const forOperator = (row, now) =>
  Object.assign(alarmOf(row, now), {
    caller: row.caller,
    operatorName: row.operatorName,
    events: row.events?.map(eventForOperator),
  });
