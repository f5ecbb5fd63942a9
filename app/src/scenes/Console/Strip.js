import { StyleSheet, View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { TOUCH_SIZE, radius, useTheme } from "~/theme";

/** A loud bar across the console, with at most one `action`. */
export default function Strip({ tone, icon, title, message, action, testID }) {
  const { fill, on } = useTheme().tones[tone];
  const { label, ...press } = action ?? {};
  return (
    <View style={[styles.strip, { backgroundColor: fill }]} testID={testID}>
      <View
        style={styles.words}
        role="alert"
        accessibilityLiveRegion="assertive"
      >
        <Icon name={icon} size={28} color={on} />
        <View style={styles.lines}>
          <Text variant="heading" style={{ color: on }}>
            {title}
          </Text>
          <Text variant="secondary" style={{ color: on }}>
            {message}
          </Text>
        </View>
      </View>
      {action && (
        <Touchable style={[styles.action, { backgroundColor: on }]} {...press}>
          <Text variant="strong" style={[styles.label, { color: fill }]}>
            {label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  words: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12 },
  lines: { flex: 1 },
  action: {
    minHeight: TOUCH_SIZE,
    maxWidth: "36%",
    justifyContent: "center",
    paddingHorizontal: 14,
    borderRadius: radius.card,
  },
  label: { textAlign: "center" },
});
