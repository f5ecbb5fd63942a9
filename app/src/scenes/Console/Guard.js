import ErrorBoundary from "react-native-error-boundary";

import { createLogger } from "~/lib/logger";

const log = createLogger("console");
const logFault = (error) => log.error("could not draw", { error: error.name });

/** A fault in drawing one alarm must not take the queue and the ringing with it. */
export default function Guard({ fallback, children }) {
  return (
    <ErrorBoundary FallbackComponent={fallback} onError={logFault}>
      {children}
    </ErrorBoundary>
  );
}
