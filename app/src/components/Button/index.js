import { ActivityIndicator, StyleSheet } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { TOUCH_SIZE, radius, useTheme } from "~/theme";

/**
 * `mode` is "filled", "outlined" or "text". Paper's button cuts its label to
 * one line, which long translations and large type do not fit.
 */
export default function Button({
  label,
  icon,
  tone = "primary",
  mode = "filled",
  busy = false,
  disabled = false,
  style,
  ...props
}) {
  const { colors, tones } = useTheme();
  const { fill, on, ink } = tones[tone];
  const color = mode === "filled" ? on : ink;
  const look = {
    filled: { backgroundColor: fill },
    outlined: { backgroundColor: colors.surface, borderColor: ink },
  }[mode];

  return (
    <Touchable
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, look, style]}
      {...props}
    >
      {busy && <ActivityIndicator color={color} aria-hidden />}
      {!busy && icon && <Icon name={icon} size={22} color={color} />}
      <Text
        variant="strong"
        style={[styles.label, { color }]}
        maxFontSizeMultiplier={2}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: "transparent",
  },
  label: { flexShrink: 1, textAlign: "center" },
});
