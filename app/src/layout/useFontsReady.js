import { OpenSans_400Regular } from "@expo-google-fonts/open-sans/400Regular";
import { OpenSans_600SemiBold } from "@expo-google-fonts/open-sans/600SemiBold";
import { OpenSans_700Bold } from "@expo-google-fonts/open-sans/700Bold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";

SplashScreen.preventAutoHideAsync();

/** Holds the splash until the fonts load, or fail: the app opens either way. */
export default function useFontsReady() {
  const [loaded, error] = useFonts({
    OpenSans_400Regular,
    OpenSans_600SemiBold,
    OpenSans_700Bold,
    ...MaterialCommunityIcons.font,
  });
  const isReady = loaded || Boolean(error);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  return isReady;
}
