import { SECOND } from "@mountain-rescue/core/time";
import { useSyncExternalStore } from "react";

const listeners = new Set();
let timer;

// One timer serves every label, so that they all tick together.
function subscribe(listener) {
  if (listeners.size === 0) {
    timer = setInterval(() => listeners.forEach((tick) => tick()), SECOND);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

const wholeSecond = () => Math.floor(Date.now() / SECOND) * SECOND;

/** This device's time, redrawing the caller every second. */
export default function useNow() {
  return useSyncExternalStore(subscribe, wholeSecond);
}
