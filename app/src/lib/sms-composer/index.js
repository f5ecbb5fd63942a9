import * as SMS from "expo-sms";

/** Resolves to false in a browser and on a device that cannot text. */
export const canComposeSms = () => SMS.isAvailableAsync();

/** Opens the phone's own composer. With no `to`, the user picks a recipient. */
export const composeSms = (to, text) => SMS.sendSMSAsync(to ? [to] : [], text);
