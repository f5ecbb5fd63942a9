import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { openSettings, requestForeground } from "~/permissions/locationAccess";

import Page from "./Page";

const ICONS = { refused: "map-marker-off", off: "crosshairs-off" };

/** `cause` is "refused" or "off". The steps are those of this system. */
export default function BlockedPage({ cause, canAskAgain, onContinue }) {
  const { t } = useTranslation("permissions");
  const steps = t(`${cause}.steps.${Platform.OS}`, { returnObjects: true });
  return (
    <Page
      testID="location-blocked"
      topic={cause}
      icon={ICONS[cause]}
      tone="warning"
      lines={Object.fromEntries(
        steps.map((step, index) => [`numeric-${index + 1}-circle`, step]),
      )}
      actions={[
        canAskAgain && {
          testID: "location-allow",
          label: t("refused.askAgain"),
          onPress: requestForeground,
        },
        {
          testID: "location-settings",
          icon: "cog",
          label: t("settings", { context: Platform.OS }),
          onPress: openSettings,
        },
        onContinue && {
          testID: "location-continue",
          label: t("off.continue"),
          onPress: onContinue,
        },
      ]}
    />
  );
}
