import { formatPhone } from "@mountain-rescue/core/account/phone";
import { SIGN_IN_CODE_LENGTH } from "@mountain-rescue/core/limits";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Problem from "~/components/Problem";
import Text from "~/components/Text";
import TextField from "~/components/TextField";
import useAction from "~/hooks/useAction";
import useServices from "~/hooks/useServices";
import { showToast } from "~/stores";

export default function CodeStep({ phone, onChangeNumber }) {
  const { t, i18n } = useTranslation("signIn");
  const { session } = useServices().connection;
  const [code, setCode] = useState("");
  const isComplete = code.length === SIGN_IN_CODE_LENGTH;

  const verify = useAction(() => session.verifyCode(phone, code));
  const resend = useAction(async () => {
    await session.requestCode(phone, i18n.language);
    showToast(t("codeResent"));
  });

  return (
    <>
      <Text variant="display" role="heading" aria-level={2}>
        {t("codeTitle")}
      </Text>
      <Text>
        {t("codeSent", {
          digits: SIGN_IN_CODE_LENGTH,
          phone: formatPhone(phone).replaceAll(" ", "\u00a0"),
        })}
      </Text>
      <TextField
        label={t("code")}
        value={code}
        // People paste the code with spaces, or the whole message.
        onChangeText={(text) =>
          setCode(text.replace(/\D/g, "").slice(0, SIGN_IN_CODE_LENGTH))
        }
        onSubmitEditing={() => isComplete && verify.run()}
        problem={verify.problem}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        testID="sign-in-code"
      />
      <Button
        icon="login"
        label={t("verify")}
        disabled={!isComplete}
        busy={verify.busy}
        onPress={verify.run}
        testID="sign-in-verify"
      />
      <Button
        mode="outlined"
        label={t("resend")}
        busy={resend.busy}
        onPress={resend.run}
        testID="sign-in-resend"
      />
      <Problem message={resend.problem} />
      <Button
        mode="outlined"
        label={t("changeNumber")}
        onPress={onChangeNumber}
      />
    </>
  );
}
