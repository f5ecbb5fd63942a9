import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Chip from "~/components/Chip";
import useFix from "~/hooks/useFix";
import { isPretendWalk } from "~/location/pretend";
import { useConnectivity } from "~/stores";

const GPS_LOOKS = {
  fix: { icon: "crosshairs-gps", tone: "success" },
  weak: { icon: "crosshairs-question", tone: "warning" },
  none: { icon: "crosshairs-off", tone: "danger" },
};
const DATA_LOOKS = {
  online: { icon: "signal", tone: "success" },
  offline: { icon: "signal-off", tone: "danger" },
};

export default function StatusChips() {
  const { t } = useTranslation("home");
  const { quality } = useFix();
  const data = useConnectivity(({ isOnline }) =>
    isOnline ? "online" : "offline",
  );
  return (
    <View style={styles.chips}>
      <Chip
        {...GPS_LOOKS[quality]}
        label={t(`gpsChip.${quality}`)}
        testID="home-gps"
      />
      <Chip
        {...DATA_LOOKS[data]}
        label={t(`dataChip.${data}`)}
        testID="home-data"
      />
      {isPretendWalk && (
        <Chip icon="walk" tone="warning" label={t("pretendWalk")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
});
