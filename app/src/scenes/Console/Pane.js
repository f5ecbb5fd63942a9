import { useEffect, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import usePanes from "./usePanes";

/**
 * The page of a case or a route: `work` beside `place` where there is room,
 * and `record` under `work`. In one column the order is work, place, record.
 */
export default function Pane({ head, work, place, record, testID }) {
  const { hasTwoColumns } = usePanes();
  const top = useRef(null);
  // The next Tab then reaches the first action, not the rest of the queue.
  useEffect(() => top.current.focus(), []);

  return (
    <ScrollView
      contentContainerStyle={styles.page}
      keyboardShouldPersistTaps="handled"
      testID={testID}
    >
      <View ref={top} tabIndex={-1} style={styles.head}>
        {head}
      </View>
      <View style={styles.columns}>
        <View style={styles.column}>
          {work}
          {!hasTwoColumns && place}
          {record}
        </View>
        {hasTwoColumns && <View style={styles.column}>{place}</View>}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    width: "100%",
    maxWidth: 1400,
    alignSelf: "center",
    gap: 12,
    padding: 16,
  },
  head: { gap: 8, outlineWidth: 0 },
  columns: { flexDirection: "row", gap: 16 },
  column: { flex: 1, gap: 12 },
});
