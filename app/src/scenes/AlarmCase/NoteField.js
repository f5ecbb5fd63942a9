import { useTranslation } from "react-i18next";

import TextField from "~/components/TextField";
import { useDraft } from "~/scenes/Console/drafts";

/** A note that is too long is kept and flagged: cutting it would lose words. */
export default function NoteField({ alarmId, problem, ...props }) {
  const { t } = useTranslation("console");
  const { draft, setDraft, excess } = useDraft(alarmId);
  return (
    <TextField
      multiline
      value={draft}
      onChangeText={setDraft}
      problem={excess > 0 ? t("note.tooLong", { count: excess }) : problem}
      {...props}
    />
  );
}
