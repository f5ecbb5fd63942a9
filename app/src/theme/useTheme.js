import { useColorScheme } from "react-native";

import { darkTheme, lightTheme } from "./themes";

export default function useTheme() {
  return useColorScheme() === "dark" ? darkTheme : lightTheme;
}
