import { isLowAccuracy } from "@mountain-rescue/core/geo/position";

import { attentionOf } from "./attention.js";

function alarmOf(row, now) {
  const {
    atPress,
    attentionAt,
    pressCount,
    pressId,
    pressAt,
    events,
    caller,
    operatorName,
    ...fields
  } = row;
  const attention = attentionOf(row, now);
  return {
    ...fields,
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
export const forUser = (row, now) => ({
  ...alarmOf(row, now),
  events: row.events.filter(({ type }) => type !== "note").map(eventForUser),
});

/** For operators. Its `caller` is just a name and a number. */
export const forOperator = (row, now) => ({
  ...alarmOf(row, now),
  caller: row.caller,
  operatorName: row.operatorName,
  events: row.events?.map(eventForOperator),
});
