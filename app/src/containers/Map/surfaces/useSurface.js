import Constants from "expo-constants";
import { Platform } from "react-native";

import NativeSurface from "./NativeSurface";
import SvgSurface from "./SvgSurface";

/** The component that draws the map here, and whether it has more than the schematic. */
export default function useSurface() {
  // Android's map crashes the app if it is mounted without a Google key.
  const hasRealMap =
    Platform.OS === "ios" || Constants.expoConfig.extra.hasGoogleMapsKey;
  return { Surface: hasRealMap ? NativeSurface : SvgSurface, hasRealMap };
}
