import { StyleSheet, View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { TOUCH_SIZE } from "~/theme";

/** A label and its value. With `onPress`, `actionIcon` shows what a tap does. */
export default function FactRow({
  icon,
  label,
  value,
  tone,
  onPress,
  actionIcon = "content-copy",
  testID,
  ...props
}) {
  const Row = onPress ? Touchable : View;
  return (
    <Row style={styles.row} onPress={onPress} {...props}>
      <Icon name={icon} tone="closing" />
      <View style={styles.words}>
        <Text tone="muted">{label}</Text>
        <Text variant="strong" tone={tone} style={styles.value} testID={testID}>
          {value}
        </Text>
      </View>
      {onPress && <Icon name={actionIcon} size={20} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  // A value too long to sit beside its label drops to a line of its own.
  words: { flex: 1, flexDirection: "row", flexWrap: "wrap", columnGap: 12 },
  value: { flexGrow: 1, flexShrink: 1, textAlign: "right" },
});
