import { createStore } from "zustand/vanilla";

/**
 * foreground: "unknown" | "undetermined" | "granted" | "approximate" | "refused" | "off"
 * background: "undetermined" | "granted" | "refused" | "unsupported"
 * canAskAgain: whether the system would still show its prompt after a refusal
 */
export const locationAccess = createStore(() => ({
  foreground: "unknown",
  background: "undetermined",
  canAskAgain: false,
}));

/** Tells subscribers only of a real change, since they restart the GPS on one. */
export function reportAccess(access) {
  const known = locationAccess.getState();
  if (Object.keys(access).some((key) => access[key] !== known[key])) {
    locationAccess.setState(access);
  }
}

export const canLocate = ({ foreground }) =>
  foreground === "granted" || foreground === "approximate";

/** False until the settings have been read, unlike `!canLocate`. */
export const cannotLocate = (access) =>
  access.foreground !== "unknown" && !canLocate(access);
