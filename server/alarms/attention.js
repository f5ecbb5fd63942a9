import { isUnacknowledged } from "@mountain-rescue/core/alarm/status";
import { MINUTE } from "@mountain-rescue/core/time";

const ABANDONED_AFTER_MS = 10 * MINUTE;

/** Why the alarm needs an operator, or will once its `attentionAt` has come. */
function reasonOf({ status, pressedAgain, standDownPending, endedAt }) {
  if (standDownPending) return "standDown";
  if (endedAt) return null;
  if (isUnacknowledged(status)) return "unacknowledged";
  if (pressedAgain) return "pressedAgain";
  return status === "forwarded" ? null : "abandoned";
}

/** The alarm's `attentionAt` after an event. No event restarts a wait that has begun. */
export function attentionAtAfterEvent(alarm, now) {
  const reason = reasonOf(alarm);
  if (!reason) return null;
  if (reason === "abandoned") return new Date(now + ABANDONED_AFTER_MS);
  return new Date(Math.min(alarm.attentionAt ?? now, now));
}

export function attentionOf(alarm, now) {
  const reason = reasonOf(alarm);
  return reason === "abandoned" && alarm.attentionAt > now ? null : reason;
}
