import { Linking } from "react-native";

/**
 * Opens the dialler, which is no proof of a call. False means that this device
 * has none, so show the number. `canOpenURL` is not asked: Android 11 and later
 * answer no even where dialling works.
 */
export const dial = (number) =>
  Linking.openURL(`tel:${number.replace(/[^\d+]/g, "")}`).then(
    () => true,
    () => false,
  );
