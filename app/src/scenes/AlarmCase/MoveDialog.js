import { useState } from "react";
import { useTranslation } from "react-i18next";

import Dialog from "~/components/Dialog";
import { joinFacts, nameOf } from "~/scenes/Console/describe";
import { useDraft } from "~/scenes/Console/drafts";
import useQueue from "~/scenes/Console/useQueue";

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
  // On a phone the dialog covers the console's own banner.
  const outage = useQueue(({ dead }) => dead) && t("dead.inDialog");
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
      title={joinFacts(t(`moves.${move.type}`), nameOf(alarm.caller))}
      problem={(wasTried && missing) || problem || outage}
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
