import { setImmediate } from "node:timers/promises";

/** A clock that moves only when told. `settle` is awaited around each timer that fires. */
export function createTestClock({
  start = Date.now(),
  settle = setImmediate,
} = {}) {
  const timers = new Map();
  let uptime = 0;
  let wallAhead = start;
  let lastHandle = 0;

  const firstDueBy = (limit) =>
    [...timers]
      .filter(([, { at }]) => at <= limit)
      .sort(([, a], [, b]) => a.at - b.at)[0];

  return {
    now: () => wallAhead + uptime,
    uptime: () => uptime,
    clearTimeout: (handle) => timers.delete(handle),

    setTimeout(callback, delayMs) {
      timers.set(++lastHandle, { at: uptime + delayMs, callback });
      return lastHandle;
    },

    async advance(ms) {
      const end = uptime + ms;
      await settle();
      for (let due; (due = firstDueBy(end));) {
        const [handle, { at, callback }] = due;
        timers.delete(handle);
        uptime = Math.max(uptime, at);
        callback();
        await settle();
      }
      uptime = end;
    },

    /** Time passes with timers stopped, as in the background on Android. */
    skip(ms) {
      uptime += ms;
    },

    /** Someone, or the network, sets the phone's clock. */
    set(byMs) {
      wallAhead += byMs;
    },
  };
}
