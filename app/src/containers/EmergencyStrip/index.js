import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "~/components/Button";
import Coordinates from "~/containers/Coordinates";
import useCall, { EMERGENCY_NUMBER } from "~/hooks/useCall";
import useLastFix from "~/hooks/useLastFix";

/** What still helps when the app cannot: 112, and a position to read to it. */
export default function EmergencyStrip() {
  const { t } = useTranslation();
  const call = useCall();
  const last = useLastFix();
  return (
    <View style={styles.strip}>
      {last.fix && <Coordinates {...last} />}
      <Button
        icon="phone"
        tone="danger"
        label={t("call112")}
        onPress={() => call(EMERGENCY_NUMBER)}
        testID="call-112"
      />
    </View>
  );
}

const styles = StyleSheet.create({ strip: { gap: 8 } });
