import { hasEnded } from "@mountain-rescue/core/alarm/status";

function phaseOf({ alarm, press, cancel }) {
  if (press) return press.parked ?? (press.attempts ? "retrying" : "sending");
  if (cancel) return "cancelling";
  return hasEnded(alarm.status) ? "ended" : "open";
}

/** The alarm as screens see it. `checkedAt` is when the server last confirmed it. */
export function viewOf(state) {
  if (!state.alarm) return null;
  const { waitingSince, ...shown } = state.alarm;
  const phase = phaseOf(state);
  return {
    ...shown,
    phase,
    details: state.press?.details ?? shown.details,
    attempts: state.press?.attempts ?? 0,
    sharingPosition: state.sharing !== null,
    untaken: shown.untaken && phase === "open",
  };
}

/** Whether the location task must run: it is also what keeps a pocketed phone sending. */
export const needsLocation = ({ press, cancel, sharing }, now) =>
  Boolean(
    sharing ||
    (press && press.parked !== "askFirst") ||
    (cancel && now < cancel.urgentUntil),
  );
