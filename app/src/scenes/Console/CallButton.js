import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import useCall from "~/hooks/useCall";

/** Shows whom it calls, or else the number, to be dialled on a desk phone. */
export default function CallButton({ number, shown = number, ...props }) {
  const { t } = useTranslation("console");
  const call = useCall();
  return (
    <Button
      mode="outlined"
      icon="phone"
      label={t("call", { whom: shown })}
      onPress={() => call(number)}
      {...props}
    />
  );
}
