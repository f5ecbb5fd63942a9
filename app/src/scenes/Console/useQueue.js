import { createContext, useContext, useSyncExternalStore } from "react";

export const FeedContext = createContext(null);

export const useFeed = () => useContext(FeedContext);

/** A part of the queue feed's state. `select` must not build a new object. */
export default function useQueue(select) {
  const feed = useFeed();
  return useSyncExternalStore(feed.subscribe, () => select(feed.getState()));
}
