import { hardware } from "./hardware";

export default {
  get currentState() {
    return hardware.appState;
  },
  addEventListener(type, listener) {
    const entry = { type, listener };
    hardware.appStateListeners.add(entry);
    return { remove: () => hardware.appStateListeners.delete(entry) };
  },
};
