import { HOUR, SECOND } from "@mountain-rescue/core/time";

import { createEmitter } from "./emitter.js";

const DRIFT_MS = 2 * SECOND;
const BUSY_GAP_MS = 15 * SECOND;

// Uptime stands still while a phone sleeps, so a step forward is usually real
// time. It is a correction only when it is large and the engine was busy, as
// when a phone that lost its date to a flat battery finds the network again.
const wasSet = (stepMs, gapMs) =>
  stepMs < -DRIFT_MS || (stepMs > HOUR && gapMs < BUSY_GAP_MS);

/** A clock that tells `onSet` listeners how far it was set, before giving the new time. */
export function watchClock(clock) {
  const { subscribe, emit } = createEmitter();
  let last = { now: clock.now(), uptime: clock.uptime() };

  function now() {
    const reading = { now: clock.now(), uptime: clock.uptime() };
    const gapMs = reading.uptime - last.uptime;
    const stepMs = Math.round(reading.now - last.now - gapMs);
    last = reading;
    if (wasSet(stepMs, gapMs)) emit(stepMs);
    return reading.now;
  }

  return { ...clock, now, onSet: subscribe };
}
