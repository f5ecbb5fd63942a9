import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import Button from "~/components/Button";

export default function OpenAdvice({ current, onSendAgain }) {
  const { t } = useTranslation("alarm");
  return (
    <>
      <Banner
        icon={current.sharingPosition ? "access-point" : "access-point-off"}
        tone={current.sharingPosition ? "primary" : "warning"}
        message={t(current.sharingPosition ? "sharing.on" : "sharing.off")}
        testID="alarm-sharing"
      />
      <Button
        mode="outlined"
        tone="danger"
        icon="alarm-light"
        label={t("changed")}
        onPress={onSendAgain}
        testID="alarm-press-again"
      />
    </>
  );
}
