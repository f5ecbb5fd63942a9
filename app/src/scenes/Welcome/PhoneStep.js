import { normalizePhone } from "@mountain-rescue/core/account/phone";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import PhoneField, { ITALY } from "~/containers/PhoneField";
import useAction from "~/hooks/useAction";
import useServices from "~/hooks/useServices";

export default function PhoneStep({ onSent }) {
  const { t, i18n } = useTranslation("signIn");
  const { session } = useServices().connection;
  const [country, setCountry] = useState(ITALY);
  const [typed, setTyped] = useState("");
  const [isInvalid, setInvalid] = useState(false);

  const request = useAction(async (phone) => {
    await session.requestCode(phone, i18n.language);
    onSent(phone);
  });

  const withPhone = (next) => () => {
    const phone = normalizePhone(typed, country.cca2);
    setInvalid(!phone);
    if (phone) next(phone);
  };
  const submit = withPhone(request.run);

  return (
    <>
      <PhoneField
        label={t("phone")}
        country={country}
        onCountryChange={setCountry}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        problem={isInvalid ? t("error.invalid_phone") : request.problem}
        testID="sign-in-phone"
      />
      <Button
        icon="message-text"
        label={t("sendCode")}
        busy={request.busy}
        onPress={submit}
        testID="sign-in-send"
      />
      {/* On a weak link the SMS may arrive though the reply does not. */}
      {request.problem && (
        <Button
          mode="outlined"
          label={t("haveCode")}
          onPress={withPhone(onSent)}
          testID="sign-in-have-code"
        />
      )}
    </>
  );
}
