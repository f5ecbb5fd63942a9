export const systemClock = {
  now: () => Date.now(),
  /** Milliseconds that setting the phone's clock does not change. */
  uptime: () => performance.now(),
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
  clearTimeout: (handle) => clearTimeout(handle),
};
