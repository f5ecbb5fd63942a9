import { StyleSheet, View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";

/** One reason or one step, as a row of a Card. */
export default function Line({ icon, text }) {
  return (
    <View style={styles.line}>
      <Icon name={icon} tone="closing" />
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 12, padding: 12 },
  text: { flex: 1 },
});
