import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import useCopy from "~/hooks/useCopy";

import useHandover from "./useHandover";

export default function CopyHandover({ alarm, ...props }) {
  const { t } = useTranslation("console");
  const copy = useCopy();
  const text = useHandover(alarm);
  return (
    <Button
      mode="outlined"
      icon="content-copy"
      label={t("handover.copy")}
      onPress={() => copy(text)}
      {...props}
    />
  );
}
