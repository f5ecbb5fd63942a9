import { createContext, useContext, useSyncExternalStore } from "react";

export const FeedContext = createContext(null);

export const useFeed = () => useContext(FeedContext);

/** A part of the queue feed's state. `select` must not build a new object. */
export default function useQueue(select) {
  const feed = useFeed();
  return useSyncExternalStore(feed.subscribe, () => select(feed.getState()));
}

/** What the console rings for: alarms oldest first, then stand-downs. */
export function useNeedingAttention() {
  const open = useQueue((queue) => queue.open);
  const standDown = useQueue((queue) => queue.standDown);
  return [...(open ?? []), ...standDown].filter(
    (alarm) => alarm.needsAttention,
  );
}
