import { useTranslation } from "react-i18next";

import MoveDialog from "./MoveDialog";

export default function TakeoverDialog({ alarm, onDismiss }) {
  const { t } = useTranslation("console");
  return (
    <MoveDialog
      alarm={alarm}
      move={{ type: "takeover" }}
      message={t("takeoverHelp", {
        ownerName: alarm.operatorName ?? t("anotherOperator"),
      })}
      onDismiss={onDismiss}
    />
  );
}
