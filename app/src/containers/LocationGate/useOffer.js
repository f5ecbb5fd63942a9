import { useEffect, useState } from "react";

import { createLogger } from "~/lib/logger";
import secrets from "~/storage/secrets";

const log = createLogger("permissions");

/**
 * An offer that is made until `close` records an answer. The system cannot tell
 * us: it never sees a "no" on our page, and iOS forgets one at each launch.
 * `state` is "reading", "due" or "none".
 */
export default function useOffer(name, isRelevant) {
  const key = `offer-answered.${name}`;
  const [state, setState] = useState("reading");

  useEffect(() => {
    if (!isRelevant) return;
    secrets.read(key).then(
      (answered) => setState(answered ? "none" : "due"),
      () => setState("due"),
    );
  }, [key, isRelevant]);

  function close() {
    setState("none");
    secrets
      .write(key, "yes")
      .catch((error) => log.warn("The answer was not saved", { error }));
  }

  return { state: isRelevant ? state : "none", close };
}
