import * as Location from "expo-location";

import { deliverLocations } from "./fixFeed";
import { WATCH_OPTIONS } from "./options";

let subscription = null;

export function stopWatcher() {
  subscription?.remove();
  subscription = null;
}

/** The system holds a watcher's fixes back while the app is off screen. */
export async function startWatcher() {
  subscription ??= await Location.watchPositionAsync(
    WATCH_OPTIONS,
    (location) => deliverLocations([location]),
    // iOS ends the stream with its error; forgetting it lets the next start in.
    stopWatcher,
  );
}

/** The system's last fix, however old: better than none for an alarm. */
export async function deliverLastKnown() {
  const location = await Location.getLastKnownPositionAsync();
  if (location) deliverLocations([location]);
}
