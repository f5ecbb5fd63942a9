import { setTimeout as delay } from "node:timers/promises";

const STOP_WITHIN_MS = 20_000;

/**
 * Aborts when the process is asked to stop. A repeat changes nothing, as npm
 * passes on the Ctrl-C that the terminal has sent already.
 */
export function watchForStop() {
  const controller = new AbortController();
  for (const name of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.on(name, () => {
      controller.abort();
      setTimeout(() => process.exit(1), STOP_WITHIN_MS).unref();
    });
  }
  return controller.signal;
}

/** Waits `ms` and resolves to true, or to false as soon as `signal` aborts. */
export const pause = (ms, signal) =>
  delay(ms, true, { signal }).catch(() => false);
