import { setTimeout as delay } from "node:timers/promises";

// Long enough for an alarm, and short enough that a stuck one cannot starve ingest.
const YIELD_MAX_MS = 40;
// The notice of a stored alarm follows its commit, on another connection.
const LINGER_MS = 3;

/**
 * Alarms have their own database connections, but share the event loop: under
 * heavy ingest each of their round trips would wait behind hundreds of uploads.
 * So ingest pauses while an alarm is on its way to the consoles.
 */
export function createRightOfWay() {
  let underWay = 0;
  let cleared, clear;

  const release = () => --underWay === 0 && clear();

  return {
    during(work) {
      if (underWay++ === 0)
        cleared = new Promise((resolve) => (clear = resolve));
      return work.finally(() => setTimeout(release, LINGER_MS));
    },
    giveWay: () => underWay > 0 && Promise.race([cleared, delay(YIELD_MAX_MS)]),
  };
}
