import * as SecureStore from "expo-secure-store";

// The default class is unreadable while an iPhone is locked, which is just
// when the background task needs the token.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/**
 * Keys hold letters, digits, ".", "-" and "_". `read` resolves to null for a
 * missing key; a rejection means "try later", never "signed out".
 */
export default {
  read: (key) => SecureStore.getItemAsync(key, OPTIONS),
  write: (key, text) => SecureStore.setItemAsync(key, text, OPTIONS),
  remove: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
