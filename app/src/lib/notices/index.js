import * as Notifications from "expo-notifications";
import { Vibration } from "react-native";

import i18n from "~/i18n";
import { createLogger } from "~/lib/logger";

const CHANNEL_ID = "safety";
const VIBRATION_MS = [0, 600, 300, 600, 300, 600];
const log = createLogger("notices");
const logFailure = (error) => log.warn("A notice failed", { error });

// By default a notice is dropped while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android shows neither a notice nor its permission prompt without a channel.
const openChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t("notices:channel"),
    importance: Notifications.AndroidImportance.MAX,
    vibrationPattern: VIBRATION_MS,
  });

// Not by `status`: Android 13 says "denied" before it has ever asked.
export async function canAskToNotify() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  return !granted && canAskAgain;
}

/** Shows the system's prompt, unless it was already answered for good. */
export const askToNotify = () =>
  openChannel()
    .then(() => Notifications.requestPermissionsAsync())
    .catch(logFailure);

/** Vibrates and shows a notice, replacing the last of its kind. Never rejects. */
export function notify(kind) {
  // Felt even by someone who refused notifications.
  Vibration.vibrate(VIBRATION_MS);
  return openChannel()
    .then(() =>
      Notifications.scheduleNotificationAsync({
        identifier: kind,
        content: {
          title: i18n.t(`notices:${kind}.title`),
          body: i18n.t(`notices:${kind}.body`),
          sound: true,
        },
        trigger: { channelId: CHANNEL_ID },
      }),
    )
    .catch(logFailure);
}

/** Takes back a notice that is no longer true. */
export const withdrawNotice = (kind) =>
  Notifications.dismissNotificationAsync(kind).catch(logFailure);
