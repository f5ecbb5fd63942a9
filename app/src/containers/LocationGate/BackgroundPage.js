import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { askToNotify } from "~/lib/notices";
import { requestBackground } from "~/permissions/locationAccess";

import Page from "./Page";

export default function BackgroundPage({ onAnswered }) {
  const { t } = useTranslation("permissions");

  // Notices first: answering the location prompt takes this page away.
  async function ask() {
    await askToNotify();
    await requestBackground().finally(onAnswered);
  }

  return (
    <Page
      testID="location-background"
      topic="background"
      icon="map-marker-path"
      lines={{
        "bell-ring": t("background.notices"),
        "cellphone-lock": t(`background.choose.${Platform.OS}`),
        "battery-heart-variant": t(`background.battery.${Platform.OS}`),
      }}
      actions={[
        {
          testID: "location-background-allow",
          label: t("continue"),
          onPress: ask,
        },
        {
          testID: "location-background-skip",
          label: t("background.skip"),
          onPress: onAnswered,
        },
      ]}
    />
  );
}
