import { StyleSheet, View } from "react-native";

import Call112Button from "~/containers/Call112Button";
import Coordinates from "~/containers/Coordinates";
import useLastFix from "~/hooks/useLastFix";

/** What still helps when the app cannot: 112, and a position to read to it. */
export default function EmergencyStrip() {
  const last = useLastFix();
  return (
    <View style={styles.strip}>
      {last.fix && <Coordinates {...last} />}
      <Call112Button />
    </View>
  );
}

const styles = StyleSheet.create({ strip: { gap: 8 } });
