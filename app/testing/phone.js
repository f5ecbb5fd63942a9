import { freshProcess, hardware } from "./fakes/hardware";

/**
 * The pretend phone's settings, and what the app has done to it. Set
 * `phone.foreground = "refused"`, or read `phone.opened`: fakes/hardware.js
 * lists every field. It is reset before each test.
 */
export const phone = hardware;

/** A fix as expo-location reports one. */
export const systemLocation = ({
  lat = 46.434,
  lon = 11.851,
  accuracyM = 5,
  altitudeM = 2000,
  timestamp = Date.now(),
} = {}) => ({
  coords: {
    latitude: lat,
    longitude: lon,
    accuracy: accuracyM,
    altitude: altitudeM,
    altitudeAccuracy: 8,
  },
  timestamp,
});

/** Runs each registered task as the system would, and waits for it. */
export async function runTasks({ data = null, error = null }) {
  for (const name of [...hardware.registeredTasks.keys()]) {
    await hardware.definedTasks.get(name)({ data, error });
  }
}

/** The GPS finds these fixes. A watcher hears the last, and only on screen. */
export async function receiveFixes(...fixes) {
  const locations = fixes.map(systemLocation);
  hardware.lastKnown = locations.at(-1);
  if (hardware.appState === "active") {
    const watchers = [...hardware.watchers];
    await Promise.all(watchers.map((w) => w.onLocation(hardware.lastKnown)));
  }
  await runTasks({ data: { locations } });
}

/** "active" or "background". */
export function setAppState(state) {
  hardware.appState = state;
  for (const { type, listener } of [...hardware.appStateListeners]) {
    if (type === "change") listener(state);
  }
}

/** Ends the app's process. `require` its modules again to start a new one. */
export function killApp() {
  Object.assign(hardware, freshProcess());
  jest.resetModules();
}
