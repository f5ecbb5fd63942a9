/** One replaceable timeout. A delay of Infinity leaves it off. */
export function createTimer(clock, callback) {
  let handle;
  const clear = () => clock.clearTimeout(handle);
  return {
    clear,
    set(delayMs) {
      clear();
      if (delayMs === Infinity) return;
      handle = clock.setTimeout(callback, Math.max(0, delayMs));
    },
  };
}

/** Waits for a promise that never rejects, but no longer than `limitMs`. */
export const waitAtMost = (clock, limitMs, promise) =>
  new Promise((resolve) => {
    const handle = clock.setTimeout(resolve, limitMs);
    promise.then(() => {
      clock.clearTimeout(handle);
      resolve();
    });
  });
