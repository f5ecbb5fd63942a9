import { hasEnded, isOpen } from "@mountain-rescue/core/alarm/status";
import { HOUR, MINUTE, SECOND } from "@mountain-rescue/core/time";

import { cancelledRecord, draftRecord, recordOf } from "./record.js";
import {
  beginSharing,
  dropDelivered,
  markTried,
  takePosition,
} from "./sharing.js";

export const RETRY_EVERY_MS = 10 * SECOND;
export const UNTAKEN_AFTER_MS = 30 * SECOND;
const RETRY_FOR_MS = 10 * MINUTE;
const UNASKED_FOR_MS = 12 * HOUR;

/**
 * `alarm` is what the screen shows. `press` and `cancel` are what the server
 * has not yet confirmed, never both. `sharing` exists while this phone reports
 * its position. Every time is named `at`, `…At`, `…Until`, `…Since` or
 * `timestamp`, which is how they all follow the clock when it is set.
 */
export const NO_ALARM = {
  alarm: null,
  press: null,
  cancel: null,
  sharing: null,
};

const isTime = (key) => /^(at|timestamp)$|(At|Until|Since)$/.test(key);

function shiftTimes(value, byMs, key = "") {
  if (typeof value === "number") return isTime(key) ? value + byMs : value;
  if (Array.isArray(value)) return value.map((item) => shiftTimes(item, byMs));
  if (!value || typeof value !== "object") return value;
  return Object.fromEntries(
    Object.entries(value).map(([k, item]) => [k, shiftTimes(item, byMs, k)]),
  );
}

const trying = (press, at) => ({
  ...press,
  parked: null,
  attempts: 0,
  nextTryAt: at,
  retryUntil: at + RETRY_FOR_MS,
  askFirstAt: at + UNASKED_FOR_MS,
});
const parked = (press, why) => ({ ...press, parked: why, nextTryAt: null });
const newPress = (id, details, pressedAt) => ({
  id,
  details,
  pressedAt,
  replaces: [],
  spareId: null,
});

const summaryOf = ({ called112, tags, peopleCount }) =>
  [called112, [...tags].sort(), peopleCount].join();

function pressed(state, { id, details, at }) {
  const { alarm, press, cancel } = state;
  if (press) {
    // The id stays, since the first press may have arrived unanswered.
    return {
      ...state,
      alarm: { ...alarm, details, lastPressedAt: at },
      press: trying({ ...press, details, spareId: id }, at),
    };
  }
  const fresh = trying(newPress(id, details, at), at);
  if (isOpen(alarm?.status) && !cancel) {
    return { ...state, alarm: { ...alarm, lastPressedAt: at }, press: fresh };
  }
  return {
    ...NO_ALARM,
    alarm: draftRecord(fresh),
    press: { ...fresh, replaces: cancel?.ids ?? [] },
  };
}

function pressAccepted(state, event) {
  const { press } = state;
  if (press?.id !== event.pressId) return state;

  const { at, fix = null } = event;
  const { id, lastPressedAt } = state.alarm;
  const alarm = { ...recordOf(state.alarm, event), lastPressedAt };
  const sharing = isOpen(alarm.status)
    ? beginSharing(alarm.id === id ? state.sharing : null, fix, at)
    : null;
  const accepted = { ...NO_ALARM, alarm, sharing };

  // The server had this id already, so it has not heard the later hold.
  const missedHold =
    press.spareId &&
    (!sharing || summaryOf(alarm.details) !== summaryOf(press.details));
  return missedHold
    ? pressed(accepted, { id: press.spareId, details: press.details, at })
    : accepted;
}

function reported(state, event) {
  const { press, cancel, sharing } = state;
  const { id, status } = event.alarm;
  if (press?.id === id) return pressAccepted(state, { ...event, pressId: id });
  if (cancel || press?.replaces.includes(id)) return state;

  const isKnown = state.alarm?.id === id;
  if (!isKnown && !isOpen(status)) return state;
  const alarm = recordOf(state.alarm, event);
  if (isOpen(alarm.status)) {
    return { ...state, alarm, sharing: isKnown ? sharing : null };
  }
  // A second press outlives the case that it was meant for.
  return { ...state, alarm: press ? draftRecord(press) : alarm, sharing: null };
}

function cancelAsked(state, { at }) {
  const { alarm, press, cancel } = state;
  if (!alarm || cancel || hasEnded(alarm.status)) return state;

  const unconfirmed = press ? [press.id, ...press.replaces] : [];
  const ids = [...new Set([alarm.id, ...unconfirmed])];
  // A team may be on its way only if the centre has heard of something.
  const mayBeKnown = isOpen(alarm.status) || ids.length > 1;
  const urgentUntil = at + (mayBeKnown ? UNASKED_FOR_MS : RETRY_FOR_MS);
  return {
    ...NO_ALARM,
    alarm,
    cancel: { ids, nextTryAt: at, urgentUntil },
  };
}

function cancelAccepted(state, event) {
  const { cancel } = state;
  const { id, at } = event;
  if (!cancel?.ids.includes(id)) return state;

  const isShown = id === state.alarm.id && event.alarm;
  const alarm = isShown ? recordOf(state.alarm, event) : state.alarm;
  const ids = cancel.ids.filter((other) => other !== id);
  if (ids.length > 0) {
    return { ...state, alarm, cancel: { ...cancel, ids, nextTryAt: at } };
  }
  const ended = hasEnded(alarm.status) ? alarm : cancelledRecord(alarm, at);
  return { ...NO_ALARM, alarm: ended };
}

function timePassed(state, { at }) {
  const { alarm, press } = state;
  if (press && press.parked !== "askFirst" && at >= press.askFirstAt) {
    return timePassed({ ...state, press: parked(press, "askFirst") }, { at });
  }
  const waitedMs = at - (alarm?.waitingSince ?? at);
  return waitedMs >= UNTAKEN_AFTER_MS && !alarm.untaken
    ? { ...state, alarm: { ...alarm, untaken: true } }
    : state;
}

/** Lifts a change of one part to the whole state. An absent part stays absent. */
const on = (part, change) => (state, event) =>
  state[part] ? { ...state, [part]: change(state[part], event, state) } : state;

const HANDLERS = {
  pressed,
  pressAccepted,
  reported,
  cancelAsked,
  cancelAccepted,
  timePassed,

  pressTried: on("press", (press, { at }) => ({
    ...press,
    nextTryAt: press.parked ? null : at + RETRY_EVERY_MS,
  })),
  pressFailed: on("press", (press, { at }) => {
    const failed = { ...press, attempts: press.attempts + 1 };
    const isSpent = !press.parked && at >= press.retryUntil;
    return isSpent ? parked(failed, "stalled") : failed;
  }),
  retryAsked: on("press", (press, { at }) => trying(press, at)),
  cancelTried: on("cancel", (cancel, { at }) => ({
    ...cancel,
    nextTryAt: at + (at < cancel.urgentUntil ? RETRY_EVERY_MS : MINUTE),
  })),

  positionTaken: on("sharing", (sharing, event, { alarm }) =>
    takePosition(sharing, event, alarm),
  ),
  positionsTried: on("sharing", markTried),
  positionsAccepted: on("sharing", dropDelivered),

  /** Coverage or the user came back: whatever is owed is tried now. */
  woken(state, { at }) {
    const { alarm, press, cancel, sharing } = timePassed(state, { at });
    const mayTry = press && press.parked !== "askFirst";
    return {
      alarm,
      press: mayTry ? { ...press, nextTryAt: at } : press,
      cancel: cancel && { ...cancel, nextTryAt: at },
      sharing: sharing?.queue.length ? { ...sharing, sendAt: at } : sharing,
    };
  },

  /** The server no longer has an alarm that it confirmed, as after a restored backup. */
  vanished(state, { at }) {
    const { alarm } = state;
    if (!isOpen(alarm?.status) || state.cancel) return state;
    const { id, details, pressedAt } = alarm;
    const press = state.press ?? trying(newPress(id, details, pressedAt), at);
    return { ...NO_ALARM, alarm: draftRecord(press), press };
  },

  /** Much may have happened on another phone, so nothing old is sent unasked. */
  signedInAgain({ alarm, press, sharing }) {
    if (!press && !isOpen(alarm?.status)) return NO_ALARM;
    const asking = press && parked(press, "askFirst");
    return { alarm, press: asking, cancel: null, sharing };
  },

  dismissed: (state) =>
    hasEnded(state.alarm?.status) && !state.cancel ? NO_ALARM : state,
  clockSet: (state, { byMs }) => shiftTimes(state, byMs),
  restored: (_, { saved }) => saved,
};

/** Every rule of the alarm on the phone. Events are `{type, at, …}`, in the past tense. */
export const reduceAlarm = (state, event) => HANDLERS[event.type](state, event);
