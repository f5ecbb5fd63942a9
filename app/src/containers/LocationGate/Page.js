import { StyleSheet, View } from "react-native";

import Icon from "~/components/Icon";
import Screen from "~/components/Screen";
import Text from "~/components/Text";
import EmergencyStrip from "~/containers/EmergencyStrip";
import { radius, useTheme } from "~/theme";

/** The frame of every permission page. */
export default function Page({
  icon,
  tone = "primary",
  title,
  message,
  actions,
  children,
  testID,
}) {
  const { tint } = useTheme().tones[tone];
  return (
    <Screen footer={actions} testID={testID}>
      <View style={styles.head}>
        <View style={[styles.disc, { backgroundColor: tint }]}>
          <Icon name={icon} size={40} tone={tone} />
        </View>
        <Text
          variant="title"
          role="heading"
          aria-level={2}
          style={styles.centred}
        >
          {title}
        </Text>
        <Text tone="muted" style={styles.centred}>
          {message}
        </Text>
      </View>
      {children}
      <EmergencyStrip />
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: "center", gap: 8, paddingVertical: 8 },
  disc: { padding: 16, borderRadius: radius.pill },
  centred: { textAlign: "center" },
});
