import { StyleSheet, View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";

/** A reason or a step, as a row of a Card. `children` end the row. */
export default function IconLine({
  icon,
  tone = "closing",
  text,
  variant,
  children,
  testID,
}) {
  return (
    <View style={styles.line}>
      <Icon name={icon} tone={tone} />
      <Text variant={variant} style={styles.text} testID={testID}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  text: { flex: 1 },
});
