import { MINUTE, SECOND } from "@mountain-rescue/core/time";

import { isTransient } from "../connection/ApiError.js";
import { hasTimedOut } from "../connection/exchange.js";
import { backoffMs } from "../support/backoff.js";
import { createObservable } from "../support/observable.js";
import { singleFlight } from "../support/singleFlight.js";
import { createTimer } from "../support/timer.js";
import { newestFirst } from "./record.js";
import { createUploadSteps, handleMissing, nextStep } from "./uploadSteps.js";

const EVERY_MS = MINUTE;
const EVERY_MS_IN_ALARM = 15 * SECOND;
const RETRY = { firstMs: 5 * SECOND, maxMs: MINUTE };
const BATCH_MAX = 100;
const BATCH_MIN = 5;

const liveThenNewest = (a, b) => !a.live - !b.live || newestFirst(a, b);

/** Sends what the server lacks, one request at a time, and gives way to an alarm. */
export function createUploader(parts) {
  const { clock, store, signal, log } = parts;
  const [observable, update] = createObservable({ failed: false });
  const steps = createUploadSteps(parts);
  const timer = createTimer(clock, () => pump());
  let link = new AbortController();
  let alarmIsOpen = false;
  let dueAt = -Infinity;
  let failures = 0;
  let limit = BATCH_MAX;

  function nextWork(refused, pointsAreDone) {
    return store
      .unsynced()
      .sort(liveThenNewest)
      .filter(({ id }) => !refused.has(id))
      .map((record) => [record, nextStep(record, { pointsAreDone })])
      .find(([, step]) => step);
  }

  /** Throws at the first fault of the link. A route that is refused only sits this round out. */
  async function sendAll(options) {
    const refused = new Map();
    let pointsAreDone = false;
    for (let work; (work = nextWork(refused, pointsAreDone));) {
      const [record, step] = work;
      const newestFirst = alarmIsOpen || record.shared;
      try {
        const sent = await steps[step](record, {
          ...options,
          limit,
          newestFirst,
        });
        if (record.live && sent < limit) pointsAreDone = true;
        if (sent === limit) limit = Math.min(BATCH_MAX, limit + BATCH_MIN);
        update({ failed: false });
      } catch (error) {
        if (isTransient(error)) throw error;
        const isMissing = error.status === 410 || error.status === 404;
        if (isMissing) await handleMissing(store, record.id, error);
        if (store.get(record.id)) refused.set(record.id, error);
      }
    }
    if (refused.size > 0) throw [...refused.values()][0];
  }

  function backOff(error) {
    const { code, status, retryAfterS = 0 } = error;
    log.info("An upload failed", { code, status });
    if (hasTimedOut(error)) limit = Math.max(BATCH_MIN, Math.floor(limit / 4));
    const waitMs = Math.max(backoffMs(++failures, RETRY), retryAfterS * SECOND);
    update({ failed: true });
    return Math.min(waitMs, alarmIsOpen ? EVERY_MS_IN_ALARM : RETRY.maxMs);
  }

  async function round() {
    const options = { signal: link.signal };
    let waitMs = alarmIsOpen ? EVERY_MS_IN_ALARM : EVERY_MS;
    dueAt = Infinity;
    try {
      await sendAll(options);
      failures = 0;
    } catch (error) {
      waitMs = options.signal.aborted ? 0 : backOff(error);
    }
    // A flush asked for meanwhile stands.
    dueAt = Math.min(dueAt, clock.now() + waitMs);
  }

  const pump = singleFlight(async () => {
    const mayRun = () => !link.signal.aborted && store.hasUnsynced();
    while (mayRun() && clock.now() >= dueAt) await round();
    if (!store.hasUnsynced()) update({ failed: false });
    timer.set(mayRun() ? dueAt - clock.now() : Infinity);
  });

  function flush() {
    dueAt = -Infinity;
    return pump();
  }

  clock.onSet((byMs) => (dueAt += byMs));
  signal.addEventListener("abort", () => {
    link.abort();
    timer.clear();
  });

  return {
    ...observable,
    pump,
    flush,

    /** Aborted whenever an alarm needs the link. */
    linkSignal: () => link.signal,

    wake() {
      failures = 0;
      dueAt = -Infinity;
    },

    followAlarm({ needsTheLink, isOpen }) {
      if (signal.aborted) return;
      if (isOpen && !alarmIsOpen) flush();
      alarmIsOpen = isOpen;
      if (needsTheLink) link.abort();
      else if (link.signal.aborted) {
        link = new AbortController();
        pump();
      }
    },
  };
}
