import { useState } from "react";
import { useTranslation } from "react-i18next";

import Dialog from "~/components/Dialog";
import { useDraft } from "~/scenes/Console/drafts";

import NoteField from "./NoteField";
import useMove from "./useMove";

/**
 * Asks for the rest of a `move` and sends it with the note. `lacks` says what
 * is still missing, and `neededNote` is the label of a note that must be given.
 */
export default function MoveDialog({
  alarm,
  move,
  lacks,
  neededNote,
  tone,
  footer,
  children,
  onDismiss,
  ...props
}) {
  const { t } = useTranslation("console");
  const { note, excess, dropSent } = useDraft(alarm.id);
  const { run, busy, problem } = useMove(alarm);
  const [wasTried, setTried] = useState(false);
  const missing =
    lacks ||
    (neededNote && !note && t("note.needed")) ||
    (excess > 0 && t("note.tooLong", { count: excess }));

  async function send() {
    setTried(true);
    if (missing || !(await run({ ...move, note: note || undefined }))) return;
    dropSent();
    onDismiss();
  }

  return (
    <Dialog
      title={t(`moves.${move.type}`)}
      problem={(wasTried && missing) || problem}
      confirm={{ label: t(`confirm.${move.type}`), tone, busy, onPress: send }}
      onDismiss={onDismiss}
      testID={`${move.type}-dialog`}
      {...props}
    >
      {children}
      <NoteField
        alarmId={alarm.id}
        label={neededNote || t("note.optional")}
        testID="dialog-note"
      />
      {footer}
    </Dialog>
  );
}
