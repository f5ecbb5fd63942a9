import { captureRef } from "react-native-view-shot";

/** A PNG of a view as it is drawn, in base64. */
export const snapshot = (ref) => captureRef(ref, { result: "base64" });
