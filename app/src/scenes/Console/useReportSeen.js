import { createContext, useContext, useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

import { useFeed } from "./useQueue";

export const SeenContext = createContext(null);

/**
 * Tells callers "Received by centre", unless the console is hidden. Of the
 * `alarms` that are drawn, `isInView(id)` picks those that the operator can see.
 * Each fetch looks again, which retries a failure, and so does the function given.
 */
export default function useReportSeen(alarms, isInView = () => true) {
  const reportSeen = useContext(SeenContext);
  const feed = useFeed();
  const unseen = alarms
    .filter((alarm) => alarm?.status === "sent")
    .map(({ id }) => id);

  function look() {
    if (AppState.currentState !== "active") return;
    unseen.forEach(async (id) => (await isInView(id)) && reportSeen(id));
  }

  const onChange = useEffectEvent(look);
  const unseenKey = unseen.join();
  useEffect(() => {
    if (!unseenKey) return;
    onChange();
    const returns = AppState.addEventListener("change", () => onChange());
    const stopListening = feed.subscribe(() => onChange());
    return () => {
      returns.remove();
      stopListening();
    };
  }, [feed, unseenKey]);

  return look;
}
