import i18n from "~/i18n";

/** One step of an alarm, as its own user reads it. */
export const alarmStep = (status, { forwardedTo, closeReason }) =>
  i18n.t(`alarm:status.${status}`, {
    body: forwardedTo,
    reason: closeReason && i18n.t(`closeReasons.${closeReason}`),
  });

/** Where the user's alarm stands, in one line. */
export default function alarmHeadline(alarm) {
  return alarm.phase === "open" || alarm.phase === "ended"
    ? alarmStep(alarm.status, alarm)
    : i18n.t(`alarm:phase.${alarm.phase}`);
}
