import { hardware } from "./hardware";

export async function activateKeepAwakeAsync(tag) {
  hardware.wakeLocks.add(tag);
}

export async function deactivateKeepAwake(tag) {
  hardware.wakeLocks.delete(tag);
}

/** Expo's own development tools call this. */
export function useKeepAwake() {}
