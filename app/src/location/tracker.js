import { createLogger } from "~/lib/logger";
import { canLocate, locationAccess } from "~/permissions/accessStore";
import { recheckLocationAccess } from "~/permissions/locationAccess";

import { startUpdates, stopUpdates } from "./backgroundUpdates";
import { deliverLastKnown, startWatcher, stopWatcher } from "./watcher";

export { onFixes } from "./fixFeed";

const log = createLogger("location");
const demands = new Set();
let queue = Promise.resolve();

// A process that the system wakes for the task has no demands until the engine
// has read its database. Stopping the task in that gap would be for good, since
// Android does not allow a start from the background.
let demandsKnown = false;

/** Starts and stops never overlap, and one that fails holds up no other. */
function enqueue(step) {
  queue = queue
    .then(step)
    .catch((error) => log.warn("A location step failed", { error }));
  return queue;
}

function taskPurpose({ background }) {
  if (demands.has("alarm")) return "alarm";
  // Without background permission a route is recorded only on screen.
  return demands.has("route") && background === "granted" ? "route" : null;
}

async function settleTask(afresh) {
  const access = locationAccess.getState();
  const purpose = taskPurpose(access);
  if (purpose) {
    if (canLocate(access)) await startUpdates(purpose, { afresh });
  } else if (demandsKnown) {
    await stopUpdates();
  }
}

// The watcher runs beside the task: on Android the task's fixes pass through
// the job scheduler, and can be late.
async function settleWatcher(afresh) {
  const isWanted = demands.size > 0 && canLocate(locationAccess.getState());
  if (afresh || !isWanted) stopWatcher();
  if (isWanted) await startWatcher();
}

function settle({ afresh = false } = {}) {
  if (locationAccess.getState().foreground === "unknown") {
    enqueue(recheckLocationAccess);
  }
  enqueue(() => settleTask(afresh));
  return enqueue(() => settleWatcher(afresh));
}

// An old fix belongs on the screen and in an alarm, but not in a route.
async function offerLastKnown() {
  const isUseful = demands.size > 0 && !demands.has("route");
  if (isUseful && canLocate(locationAccess.getState())) {
    await deliverLastKnown();
  }
}

/** Says whether "screen", "route" or "alarm" needs fixes. Never rejects. */
export function setDemand(name, on) {
  if (on === demands.has(name)) return queue;
  if (on) demands.add(name);
  else demands.delete(name);
  if (!on && name !== "screen") demandsKnown = true;
  settle();
  return on ? enqueue(offerLastKnown) : queue;
}

/** On return to the app: registering again mends a delivery that has frozen. */
export function recheckTracker() {
  enqueue(recheckLocationAccess);
  return settle({ afresh: true });
}

/** For the task, once the engine has had its turn and so has made its demands. */
export function stopTaskIfUnneeded() {
  demandsKnown = true;
  return settle();
}

locationAccess.subscribe((_access, before) => {
  if (before.foreground !== "unknown") settle({ afresh: true });
});
