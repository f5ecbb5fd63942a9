import { SECOND } from "@mountain-rescue/core/time";
import { useEffect, useState } from "react";

import { createLogger } from "~/lib/logger";

const RETRY_MS = 5 * SECOND;
const log = createLogger("geodata");

/**
 * Makes a hook for something large that no screen should wait for: null at
 * first, then the loaded value, which all its users share. A browser on a weak
 * link may fail to fetch it, so it is tried again for as long as it is wanted.
 */
export default function createLateHook(load) {
  let loading = null;
  let loaded = null;

  return function useLate() {
    const [state, setState] = useState(loaded);

    useEffect(() => {
      if (state) return undefined;
      let isWanted = true;
      let timer = setTimeout(attempt);

      async function attempt() {
        try {
          loaded = { value: await (loading ??= load()) };
          if (isWanted) setState(loaded);
        } catch (error) {
          loading = null;
          log.warn("could not load", { error: error.message });
          if (isWanted) timer = setTimeout(attempt, RETRY_MS);
        }
      }
      return () => {
        isWanted = false;
        clearTimeout(timer);
      };
    }, [state]);

    return state?.value ?? null;
  };
}
