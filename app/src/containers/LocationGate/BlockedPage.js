import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import Button from "~/components/Button";
import Card from "~/components/Card";
import { openSettings, requestForeground } from "~/permissions/locationAccess";

import Line from "./Line";
import Page from "./Page";

const ICONS = { refused: "map-marker-off", off: "crosshairs-off" };

/** `cause` is "refused" or "off". The steps are those of this system. */
export default function BlockedPage({ cause, canAskAgain, onContinue }) {
  const { t } = useTranslation("permissions");
  const steps = t(`${cause}.steps.${Platform.OS}`, { returnObjects: true });
  return (
    <Page
      testID="location-blocked"
      icon={ICONS[cause]}
      tone="warning"
      title={t(`${cause}.title`)}
      message={t(`${cause}.message`)}
      actions={
        <>
          {canAskAgain && (
            <Button
              testID="location-allow"
              label={t("refused.askAgain")}
              onPress={() => requestForeground()}
            />
          )}
          <Button
            testID="location-settings"
            icon="cog"
            mode={canAskAgain ? "outlined" : "filled"}
            label={t("settings", { context: Platform.OS })}
            onPress={() => openSettings()}
          />
          {onContinue && (
            <Button
              testID="location-continue"
              mode="outlined"
              label={t("off.continue")}
              onPress={onContinue}
            />
          )}
        </>
      }
    >
      <Card>
        {steps.map((step, index) => (
          <Line key={step} icon={`numeric-${index + 1}-circle`} text={step} />
        ))}
      </Card>
    </Page>
  );
}
