import * as Location from "expo-location";
import { AppState, Linking, Platform } from "react-native";

import { locationAccess, reportAccess } from "./accessStore";

export { locationAccess };

const statusOf = ({ status }) => (status === "denied" ? "refused" : status);

function foregroundOf(permission, servicesOn) {
  // First, because iOS also reports "denied" while location is switched off.
  if (!servicesOn) return "off";
  const isApproximate =
    permission.ios?.accuracy === "reduced" ||
    permission.android?.accuracy === "coarse";
  return permission.granted && isApproximate
    ? "approximate"
    : statusOf(permission);
}

/** Reads the system's settings again. It never shows a prompt. */
export async function recheckLocationAccess() {
  const [servicesOn, foreground, background] = await Promise.all([
    Location.hasServicesEnabledAsync(),
    Location.getForegroundPermissionsAsync(),
    // Rejects in a build without that permission, such as Expo Go.
    Location.getBackgroundPermissionsAsync().then(
      statusOf,
      () => "unsupported",
    ),
  ]);
  reportAccess({
    foreground: foregroundOf(foreground, servicesOn),
    background,
    canAskAgain: foreground.canAskAgain,
  });
}

export async function requestForeground() {
  await Location.requestForegroundPermissionsAsync();
  await recheckLocationAccess();
}

export async function requestBackground() {
  await Location.requestBackgroundPermissionsAsync();
  await recheckLocationAccess();
}

/** Opens the page of the system's settings that is nearest to the problem. */
export function openSettings() {
  const isOff = locationAccess.getState().foreground === "off";
  return isOff && Platform.OS === "android"
    ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
    : Linking.openSettings();
}

AppState.addEventListener("change", (state) => {
  if (state === "active") recheckLocationAccess();
});
// Android's quick settings switch location without the app leaving the screen.
AppState.addEventListener("focus", recheckLocationAccess);
