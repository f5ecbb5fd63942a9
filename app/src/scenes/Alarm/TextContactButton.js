import { formatDecimal } from "@mountain-rescue/core/geo/formatCoordinates";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import { formatMoment } from "~/i18n/format";
import { canComposeSms, composeSms } from "~/lib/sms-composer";
import { useFixes, useSession } from "~/stores";

/** An SMS often gets through where data does not. */
export default function TextContactButton() {
  const { t } = useTranslation("alarm");
  const contact = useSession(({ user }) => user?.emergencyContactPhone);
  const [canText, setCanText] = useState(false);

  useEffect(() => {
    canComposeSms().then(setCanText);
  }, []);

  // The text keeps to plain letters, so that it goes as a single SMS.
  function compose() {
    const fix = useFixes.getState().latest;
    const text = fix
      ? t("sms.withPosition", {
          position: formatDecimal(fix),
          time: formatMoment(fix.timestamp, Date.now()),
        })
      : t("sms.withoutPosition");
    composeSms(contact, text);
  }

  if (!canText) return null;
  return (
    <Button
      icon="message-alert"
      label={t(contact ? "sms.toContact" : "sms.toAnyone")}
      onPress={compose}
      testID="alarm-sms"
    />
  );
}
