import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import useCall, { EMERGENCY_NUMBER } from "~/hooks/useCall";

export default function Call112Button() {
  const { t } = useTranslation();
  const call = useCall();
  return (
    <Button
      icon="phone"
      tone="danger"
      label={t("call112")}
      onPress={() => call(EMERGENCY_NUMBER)}
      testID="call-112"
    />
  );
}
