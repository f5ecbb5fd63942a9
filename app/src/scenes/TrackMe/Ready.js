import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Banner from "~/components/Banner";
import Button from "~/components/Button";
import Text from "~/components/Text";

/** Before Start, or after the 12-hour cap has saved a route. */
export default function Ready({ cappedRouteId }) {
  const { t } = useTranslation("routes");
  const navigation = useNavigation();

  if (cappedRouteId) {
    return (
      <Banner
        icon="timer-sand-complete"
        title={t("track.cappedTitle")}
        message={t("track.capped")}
        testID="track-capped"
      >
        <Button
          label={t("track.openCapped")}
          mode="outlined"
          onPress={() =>
            navigation.navigate("RouteDetail", { id: cappedRouteId })
          }
        />
      </Banner>
    );
  }
  return (
    <View>
      <Text variant="title" role="heading" aria-level={2}>
        {t("track.readyTitle")}
      </Text>
      <Text tone="muted">{t("track.ready")}</Text>
    </View>
  );
}
