import { StyleSheet, View } from "react-native";

import Card from "~/components/Card";
import Text from "~/components/Text";

/** A row of large values over small labels, each `{testID, label, value, tone?}`. */
export default function Figures({ figures }) {
  return (
    <Card>
      <View style={styles.row}>
        {figures.map(({ label, value, ...text }) => (
          <View key={label} accessible style={styles.figure}>
            <Text variant="title" style={styles.value} {...text}>
              {value}
            </Text>
            <Text variant="caption" tone="muted">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8, padding: 12 },
  figure: { flexGrow: 1, alignItems: "center" },
  value: { fontVariant: ["tabular-nums"] },
});
