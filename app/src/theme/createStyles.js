import { StyleSheet } from "react-native";

import useTheme from "./useTheme";

/** Turns styles written as a function of the theme into a hook. */
export default function createStyles(describe) {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) {
      sheets.set(theme, StyleSheet.create(describe(theme)));
    }
    return sheets.get(theme);
  };
}
