import { useState } from "react";

import { createLogger } from "~/lib/logger";
import { hasFlag, setFlag } from "~/storage/flags";

const log = createLogger("permissions");

/**
 * An offer that is open until `close` records an answer. The system cannot tell
 * us: it never sees a "no" on our page, and iOS forgets one at each launch.
 */
export default function useOffer(name) {
  const flag = `${name}-offer-answered`;
  const [isOpen, setOpen] = useState(() => !hasFlag(flag));

  function close() {
    setOpen(false);
    try {
      setFlag(flag);
    } catch (error) {
      log.warn("The answer was not saved", { error });
    }
  }

  return { isOpen, close };
}
