import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import ErrorBoundary from "react-native-error-boundary";

import BigButton from "~/components/BigButton";
import Screen from "~/components/Screen";
import NoticesOffer from "~/containers/LocationGate/NoticesOffer";
import alarmHeadline from "~/i18n/alarmHeadline";
import { useAlarm, useRecorder } from "~/stores";

import MapPreview from "./MapPreview";
import StatusChips from "./StatusChips";

const NoMap = () => null;

export default function Home({ navigation }) {
  const { t } = useTranslation("home");
  const alarm = useAlarm((state) => state.current);
  const routeStatus = useRecorder(({ route, interrupted }) =>
    interrupted ? "interrupted" : route?.status,
  );

  return (
    <Screen testID="home">
      <StatusChips />
      <View style={styles.buttons}>
        <BigButton
          icon="crosshairs-gps"
          label={t("screens.position")}
          detail={t("position")}
          onPress={() => navigation.navigate("Position")}
          testID="home-position"
        />
        <BigButton
          icon="hiking"
          tone="success"
          label={t("screens.trackMe")}
          detail={t(`track.${routeStatus ?? "idle"}`)}
          onPress={() => navigation.navigate("TrackMe")}
          testID="home-track"
        />
        <BigButton
          icon="alarm-light"
          tone="danger"
          label={t("screens.alarm")}
          detail={alarm ? alarmHeadline(alarm) : t("alarm")}
          onPress={() => navigation.navigate("Alarm")}
          testID="home-alarm"
        />
      </View>
      <NoticesOffer />
      {/* A map that fails must not take the Alarm button with it. */}
      <ErrorBoundary FallbackComponent={NoMap}>
        <MapPreview onPress={() => navigation.navigate("Position")} />
      </ErrorBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({ buttons: { gap: 8 } });
