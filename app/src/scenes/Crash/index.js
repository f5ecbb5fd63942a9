import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import Screen from "~/components/Screen";
import EmergencyStrip from "~/containers/EmergencyStrip";
import useServices from "~/hooks/useServices";
import Header from "~/navigation/Header";

export default function Crash({ resetError }) {
  const { t } = useTranslation();
  const { isPhone } = useServices();
  return (
    <>
      <Header title={t("appName")} />
      <Screen footer={isPhone && <EmergencyStrip />} testID="crash">
        <EmptyState
          icon="alert-octagon"
          tone="danger"
          title={t("crash.title")}
          message={isPhone && t("crash.message")}
        >
          <Button
            icon="restart"
            label={t("crash.restart")}
            onPress={resetError}
          />
        </EmptyState>
      </Screen>
    </>
  );
}
