import { normalizeFix } from "@mountain-rescue/core/geo/normalizeFix";
import { Platform } from "react-native";

import { createLogger } from "~/lib/logger";

const log = createLogger("location");
const listeners = new Set();

// Android alone measures height from the ellipsoid: 40 to 55 m too high in Italy.
const geoid = () =>
  Platform.OS === "android"
    ? require("@mountain-rescue/core/data/geoid.json")
    : undefined;

/** `listener(fixes)` gets them oldest first, maybe none, and is awaited. */
export function onFixes(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Resolves, once every listener has finished, to whether all of them succeeded. */
export async function deliverFixes(fixes) {
  const results = await Promise.allSettled(
    [...listeners].map(async (listener) => listener(fixes)),
  );
  const failure = results.find(({ status }) => status === "rejected");
  if (failure) log.error("Fixes were not handled", { error: failure.reason });
  return !failure;
}

/** The same for the system's own location objects. */
export function deliverLocations(locations) {
  const options = { now: Date.now(), geoid: geoid() };
  return deliverFixes(
    locations
      .map((location) => normalizeFix(location, options))
      .filter(Boolean)
      .sort((a, b) => a.timestamp - b.timestamp),
  );
}
