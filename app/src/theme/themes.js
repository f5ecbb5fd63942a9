import { DefaultTheme } from "@react-navigation/native";
import {
  MD3DarkTheme,
  MD3LightTheme,
  configureFonts,
} from "react-native-paper";

import { radius } from "./metrics";
import { dark, light } from "./palettes";
import { fonts } from "./typography";

const paperFonts = configureFonts({
  config: { fontFamily: fonts.regular, fontWeight: "400", letterSpacing: 0 },
});

/** One palette feeds our components, Paper and the navigator. */
function buildTheme({ tones, ...colors }, paperBase) {
  const paper = {
    ...paperBase,
    roundness: radius.field,
    fonts: paperFonts,
    colors: {
      ...paperBase.colors,
      primary: tones.primary.fill,
      onPrimary: tones.primary.on,
      error: tones.danger.ink,
      background: colors.page,
      surface: colors.surface,
      surfaceVariant: colors.surfaceVariant,
      onSurface: colors.text,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      outlineVariant: colors.divider,
      backdrop: colors.backdrop,
    },
  };
  const navigation = {
    ...DefaultTheme,
    dark: paperBase.dark,
    colors: {
      primary: tones.primary.ink,
      background: colors.page,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: tones.danger.fill,
    },
  };
  return { isDark: paperBase.dark, colors, tones, paper, navigation };
}

export const lightTheme = buildTheme(light, MD3LightTheme);
export const darkTheme = buildTheme(dark, MD3DarkTheme);
