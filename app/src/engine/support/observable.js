import { createEmitter } from "./emitter.js";

/** Gives `[observable, update]`, so that only its owner can change the state. */
export function createObservable(initialState) {
  const { subscribe, emit } = createEmitter();
  let state = initialState;

  function update(changes) {
    const differs = ([key, value]) => state[key] !== value;
    if (!Object.entries(changes).some(differs)) return;
    state = { ...state, ...changes };
    emit(state);
  }

  return [{ getState: () => state, subscribe }, update];
}
