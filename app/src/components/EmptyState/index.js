import { StyleSheet, View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";

/** Fills a page that has nothing to list; `children` say what to do next. */
export default function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
  testID,
}) {
  return (
    <View style={styles.page} testID={testID}>
      <Icon name={icon} size={64} tone={tone} />
      <Text variant="title" style={styles.centred}>
        {title}
      </Text>
      {message && (
        <Text tone="muted" style={styles.centred}>
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 12,
    padding: 24,
  },
  centred: { maxWidth: 420, textAlign: "center" },
  actions: { width: "100%", maxWidth: 360, gap: 8, marginTop: 8 },
});
