import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import useCopy from "~/hooks/useCopy";
import { TOUCH_SIZE } from "~/theme";

const AXES = ["latitude", "longitude"];

/** A formatted position as two columns, which a tap copies. The `isMain` row names them. */
export default function CoordinateRow({ text, isMain, testID }) {
  const { t } = useTranslation("position");
  const copy = useCopy();
  return (
    <Touchable
      role="button"
      style={styles.row}
      onPress={() => copy(text)}
      accessibilityHint={t("copyCoordinates")}
      testID={testID}
    >
      <View style={styles.columns}>
        {text.split(", ").map((angle, i) => (
          <View key={AXES[i]} style={styles.column}>
            {isMain && (
              <Text variant="caption" tone="muted">
                {t(AXES[i])}
              </Text>
            )}
            <Text
              variant={isMain ? "display" : "strong"}
              testID={`${testID}-${AXES[i]}`}
            >
              {angle}
            </Text>
          </View>
        ))}
      </View>
      <Icon name="content-copy" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  // With large text the longitude drops to a line of its own.
  columns: { flex: 1, flexDirection: "row", flexWrap: "wrap" },
  column: { minWidth: "50%", paddingRight: 4 },
});
