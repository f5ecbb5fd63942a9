import { isOpen, isUnacknowledged } from "./status.js";

export const MOVE_TYPES = [
  "seen",
  "acknowledge",
  "verify",
  "forward",
  "close",
  "note",
  "takeover",
  "standDown",
];

/** These say that a rescue body acted, so they need a forwarding on record. */
const REASONS_AFTER_FORWARDING = ["rescued", "handed_over", "not_found"];
const REASONS_AT_ANY_TIME = [
  "self_resolved",
  "false_alarm",
  "duplicate",
  "test",
  "other",
];
export const CLOSE_REASONS = [
  ...REASONS_AFTER_FORWARDING,
  ...REASONS_AT_ANY_TIME,
];

export const closeReasonsFor = ({ status }) =>
  status === "forwarded" ? CLOSE_REASONS : REASONS_AT_ANY_TIME;

export const closeNeedsNote = (closeReason) => closeReason === "other";

/**
 * Why an operator may not make this move now, as an error code, or null.
 * The server enforces the answer and the console offers only what passes.
 */
export function refusalOf(alarm, { type, closeReason }, operatorId) {
  if (type === "seen" || type === "note") return null;
  if (type === "standDown") {
    return alarm.standDownPending ? null : "no_stand_down_due";
  }
  if (!isOpen(alarm.status)) return "alarm_ended";
  if (isUnacknowledged(alarm.status)) {
    return type === "acknowledge" ? null : "not_acknowledged";
  }

  const isOwner = alarm.operatorId === operatorId;
  if (type === "takeover") return isOwner ? "already_owner" : null;
  if (!isOwner) return "owned_by_another";

  if (type === "acknowledge" && !alarm.pressedAgain) {
    return "already_acknowledged";
  }
  if (type === "forward" && alarm.status === "acknowledged") {
    return "not_verified";
  }
  if (type === "close" && alarm.pressedAgain) return "pressed_again";
  if (type === "close" && closeReason) {
    return closeReasonsFor(alarm).includes(closeReason)
      ? null
      : "not_forwarded";
  }
  return null;
}

/** The status after an allowed move. A repeated step never moves it back. */
export function statusAfter(status, type) {
  if (type === "seen" && status === "sent") return "received";
  if (type === "acknowledge" && isUnacknowledged(status)) return "acknowledged";
  if (type === "verify" && status === "acknowledged") return "verified";
  if (type === "forward") return "forwarded";
  if (type === "close") return "closed";
  return status;
}
