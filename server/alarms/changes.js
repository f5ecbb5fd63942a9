import { randomUUID } from "node:crypto";

import { statusAfter } from "@mountain-rescue/core/alarm/moves";
import { isUnacknowledged } from "@mountain-rescue/core/alarm/status";
import { PEOPLE_MIN } from "@mountain-rescue/core/limits";

import { attentionAtAfterEvent } from "./attention.js";
import { isBetter, isNewer } from "./betterPosition.js";

// What each happening does to an alarm, with no I/O. Each gives a changed copy,
// whose `unsavedEvents` saveAlarm writes together with it.

const revised = (alarm, fields, now) => ({
  ...alarm,
  ...fields,
  version: alarm.version + 1,
  updatedAt: new Date(now),
});

function recorded(alarm, event, fields, now) {
  const next = revised(alarm, fields, now);
  const { status, updatedAt, version } = next;
  next.attentionAt = attentionAtAfterEvent(next, now);
  next.unsavedEvents = [
    ...(alarm.unsavedEvents ?? []),
    {
      byUserId: alarm.userId,
      ...event,
      id: event.id ?? randomUUID(),
      status,
      version,
      at: updatedAt,
    },
  ];
  return next;
}

const contact = (alarm, batteryPct, now) => ({
  lastContactAt: new Date(now),
  batteryPct: batteryPct ?? alarm.batteryPct,
});

export function raised(id, userId, press, now) {
  const alarm = {
    id,
    userId,
    status: "sent",
    version: 0,
    atPress: press.position,
    latest: press.position,
    confirmed: null,
    called112: press.called112,
    tags: press.tags,
    peopleCount: press.peopleCount ?? PEOPLE_MIN,
    batteryPct: press.batteryPct,
    language: press.language,
    operatorId: null,
    forwardedTo: null,
    closeReason: null,
    pressCount: 1,
    pressedAgain: false,
    standDownPending: false,
    pressedAt: press.pressedAt,
    lastPressedAt: press.pressedAt,
    lastContactAt: new Date(now),
    createdAt: new Date(now),
    endedAt: null,
  };
  return recorded(alarm, { type: "raised" }, {}, now);
}

/** The same press again, because its reply was lost. */
export function repeated(alarm, { position, batteryPct }, now) {
  if (alarm.endedAt || !position || !isBetter(position, alarm.latest))
    return alarm;
  return revised(
    alarm,
    { ...contact(alarm, batteryPct, now), latest: position },
    now,
  );
}

/** What the second press leaves unsaid stands: nobody ticks the boxes twice. */
function detailsAfter(alarm, { keepEarlier, peopleCount, tags }) {
  if (keepEarlier) {
    return {
      tags: [...new Set([...alarm.tags, ...tags])],
      peopleCount: Math.max(alarm.peopleCount, peopleCount),
    };
  }
  return {
    tags: tags.length > 0 ? tags : alarm.tags,
    peopleCount: peopleCount ?? alarm.peopleCount,
  };
}

export function pressedAgain(alarm, press, now) {
  const { position } = press;
  const fields = {
    ...contact(alarm, press.batteryPct, now),
    latest:
      position && isNewer(position, alarm.latest) ? position : alarm.latest,
    called112: alarm.called112 || press.called112,
    ...detailsAfter(alarm, press),
    language: press.language ?? alarm.language,
    pressCount: alarm.pressCount + 1,
    pressedAgain: true,
    lastPressedAt: new Date(Math.max(alarm.lastPressedAt, press.pressedAt)),
  };
  return recorded(alarm, { type: "pressedAgain" }, fields, now);
}

export function reported(alarm, positions, batteryPct, now) {
  const latest = positions.reduce(
    (newest, position) => (isNewer(position, newest) ? position : newest),
    alarm.latest,
  );
  return revised(alarm, { ...contact(alarm, batteryPct, now), latest }, now);
}

export function cancelled(alarm, now) {
  const fields = {
    status: "cancelled",
    endedAt: new Date(now),
    lastContactAt: new Date(now),
    pressedAgain: false,
    // A team may already be flying.
    standDownPending: !isUnacknowledged(alarm.status),
  };
  return recorded(alarm, { type: "cancel" }, fields, now);
}

const EFFECTS = {
  acknowledge: ({ byUserId }) => ({
    operatorId: byUserId,
    pressedAgain: false,
  }),
  takeover: ({ byUserId }) => ({ operatorId: byUserId }),
  verify: ({ position }) => ({ confirmed: position }),
  forward: ({ forwardedTo }) => ({ forwardedTo }),
  close: ({ closeReason }, now) => ({ closeReason, endedAt: new Date(now) }),
  standDown: () => ({ standDownPending: false }),
};

/** An operator's move that core's `refusalOf` allows. */
export function moved(alarm, move, now) {
  const { type, byUserId } = move;
  if (type === "seen" && alarm.status !== "sent") return alarm;
  if (type === "acknowledge" && alarm.status === "sent") {
    return moved(moved(alarm, { type: "seen", byUserId }, now), move, now);
  }
  const event = type === "verify" ? { position: alarm.latest, ...move } : move;
  const status = statusAfter(alarm.status, type);
  return recorded(
    alarm,
    event,
    { status, ...EFFECTS[type]?.(event, now) },
    now,
  );
}
