import { StyleSheet, View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";

/** What went wrong, beside the field or button that it concerns. */
export default function Problem({ message }) {
  if (!message) return null;
  return (
    <View role="alert" accessibilityLiveRegion="polite" style={styles.problem}>
      <Icon name="alert-circle" size={20} tone="danger" />
      <Text variant="secondary" tone="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  problem: { flexDirection: "row", gap: 8 },
  message: { flex: 1 },
});
