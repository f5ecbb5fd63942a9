import { StyleSheet, View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { radius, useTheme } from "~/theme";

const ICONS = {
  danger: "alert-circle",
  warning: "alert",
  success: "check-circle",
};

/** A message in a tone. `loud` fills it; `children` are buttons beneath it. */
export default function Banner({
  tone = "primary",
  icon = ICONS[tone] ?? "information",
  title,
  message,
  loud = false,
  children,
  style,
  testID,
}) {
  const { colors, tones } = useTheme();
  const { fill, on, ink, tint } = tones[tone];
  return (
    <View
      testID={testID}
      role={tone === "danger" ? "alert" : "status"}
      style={[styles.banner, { backgroundColor: loud ? fill : tint }, style]}
    >
      <View style={styles.line}>
        <Icon name={icon} color={loud ? on : ink} />
        <View style={styles.words}>
          {title && (
            <Text variant="strong" style={{ color: loud ? on : ink }}>
              {title}
            </Text>
          )}
          {message && (
            <Text
              variant="secondary"
              style={{ color: loud ? on : colors.text }}
            >
              {message}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: 8, padding: 12, borderRadius: radius.card },
  line: { flexDirection: "row", gap: 12 },
  words: { flex: 1, justifyContent: "center", gap: 2 },
});
