import { AccessibilityInfo } from "react-native";

/** Has the screen reader say `text` once it has finished its sentence. */
export const announce = (text) =>
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
