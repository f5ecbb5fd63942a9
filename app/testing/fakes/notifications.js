import { Platform } from "react-native";

import { hardware } from "./hardware";

export const AndroidImportance = { MAX: 7 };

const isAndroid = Platform.OS === "android";
let handler = null;

export function setNotificationHandler(next) {
  handler = next;
}

export async function setNotificationChannelAsync(id, channel) {
  if (isAndroid) hardware.channels.set(id, channel);
}

export async function getPermissionsAsync() {
  return {
    granted: hardware.notifications === "granted",
    canAskAgain: hardware.notifications !== "refused",
  };
}

export async function requestPermissionsAsync() {
  const canPrompt = !isAndroid || hardware.channels.size > 0;
  if (hardware.notifications === "undetermined" && canPrompt) {
    hardware.prompts.push("notifications");
    hardware.notifications = hardware.answers.notifications;
  }
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync({ identifier, content }) {
  // While the app is open, a notice shows only if its handler says so.
  const isShown =
    hardware.appState !== "active" ||
    (await handler?.handleNotification())?.shouldShowBanner;
  if (hardware.notifications === "granted" && isShown) {
    hardware.notices.set(identifier, content);
  }
  return identifier;
}

export async function dismissNotificationAsync(identifier) {
  hardware.notices.delete(identifier);
}
