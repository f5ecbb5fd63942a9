import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Chip from "~/components/Chip";
import RouteFigures from "~/containers/RouteFigures";
import RouteStatus from "~/containers/RouteStatus";
import useNow from "~/hooks/useNow";
import { formatElapsed } from "~/i18n/format";

function uploadOf({ pointCount, pendingPoints }, uploadFailed) {
  if (uploadFailed) {
    return {
      key: "status.uploadFailed",
      icon: "cloud-off-outline",
      tone: "warning",
    };
  }
  if (pointCount === 0) return { key: "upload.none", icon: "cloud-outline" };
  return pendingPoints > 0
    ? { key: "upload.waiting", icon: "cloud-upload-outline" }
    : { key: "upload.done", icon: "cloud-check-outline" };
}

export default function Progress({
  route,
  elapsedMs,
  runningSince,
  uploadFailed,
}) {
  const { t } = useTranslation("routes");
  const now = useNow();
  const runMs = runningSince === null ? 0 : Math.max(0, now - runningSince);
  const { key, ...look } = uploadOf(route, uploadFailed);

  return (
    <>
      <View style={styles.chips}>
        <RouteStatus route={route} />
        <Chip
          {...look}
          label={t(key, { count: route.pendingPoints })}
          testID="track-upload"
        />
      </View>
      <RouteFigures
        route={route}
        timeLabel={t("figures.elapsed")}
        time={formatElapsed(elapsedMs + runMs)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
});
