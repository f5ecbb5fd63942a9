import { Text as NativeText } from "react-native";

import { textVariants, useTheme } from "~/theme";

// Type that is large already grows less, or a headline would fill the screen.
const MAX_SCALES = { display: 1.6, title: 2 };

/** `tone` is "muted" or one of the theme's tones. */
export default function Text({ variant = "body", tone, style, ...props }) {
  const { colors, tones } = useTheme();
  const color = tones[tone]?.ink ?? colors[tone ?? "text"];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALES[variant]}
      style={[textVariants[variant], { color }, style]}
      {...props}
    />
  );
}
