import { MINUTE } from "@mountain-rescue/core/time";

import { insertPoints } from "../storage/points.js";
import { createObservable } from "../support/observable.js";
import { createTimer } from "../support/timer.js";
import { routeOf, validName } from "./record.js";
import * as recording from "./recording.js";

const SILENCE_MS = 5 * MINUTE;
const UNSTORED_FIXES_MAX = 2000;

/** The elapsed time is `elapsedMs`, plus the time since `runningSince` unless that is null. */
export const NOT_RECORDING = {
  route: null,
  elapsedMs: 0,
  runningSince: null,
  interrupted: false,
  silent: false,
  uploadFailed: false,
  storageFailed: false,
  cappedRouteId: null,
};

export function createRecorder(parts) {
  const { clock, store, uploader, device, fixes, newId, signal, log } = parts;
  const [observable, update] = createObservable(NOT_RECORDING);
  const timer = createTimer(clock, () => tick());
  let unstored = [];

  function publish() {
    const record = store.live();
    const { cappedRouteId } = observable.getState();
    if (!record) return update({ ...NOT_RECORDING, cappedRouteId });
    const { bankedMs, runningSince } = record.live;
    update({
      route: routeOf(record),
      elapsedMs: bankedMs,
      runningSince:
        runningSince === null ? null : runningSince - record.aheadMs,
      uploadFailed: uploader.getState().failed,
    });
  }

  const change = (apply) =>
    store.update(store.live()?.id, (record, sql) =>
      record.live ? apply(record, sql) : record,
    );

  async function command(apply) {
    await change(apply);
    update({ interrupted: false });
    await tick();
    uploader.flush();
  }

  async function cap({ id }) {
    // Asked again in the queue's turn, behind any correction of the clock.
    await change((record) =>
      clock.now() >= recording.capAt(record)
        ? recording.capped(record)
        : record,
    );
    if (store.live()) return tick();
    if (observable.getState().cappedRouteId === id) return;
    update({ cappedRouteId: id });
    device.notify("routeCapped");
    uploader.flush();
  }

  async function tick() {
    const now = clock.now();
    const record = store.live();
    if (!record || signal.aborted) return timer.clear();
    if (now >= recording.capAt(record))
      return cap(record).catch(onStorageFault);

    const silentAt = recording.isRunning(record)
      ? recording.lastActiveAt(record) + SILENCE_MS
      : Infinity;
    const silent = now >= silentAt;
    if (silent && !observable.getState().silent)
      device.notify("recordingSilent");
    update({ silent });
    timer.set(
      Math.min(recording.capAt(record), silent ? Infinity : silentAt) - now,
    );
  }

  function onStorageFault({ message }) {
    log.error("The route could not be stored", { message });
    update({ storageFailed: true });
  }

  /** Fixes that could not be stored are tried again with the next ones. */
  async function acceptFixes(newFixes) {
    if (!recording.isRunning(store.live())) return;
    const batch = [...unstored, ...newFixes];
    let points = [];
    unstored = [];
    try {
      await change(async (before, sql) => {
        const after = recording.withFixes(before, batch);
        ({ points } = after);
        if (points.length === 0) return before;
        await insertPoints(sql, before.id, points, { uploaded: false });
        return after.record;
      });
    } catch (error) {
      unstored = [...batch, ...unstored].slice(-UNSTORED_FIXES_MAX);
      return onStorageFault(error);
    }
    if (points.length > 0) update({ storageFailed: false });
    points.forEach(parts.onPoint);
  }

  function takeFixInHand() {
    const { latest } = fixes.getState();
    return acceptFixes(latest ? [latest] : []);
  }

  async function followClock(byMs) {
    if (!store.live()) return;
    const shift = (record) => recording.withClockSet(record, byMs);
    await change(shift).catch(onStorageFault);
  }

  store.subscribe(publish);
  uploader.subscribe(publish);
  clock.onSet(followClock);
  signal.addEventListener("abort", timer.clear);

  return {
    ...observable,
    acceptFixes,
    tick,
    needsLocation: () => recording.isRunning(store.live()),
    pause: () => command((record) => recording.paused(record, clock.now())),
    setShared: (on) => command((record) => recording.withSharing(record, on)),

    async resume() {
      await command((record) => recording.resumed(record, clock.now()));
      await takeFixInHand();
    },

    async start(defaultName) {
      const route = { id: newId(), name: validName(defaultName) };
      await store.transact(() =>
        store.live() ? [] : [[route.id, recording.started(route, clock.now())]],
      );
      unstored = [];
      update({ cappedRouteId: null });
      await takeFixInHand();
      await tick();
      uploader.flush();
    },

    async stop(text) {
      const name = validName(text);
      const id = store.live()?.id ?? observable.getState().cappedRouteId;
      await acceptFixes([]);
      await command((record) => recording.stopped(record, name, clock.now()));
      return id;
    },

    /**
     * After a short break, as when the system relaunches the app for a fix,
     * recording carries on. After a long one the person may be anywhere, so
     * the route waits, paused, to be continued or saved.
     */
    async recover() {
      const record = store.live();
      if (!recording.isRunning(record)) return;
      const lastActiveAt = recording.lastActiveAt(record);
      const breakMs = clock.now() - lastActiveAt;
      if (breakMs < -MINUTE) await followClock(breakMs);
      if (Math.abs(breakMs) < SILENCE_MS) return;
      await change((live) =>
        recording.paused(live, recording.lastActiveAt(live)),
      );
      update({ interrupted: true });
      if (clock.now() < recording.capAt(store.live()))
        device.notify("recordingSilent");
    },
  };
}
