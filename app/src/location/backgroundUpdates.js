import * as Location from "expo-location";
import { AppState } from "react-native";

import { LOCATION_TASK, taskOptions } from "./options";

// What this process last registered. The task itself outlives the process.
let registeredFor = null;

const isRunning = () => Location.hasStartedLocationUpdatesAsync(LOCATION_TASK);

/** Starts the task for "alarm" or "route"; `afresh` registers it again. */
export async function startUpdates(purpose, { afresh }) {
  if (purpose === registeredFor && !afresh) return;
  // Android refuses a start from the background, so a running task is left be.
  if (AppState.currentState === "background" && (await isRunning())) return;
  await Location.startLocationUpdatesAsync(LOCATION_TASK, taskOptions(purpose));
  registeredFor = purpose;
}

export async function stopUpdates() {
  registeredFor = null;
  if (await isRunning()) await Location.stopLocationUpdatesAsync(LOCATION_TASK);
}
