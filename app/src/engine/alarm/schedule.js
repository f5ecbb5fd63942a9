import { isOpen } from "@mountain-rescue/core/alarm/status";
import { MINUTE } from "@mountain-rescue/core/time";

import { RETRY_EVERY_MS, UNTAKEN_AFTER_MS } from "./reducer.js";
import { nextReportAt } from "./sharing.js";

const NEVER = Infinity;

function nextCheckAt({ alarm }, { checkWanted, checkTriedAt, socketIsOpen }) {
  if (!isOpen(alarm?.status))
    return checkWanted ? checkTriedAt + MINUTE : NEVER;
  if (checkWanted) return checkTriedAt + RETRY_EVERY_MS;
  const lastAt = Math.max(alarm.checkedAt, checkTriedAt);
  return lastAt + (socketIsOpen ? MINUTE : RETRY_EVERY_MS);
}

/** When each request is due, most urgent first. A press or a cancel has the link to itself. */
export function requestsDue(state, facts) {
  const { press, cancel, sharing } = state;
  if (cancel) return [["cancel", cancel.nextTryAt]];
  const raise = ["raise", press?.nextTryAt ?? NEVER];
  if (press && !press.parked) return [raise];
  return [
    raise,
    ["report", sharing?.sendAt ?? NEVER],
    ["check", nextCheckAt(state, facts)],
  ];
}

/** The next moment at which time alone changes something. */
export function nextDeadline(state, facts) {
  const { alarm, press, sharing } = state;
  const isWaiting = alarm?.waitingSince != null && !alarm.untaken;
  return Math.min(
    isWaiting ? alarm.waitingSince + UNTAKEN_AFTER_MS : NEVER,
    press?.parked === "stalled" ? press.askFirstAt : NEVER,
    sharing ? nextReportAt(sharing, facts) : NEVER,
    // While a request is in flight, its end is what starts the next one.
    ...(facts.isBusy ? [] : requestsDue(state, facts).map(([, at]) => at)),
  );
}
