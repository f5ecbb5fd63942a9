import { defineTask } from "expo-task-manager";

import { createLogger } from "~/lib/logger";

import { deliverLocations } from "./fixFeed";
import { LOCATION_TASK } from "./options";
import { stopTaskIfUnneeded } from "./tracker.js";

const log = createLogger("location");

// The system may load the app for this alone, with no screen. Timers run only
// until it returns, so it waits for the listeners, and calls them even with no
// fix: that is an unsent alarm's one chance to be tried again.
defineTask(LOCATION_TASK, async ({ data, error }) => {
  if (error) log.info("The system has no fix", { code: error.code });
  const handled = await deliverLocations(data?.locations ?? []);
  if (handled) await stopTaskIfUnneeded();
});
