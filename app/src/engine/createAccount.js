import { isOpen } from "@mountain-rescue/core/alarm/status";
import { SECOND } from "@mountain-rescue/core/time";

import { createAlarmSender } from "./alarm/createAlarmSender.js";
import { createRecorder } from "./routes/createRecorder.js";
import { createRouteList } from "./routes/createRouteList.js";
import { createRouteStore } from "./routes/createRouteStore.js";
import { createUploader } from "./routes/createUploader.js";
import { createDocuments } from "./storage/documents.js";
import { waitAtMost } from "./support/timer.js";

const LOAD_GRACE_MS = 10 * SECOND;

/**
 * All that belongs to one sign-in. `close()` aborts the signal that every part
 * is given, so nothing of one person's is sent or stored under the next.
 */
export function createAccount({ lastFix, ...given }) {
  const { clock, log, onDemands } = given;
  const lifetime = new AbortController();
  const { signal } = lifetime;
  const documents = createDocuments(given);
  const onSet = (listener) =>
    signal.addEventListener("abort", clock.onSet(listener));
  const parts = {
    ...given,
    clock: { ...clock, onSet },
    fixes: lastFix.observable,
    documents,
    signal,
  };

  const store = createRouteStore(parts);
  const uploader = createUploader({ ...parts, store });
  const recorder = createRecorder({ ...parts, store, uploader });
  const routes = createRouteList({ ...parts, store, uploader });
  const alarm = createAlarmSender({ ...parts, onChange: coordinate });
  let isLoaded = false;
  let hasDemanded = false;

  function coordinate() {
    if (signal.aborted) return;
    uploader.followAlarm({
      needsTheLink: alarm.needsTheLink(),
      isOpen: isOpen(alarm.getState().current?.status),
    });
    const demands = {
      alarm: alarm.needsLocation(),
      route: recorder.needsLocation(),
    };
    // Android cannot restart the task from the background, so nothing is
    // switched off before it is known what the last run left to do.
    hasDemanded ||= isLoaded || demands.alarm;
    if (hasDemanded) onDemands(demands);
  }

  async function load() {
    const onFault = ({ message }) => log.error("Loading failed", { message });
    await lastFix.keepIn(documents, signal).catch(onFault);
    await alarm.load();
    // An alarm left unsent does not wait for a thousand routes to be read.
    alarm.pump();
    await routes.load().then(recorder.recover).catch(onFault);
    isLoaded = true;
    store.subscribe(coordinate);
    coordinate();
    work();
    routes.restore();
  }

  const work = () =>
    Promise.all([alarm.pump(), recorder.tick(), uploader.pump()]);
  const ready = waitAtMost(clock, LOAD_GRACE_MS, load());

  return {
    alarm,
    recorder,
    routes,
    ready,
    close: () => lifetime.abort(),
    hasUnsent: () => alarm.hasUnsent() || store.hasUnsynced(),

    async pump(reason) {
      if (reason === "reconnected" || reason === "foreground") {
        alarm.wake();
        uploader.wake();
        if (isLoaded) routes.restore();
      }
      await (isLoaded ? work() : alarm.pump());
    },

    async acceptFixes(fixes) {
      fixes.forEach(alarm.offerFix);
      alarm.pump();
      await ready;
      await recorder.acceptFixes(fixes);
    },
  };
}
