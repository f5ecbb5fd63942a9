import { Platform } from "react-native";

import { hardware } from "./hardware";

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = "afterFirstUnlock";

function checkKey(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error("Invalid key provided");
}

export async function getItemAsync(key) {
  checkKey(key);
  const item = hardware.keychain.get(key);
  const isSealed =
    Platform.OS === "ios" &&
    hardware.locked &&
    item?.accessible !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
  if (item && isSealed) throw new Error("User interaction is not allowed");
  return item?.value ?? null;
}

export async function setItemAsync(key, value, options) {
  checkKey(key);
  if (typeof value !== "string") throw new Error("Values must be strings");
  // Overwriting keeps the class that the item was first given.
  const { accessible } = hardware.keychain.get(key) ?? {
    accessible: options?.keychainAccessible,
  };
  hardware.keychain.set(key, { value, accessible });
}

export async function deleteItemAsync(key) {
  checkKey(key);
  hardware.keychain.delete(key);
}
