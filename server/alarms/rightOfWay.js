import { setTimeout as delay } from "node:timers/promises";

// Long enough for an alarm, and short enough that a stuck one cannot starve ingest.
const YIELD_MAX_MS = 40;

/**
 * Alarms have their own database connections, but share the event loop: under
 * heavy ingest each of their round trips would wait behind hundreds of uploads.
 * So ingest pauses while an alarm is on its way to the consoles.
 */
export function createRightOfWay() {
  let underWay = 0;
  let cleared, clear;

  return {
    during(work) {
      if (underWay++ === 0)
        cleared = new Promise((resolve) => (clear = resolve));
      return work.finally(() => --underWay === 0 && clear());
    },
    giveWay: () => underWay > 0 && Promise.race([cleared, delay(YIELD_MAX_MS)]),
  };
}
