import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "~/components/Card";
import Text from "~/components/Text";
import { formatDistance, formatMetres } from "~/i18n/format";

/** A route's three figures in a row. `time` is already worded. */
export default function RouteFigures({ route, timeLabel, time }) {
  const { t } = useTranslation("routes");
  const figures = [
    ["time", timeLabel, time],
    ["distance", t("figures.distance"), formatDistance(route.distanceM)],
    ["ascent", t("figures.ascent"), formatMetres(route.ascentM)],
  ];
  return (
    <Card>
      <View style={styles.row}>
        {figures.map(([id, label, value]) => (
          <View key={id} accessible style={styles.figure}>
            <Text variant="title" style={styles.value} testID={`route-${id}`}>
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
