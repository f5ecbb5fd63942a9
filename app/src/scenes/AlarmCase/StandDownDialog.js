import { useTranslation } from "react-i18next";

import MoveDialog from "./MoveDialog";

export default function StandDownDialog({ alarm, onDismiss }) {
  const { t } = useTranslation("console");
  return (
    <MoveDialog
      alarm={alarm}
      move={{ type: "standDown" }}
      message={t("standDownHelp")}
      onDismiss={onDismiss}
    />
  );
}
