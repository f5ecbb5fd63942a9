import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Card from "~/components/Card";
import { requestForeground } from "~/permissions/locationAccess";

import Line from "./Line";
import Page from "./Page";

export default function ReasonPage() {
  const { t } = useTranslation("permissions");
  return (
    <Page
      testID="location-reason"
      icon="map-marker-radius"
      title={t("reason.title")}
      message={t("reason.message")}
      actions={
        <Button
          testID="location-allow"
          label={t("continue")}
          onPress={() => requestForeground()}
        />
      }
    >
      <Card>
        <Line icon="crosshairs-gps" text={t("reason.precise")} />
        <Line icon="shield-lock" text={t("reason.private")} />
      </Card>
    </Page>
  );
}
