import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import Button from "~/components/Button";
import Card from "~/components/Card";
import { askToNotify } from "~/lib/notices";
import { requestBackground } from "~/permissions/locationAccess";

import Line from "./Line";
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
      icon="map-marker-path"
      title={t("background.title")}
      message={t("background.message")}
      actions={
        <>
          <Button
            testID="location-background-allow"
            label={t("continue")}
            onPress={ask}
          />
          <Button
            testID="location-background-skip"
            mode="outlined"
            label={t("background.skip")}
            onPress={onAnswered}
          />
        </>
      }
    >
      <Card>
        <Line icon="bell-ring" text={t("background.notices")} />
        <Line
          icon="cellphone-lock"
          text={t(`background.choose.${Platform.OS}`)}
        />
        <Line
          icon="battery-heart-variant"
          text={t(`background.battery.${Platform.OS}`)}
        />
      </Card>
    </Page>
  );
}
