import { isPretendWalk } from "~/location/pretend";

import { locationAccess, reportAccess } from "./accessStore";

export { locationAccess };

// The prompt itself is not timed; this only ends the wait for a first fix.
const FIX_WAIT_MS = 3000;

// After a dismissed prompt or a one-time grant, browsers still say "prompt".
let lastAnswer = "undetermined";
let permission = null;

async function readForeground() {
  if (isPretendWalk) return "granted";
  permission = await navigator.permissions.query({ name: "geolocation" });
  permission.onchange = recheckLocationAccess;
  const decided = { granted: "granted", denied: "refused" };
  return decided[permission.state] ?? lastAnswer;
}

export async function recheckLocationAccess() {
  const foreground = await readForeground();
  reportAccess({
    foreground,
    background: "unsupported",
    canAskAgain: permission?.state === "prompt",
  });
}

export async function requestForeground() {
  lastAnswer = await new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      () => resolve("granted"),
      (error) =>
        resolve(error.code === error.PERMISSION_DENIED ? "refused" : "granted"),
      { timeout: FIX_WAIT_MS, maximumAge: Infinity },
    ),
  );
  await recheckLocationAccess();
}

export const requestBackground = recheckLocationAccess;

/** A page cannot open the browser's settings, so it looks at them again. */
export const openSettings = recheckLocationAccess;

window.addEventListener("focus", recheckLocationAccess);
