import { Platform } from "react-native";

import { hardware } from "./hardware";

export const {
  LocationAccuracy: Accuracy,
  LocationActivityType: ActivityType,
} = jest.requireActual("expo-location/src/Location.types");

const isIos = Platform.OS === "ios";

/** `choice` is "undetermined", "granted", "approximate", "refusedOnce" or "refused". */
function permission(choice) {
  // With location switched off, iOS says that every app is denied.
  const isDenied =
    choice.startsWith("refused") || (isIos && !hardware.locationOn);
  const granted = !isDenied && choice !== "undetermined";
  const isExact = choice !== "approximate";
  return {
    granted,
    status: granted ? "granted" : isDenied ? "denied" : "undetermined",
    canAskAgain: !isDenied || (!isIos && choice === "refusedOnce"),
    ...(isIos
      ? { ios: { accuracy: isExact ? "full" : "reduced" } }
      : {
          android: {
            accuracy: granted ? (isExact ? "fine" : "coarse") : "none",
          },
        }),
  };
}

async function ask(kind) {
  const { granted, canAskAgain } = permission(hardware[kind]);
  if (!granted && canAskAgain) {
    hardware.prompts.push(kind);
    hardware[kind] = hardware.answers[kind];
  }
  return permission(hardware[kind]);
}

function requirePermission() {
  if (!permission(hardware.foreground).granted) {
    throw new Error("Not authorized to use location services");
  }
}

export const hasServicesEnabledAsync = async () => hardware.locationOn;
export const getForegroundPermissionsAsync = async () =>
  permission(hardware.foreground);
export const getBackgroundPermissionsAsync = async () =>
  permission(hardware.background);
export const requestForegroundPermissionsAsync = () => ask("foreground");
export const requestBackgroundPermissionsAsync = () => ask("background");

export async function getLastKnownPositionAsync() {
  requirePermission();
  return hardware.lastKnown;
}

export async function watchPositionAsync(options, onLocation, onError) {
  requirePermission();
  const watcher = { options, onLocation, onError };
  hardware.watchers.add(watcher);
  return { remove: () => hardware.watchers.delete(watcher) };
}

export async function startLocationUpdatesAsync(name, options) {
  requirePermission();
  if (!isIos && options.foregroundService && hardware.appState !== "active") {
    throw new Error("Foreground service cannot be started in the background");
  }
  hardware.registeredTasks.set(name, options);
}

export async function stopLocationUpdatesAsync(name) {
  if (!hardware.registeredTasks.delete(name)) {
    throw new Error(`Task '${name}' not found`);
  }
}

export const hasStartedLocationUpdatesAsync = async (name) =>
  hardware.registeredTasks.has(name);
