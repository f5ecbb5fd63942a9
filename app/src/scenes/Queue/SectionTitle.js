import { StyleSheet, View } from "react-native";

import Text from "~/components/Text";

export default function SectionTitle({ title, count }) {
  return (
    <View style={styles.strip}>
      <Text
        variant="heading"
        tone="primary"
        role="heading"
        aria-level={2}
        style={styles.title}
      >
        {title}
      </Text>
      {count > 0 && (
        <Text variant="label" tone="muted">
          {count}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    alignItems: "baseline",
    gap: 8,
    paddingHorizontal: 16,
    paddingTop: 14,
    paddingBottom: 6,
  },
  title: { flex: 1 },
});
