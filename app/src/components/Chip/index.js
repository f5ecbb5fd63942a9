import { StyleSheet, View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { radius, useTheme } from "~/theme";

export default function Chip({ label, icon, tone = "neutral", testID }) {
  const { tint } = useTheme().tones[tone];
  return (
    <View testID={testID} style={[styles.chip, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
