import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Dialog from "~/components/Dialog";

export default function CancelButton({ onCancel }) {
  const { t } = useTranslation("alarm");
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        mode="outlined"
        tone="closing"
        icon="close-circle-outline"
        label={t("cancelling.button")}
        onPress={() => setAsking(true)}
        testID="alarm-cancel"
      />
      {isAsking && (
        <Dialog
          title={t("cancelling.question")}
          message={t("cancelling.consequence")}
          confirm={{
            tone: "closing",
            label: t("cancelling.confirm"),
            onPress: onCancel,
          }}
          dismissLabel={t("cancelling.keep")}
          onDismiss={() => setAsking(false)}
        />
      )}
    </>
  );
}
