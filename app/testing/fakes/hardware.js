/** A phone with every permission given, and nothing stored on it. */
const freshPhone = () => ({
  appState: "active",
  locked: false,
  batteryLevel: 0.8,
  hasSim: true,

  locationOn: true,
  foreground: "granted",
  background: "granted",
  notifications: "granted",
  /** What the user picks in each prompt. */
  answers: {
    foreground: "granted",
    background: "granted",
    notifications: "granted",
  },
  lastKnown: null,
  /** Task name → options. The system keeps these when the app is killed. */
  registeredTasks: new Map(),

  keychain: new Map(),
  databases: new Map(),
  files: new Map(),
  channels: new Map(),

  // What the app has done.
  prompts: [],
  opened: [],
  texts: [],
  sharedFiles: [],
  notices: new Map(),
});

/** What dies with the app's process. */
export const freshProcess = () => ({
  watchers: new Set(),
  definedTasks: new Map(),
  appStateListeners: new Set(),
  players: [],
  wakeLocks: new Set(),
});

// Global, so that it outlives jest.resetModules() as a phone outlives its app.
export const hardware = (globalThis.phoneHardware ??= {
  ...freshPhone(),
  ...freshProcess(),
});

export function resetHardware() {
  Object.assign(hardware, freshPhone());
}
