import { FRESH_FIX_MS, chooseFix } from "@mountain-rescue/core/alarm/chooseFix";

import { createFixAligner } from "./support/fixAligner.js";
import { createObservable } from "./support/observable.js";

const DOCUMENT = "lastFix";

/** The newest fix. It is known while signed out too, to be read to 112. */
export function createFixes(clock) {
  const [observable, update] = createObservable({ latest: null });
  const align = createFixAligner();
  const latest = () => observable.getState().latest;
  const offer = (fixes) => update({ latest: chooseFix([latest(), ...fixes]) });

  clock.onSet((byMs) => {
    if (!latest()) return;
    update({ latest: { ...latest(), timestamp: latest().timestamp + byMs } });
  });

  return {
    observable,

    /** Gives the fixes back oldest first, on the phone's clock. */
    accept(given) {
      const fixes = align(given, clock.now());
      offer(fixes);
      return fixes;
    },

    /** Restores the account's last known fix, and stores each new one until `signal` aborts. */
    async keepIn(documents, signal) {
      const save = () => documents.write(DOCUMENT, latest());
      const reading = documents.read(DOCUMENT);
      if (latest()) save();
      signal.addEventListener("abort", observable.subscribe(save));

      const fix = await reading;
      if (!fix || signal.aborted) return;
      // Dated in the future, the clock was set back: its age is unknown, so it is not fresh.
      const staleAt = clock.now() - FRESH_FIX_MS;
      offer([
        fix.timestamp > clock.now() ? { ...fix, timestamp: staleAt } : fix,
      ]);
    },
  };
}
