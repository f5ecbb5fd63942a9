import { withdrawNotice } from "~/lib/notices";

const SETTLED_PHASES = ["open", "cancelling", "ended"];

function withdrawOn(observable, kind, isUntrue) {
  let wasUntrue = false;
  observable.subscribe(() => {
    const nowUntrue = isUntrue(observable.getState());
    if (nowUntrue && !wasUntrue) withdrawNotice(kind);
    wasUntrue = nowUntrue;
  });
}

/** "Not sent" must not stay on the lock screen once the alarm has gone. */
export default function withdrawWhenUntrue({ alarm, recorder }) {
  withdrawOn(alarm, "alarmUnsent", ({ current }) =>
    SETTLED_PHASES.includes(current?.phase),
  );
  withdrawOn(
    recorder,
    "recordingSilent",
    ({ silent, interrupted }) => !silent && !interrupted,
  );
}
