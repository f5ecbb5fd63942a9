import { Text as NativeText } from "react-native";

import { textVariants, useTheme } from "~/theme";

/** `tone` is "muted" or one of the theme's tones. */
export default function Text({ variant = "body", tone, style, ...props }) {
  const { colors, tones } = useTheme();
  const color = tones[tone]?.ink ?? colors[tone ?? "text"];
  return (
    <NativeText style={[textVariants[variant], { color }, style]} {...props} />
  );
}
