import {
  closeNeedsNote,
  closeReasonsFor,
} from "@mountain-rescue/core/alarm/moves";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import ChoiceRow from "~/components/ChoiceRow";

import MoveDialog from "./MoveDialog";

export default function CloseDialog({ alarm, onDismiss }) {
  const { t } = useTranslation("console");
  // No reason is chosen beforehand: closing cannot be undone.
  const [closeReason, setCloseReason] = useState(null);
  return (
    <MoveDialog
      alarm={alarm}
      move={{ type: "close", closeReason }}
      message={t("close.help")}
      lacks={!closeReason && t("close.choose")}
      neededNote={closeNeedsNote(closeReason) && t("close.why")}
      tone="closing"
      onDismiss={onDismiss}
    >
      {closeReasonsFor(alarm).map((reason) => (
        <ChoiceRow
          key={reason}
          kind="radio"
          label={t(`closeReasons.${reason}`)}
          checked={reason === closeReason}
          onChange={() => setCloseReason(reason)}
          testID={`close-reason-${reason}`}
        />
      ))}
    </MoveDialog>
  );
}
