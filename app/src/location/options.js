import { Accuracy, ActivityType } from "expo-location";

import i18n from "~/i18n";

export const LOCATION_TASK = "mountain-rescue-location";

/**
 * Android takes the interval and the distance both as minimums, so any distance
 * would silence someone lying still. core decides which fixes a route keeps.
 */
export const WATCH_OPTIONS = {
  accuracy: Accuracy.Highest,
  timeInterval: 3000,
  distanceInterval: 0,
  // Android would ask to turn on network location, and give up on a "no".
  mayShowUserSettingsDialog: false,
};

/** Every option is passed at each start: the system remembers the old ones. */
export const taskOptions = (purpose) => ({
  ...WATCH_OPTIONS,
  // Deferred fixes wait in memory and die with the process.
  deferredUpdatesInterval: 0,
  deferredUpdatesDistance: 0,
  // Left alone, iOS stops when the phone rests and does not start again.
  pausesUpdatesAutomatically: false,
  activityType: ActivityType.Fitness,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: i18n.t(`notices:running.${purpose}.title`),
    notificationBody: i18n.t(`notices:running.${purpose}.body`),
    killServiceOnDestroy: false,
  },
});
