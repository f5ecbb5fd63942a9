import * as Haptics from "expo-haptics";

/** One second of the hold. Heavy, to be felt through a glove. */
export const tick = () =>
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy);

export const confirm = () =>
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
