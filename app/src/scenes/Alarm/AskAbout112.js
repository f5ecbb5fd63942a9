import { useTranslation } from "react-i18next";

import BigButton from "~/components/BigButton";
import Screen from "~/components/Screen";
import Text from "~/components/Text";
import useCall, { EMERGENCY_NUMBER } from "~/hooks/useCall";

import Whereabouts from "./Whereabouts";

export default function AskAbout112({ gps, onAnswer }) {
  const { t } = useTranslation("alarm");
  const call = useCall();
  const answers = (
    <>
      <BigButton
        icon="check"
        label={t("called.yes")}
        onPress={() => onAnswer(true)}
        testID="alarm-called-yes"
      />
      <BigButton
        icon="phone"
        tone="danger"
        label={t("called.callNow")}
        onPress={() => {
          call(EMERGENCY_NUMBER);
          // Opening the dialler is no proof of a call: step 2 asks.
          onAnswer(false);
        }}
        testID="alarm-call-112"
      />
    </>
  );

  return (
    <Screen footer={answers} testID="alarm-step-1">
      <Text variant="display" role="heading" aria-level={2}>
        {t("called.question")}
      </Text>
      <Text>{t("called.why")}</Text>
      <Whereabouts gps={gps} />
    </Screen>
  );
}
