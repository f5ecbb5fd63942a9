import { useTranslation } from "react-i18next";

import { requestForeground } from "~/permissions/locationAccess";

import Page from "./Page";

export default function ReasonPage() {
  const { t } = useTranslation("permissions");
  return (
    <Page
      testID="location-reason"
      topic="reason"
      icon="map-marker-radius"
      lines={{
        "crosshairs-gps": t("reason.precise"),
        "shield-lock": t("reason.private"),
      }}
      actions={[
        {
          testID: "location-allow",
          label: t("continue"),
          onPress: requestForeground,
        },
      ]}
    />
  );
}
