import { useState } from "react";
import { useTranslation } from "react-i18next";

import Dialog from "~/components/Dialog";

/** A console that turns into the personal area must not pass for a quiet shift. */
export default function RoleLost({ isOperator }) {
  const { t } = useTranslation("signIn");
  const [wasOperator, setWasOperator] = useState(false);
  if (isOperator && !wasOperator) setWasOperator(true);

  if (isOperator || !wasOperator) return null;
  return (
    <Dialog
      title={t("error.not_permitted")}
      message={t("roleLost.message")}
      dismissLabel={t("roleLost.understood")}
      onDismiss={() => setWasOperator(false)}
      testID="role-lost"
    />
  );
}
