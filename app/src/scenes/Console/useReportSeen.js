import { createContext, useContext, useEffect } from "react";
import { AppState } from "react-native";

export const SeenContext = createContext(null);

/**
 * Reports each alarm once. One report goes at a time, so that a long queue
 * leaves the browser's few connections free for the operator's moves.
 */
export function createSeenReporter(api) {
  const reported = new Set();
  let line = Promise.resolve();
  return (id) => {
    if (reported.has(id)) return;
    reported.add(id);
    line = line
      .then(() => api.post(`/alarms/${id}/events`, { type: "seen" }))
      .catch(() => reported.delete(id));
  };
}

/**
 * Tells the caller "Received by centre" for the `alarms` that are drawn, unless
 * the console is hidden. Each fetch brings a new list, which retries a failure.
 */
export default function useReportSeen(alarms) {
  const reportSeen = useContext(SeenContext);
  useEffect(() => {
    function reportIfVisible() {
      if (AppState.currentState !== "active") return;
      for (const { id, status } of alarms) {
        if (status === "sent") reportSeen(id);
      }
    }
    reportIfVisible();
    const returns = AppState.addEventListener("change", reportIfVisible);
    return () => returns.remove();
  }, [alarms, reportSeen]);
}
