import { createEmitter } from "../support/emitter.js";
import { NO_ALARM, reduceAlarm } from "./reducer.js";

const DOCUMENT = "alarm";

/** The reducer's state, copied to SQLite at every change. It works on without SQLite. */
export function createAlarmStore({ clock, documents, signInId, signal, log }) {
  const { subscribe, emit } = createEmitter();
  let state = NO_ALARM;
  let saving = Promise.resolve();

  function dispatch(...events) {
    const at = clock.now();
    const before = state;
    if (signal.aborted) return;
    state = events.reduce(
      (next, event) => reduceAlarm(next, { at, ...event }),
      before,
    );
    if (state === before || !(state.alarm || before.alarm)) return;
    saving = documents.write(DOCUMENT, { state, signInId, savedAt: at });
    emit(before);
  }

  async function load() {
    const saved = await documents.read(DOCUMENT).catch(({ message }) => {
      log.error("The stored alarm could not be read", { message });
    });
    // A press made while SQLite was opening supersedes whatever it holds.
    if (!saved || state.alarm) return;
    dispatch(
      { type: "restored", saved: saved.state },
      { type: "clockSet", byMs: Math.min(0, clock.now() - saved.savedAt) },
      { type: saved.signInId === signInId ? "woken" : "signedInAgain" },
    );
  }

  clock.onSet((byMs) => dispatch({ type: "clockSet", byMs }));

  return {
    getState: () => state,
    /** Listeners are given the state before the change. */
    subscribe,
    dispatch,
    load,
    saved: () => saving,
  };
}
