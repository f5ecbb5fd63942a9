import { isUnacknowledged } from "@mountain-rescue/core/alarm/status";

const STATUS_OF_EVENT = {
  raised: "sent",
  seen: "received",
  acknowledge: "acknowledged",
  verify: "verified",
  forward: "forwarded",
  close: "closed",
  cancel: "cancelled",
};

/** The phone's record of an alarm that the server has not confirmed. */
export const draftRecord = ({ id, details, pressedAt }) => ({
  id,
  status: "pending",
  version: 0,
  details,
  pressedAt,
  lastPressedAt: pressedAt,
  timeline: [{ status: "pending", at: pressedAt }],
  forwardedTo: null,
  closeReason: null,
  waitingSince: null,
  untaken: false,
  checkedAt: null,
});

/** A line keeps the time at which it was first shown, and lines never run backwards. */
function extendTimeline(timeline, events, toPhoneTime) {
  const lines = [...timeline];
  const has = (status) => lines.some((line) => line.status === status);
  for (const event of events) {
    const status = STATUS_OF_EVENT[event.type];
    if (!status || has(status)) continue;
    const at = Math.max(toPhoneTime(event.at), lines.at(-1).at);
    if (status === "acknowledged" && !has("received")) {
      lines.push({ status: "received", at });
    }
    lines.push({ status, at });
  }
  return lines;
}

/** Folds the server's Alarm into the record, with its times on the phone's clock. */
export function recordOf(known, { alarm, serverAheadMs, at }) {
  const isSame = known?.id === alarm.id;
  if (isSame && alarm.version < known.version) return known;

  const toPhoneTime = (time) => Math.min(at, Date.parse(time) - serverAheadMs);
  const { id, status, version, called112, tags, peopleCount } = alarm;
  const base = isSame
    ? known
    : draftRecord({ id, pressedAt: toPhoneTime(alarm.pressedAt) });
  const timeline = extendTimeline(base.timeline, alarm.events, toPhoneTime);
  const isWaiting = isUnacknowledged(status) || alarm.pressedAgain;
  const waitBegan = alarm.pressedAgain ? at : toPhoneTime(alarm.createdAt);

  return {
    ...base,
    status,
    version,
    timeline,
    details: { called112, tags, peopleCount },
    forwardedTo: alarm.forwardedTo,
    closeReason: alarm.closeReason,
    waitingSince: isWaiting ? (base.waitingSince ?? waitBegan) : null,
    untaken: isWaiting && base.untaken,
    checkedAt: at,
  };
}

export const cancelledRecord = (record, at) => ({
  ...record,
  status: "cancelled",
  timeline: [...record.timeline, { status: "cancelled", at }],
  waitingSince: null,
  untaken: false,
});
