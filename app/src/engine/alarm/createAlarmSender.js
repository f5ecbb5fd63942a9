import { hasEnded } from "@mountain-rescue/core/alarm/status";

import { createObservable } from "../support/observable.js";
import { createAlarmLane } from "./createAlarmLane.js";
import { createAlarmStore } from "./createAlarmStore.js";
import { isFollowUp } from "./sharing.js";
import { needsLocation, viewOf } from "./view.js";

export const NO_ALARM_SHOWN = { current: null };

const DEFAULT_DETAILS = { called112: false, tags: [], peopleCount: 1 };

/** One account's alarm. `onChange` hears of anything that the rest of the engine must yield to. */
export function createAlarmSender(parts) {
  const { connection, clock, device, fixes, newId, signal, onChange } = parts;
  const [observable, update] = createObservable(NO_ALARM_SHOWN);
  const store = createAlarmStore(parts);
  let batteryPct = null;
  let isHolding = false;
  let isLoaded = false;

  const readings = () => ({ fix: fixes.getState().latest, batteryPct });
  const lane = createAlarmLane({ ...parts, store, readings });

  // Never awaited before a request: the last reading is good enough.
  const readBattery = () =>
    device.batteryPct().then(
      (pct) => (batteryPct = pct),
      () => (batteryPct = null),
    );

  store.subscribe((before) => {
    const state = store.getState();
    const current = viewOf(state);
    const shown = observable.getState().current;
    if (JSON.stringify(current) !== JSON.stringify(shown)) update({ current });
    if (before.press && !before.press.parked && state.press?.parked) {
      device.notify("alarmUnsent");
    }
    if (state.press || state.sharing) readBattery();
    // A press that merged elsewhere, or one from another phone, may still be open.
    if (hasEnded(current?.status) && !hasEnded(shown?.status)) lane.wantCheck();
    onChange();
  });

  /** What the user does goes ahead of any request in flight. */
  function act(event) {
    const before = store.getState();
    store.dispatch(event);
    if (store.getState() !== before) lane.interrupt();
    return lane.pump();
  }

  function hold(on) {
    isHolding = on;
    if (on) readBattery();
    onChange();
  }

  const stopListening = [
    connection.socket.on("close", lane.pump),
    connection.socket.on("alarm:status", ({ id, version }) => {
      const { alarm } = store.getState();
      const isOld = alarm?.id === id && version <= alarm.version;
      if (isOld || !(isLoaded || alarm)) return;
      lane.wantCheck();
      lane.pump();
    }),
  ];
  signal.addEventListener("abort", () => {
    stopListening.forEach((stop) => stop());
    const { press } = store.getState();
    if (press && press.parked !== "askFirst") device.notify("alarmUnsent");
  });

  return {
    ...observable,
    holdBegan: () => hold(true),
    holdReleased: () => hold(false),
    retry: () => act({ type: "retryAsked" }),
    cancel: () => act({ type: "cancelAsked" }),
    dismiss: () => store.dispatch({ type: "dismissed" }),

    press(given) {
      isHolding = false;
      const details = { ...DEFAULT_DETAILS, ...given };
      return act({ type: "pressed", id: newId(), details });
    },

    async load() {
      readBattery();
      await store.load();
      isLoaded = true;
      lane.wantCheck();
    },

    pump: lane.pump,

    wake() {
      store.dispatch({ type: "woken" });
      if (isLoaded) lane.wantCheck();
      lane.hurry();
    },

    offerFix(fix) {
      const now = clock.now();
      const { sharing } = store.getState();
      if (sharing && isFollowUp(sharing, fix, now)) {
        store.dispatch({ type: "positionTaken", fix });
      }
    },

    needsLocation: () =>
      isHolding || needsLocation(store.getState(), clock.now()),

    needsTheLink() {
      const { press } = store.getState();
      // The five seconds of a hold let the modem's buffer empty.
      return isHolding || lane.isSending() || press?.nextTryAt != null;
    },

    hasUnsent() {
      const { press, cancel } = store.getState();
      return Boolean(press || cancel);
    },
  };
}
