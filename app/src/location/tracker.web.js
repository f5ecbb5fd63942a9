import { pretendFix } from "@mountain-rescue/core/track/pretendWalk";

import { canLocate, locationAccess } from "~/permissions/accessStore";
import { recheckLocationAccess } from "~/permissions/locationAccess";

import { deliverFixes, deliverLocations } from "./fixFeed";
import { isPretendWalk } from "./pretend";

export { onFixes } from "./fixFeed";

const PRETEND_STEP_MS = 2000;
const WALK_START_KEY = "pretend-walk-start";

const demands = new Set();
let stopWatching = null;

// Not expo-location's watcher: it mixes up its own ids with the browser's, and
// falls silent once they differ.
function watchBrowser() {
  const id = navigator.geolocation.watchPosition(
    (position) => deliverLocations([position]),
    // The watch outlives a lost signal, and a refusal shows in the permission.
    recheckLocationAccess,
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  return () => navigator.geolocation.clearWatch(id);
}

function watchPretendWalk() {
  // Kept across a reload, so that a route does not jump back to the trailhead.
  const start = Number(sessionStorage.getItem(WALK_START_KEY) ?? Date.now());
  sessionStorage.setItem(WALK_START_KEY, start);
  const step = () => {
    const timestamp = Date.now();
    deliverFixes([{ ...pretendFix(timestamp - start), timestamp }]);
  };
  const timer = setInterval(step, PRETEND_STEP_MS);
  queueMicrotask(step);
  return () => clearInterval(timer);
}

function restart() {
  stopWatching?.();
  stopWatching = null;
  if (demands.size > 0 && canLocate(locationAccess.getState())) {
    stopWatching = isPretendWalk ? watchPretendWalk() : watchBrowser();
  }
}

export async function recheckTracker() {
  restart();
  await recheckLocationAccess();
}

export async function setDemand(name, on) {
  if (on === demands.has(name)) return;
  if (on) demands.add(name);
  else demands.delete(name);
  // A browser that is not moving gives one fix a watch, so each demand gets its own.
  if (on) await recheckTracker();
  else if (demands.size === 0) restart();
}

locationAccess.subscribe(restart);
