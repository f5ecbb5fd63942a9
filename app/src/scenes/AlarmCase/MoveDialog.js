import { refusalOf } from "@mountain-rescue/core/alarm/moves";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import errorMessage from "~/i18n/errorMessage";
import ConsoleDialog from "~/scenes/Console/ConsoleDialog";
import { joinFacts, nameOf } from "~/scenes/Console/describe";
import { useDraft } from "~/scenes/Console/drafts";
import { useSession } from "~/stores";

import NoteField from "./NoteField";
import useMove from "./useMove";

/** What has happened to the case behind the dialog: a cancel, a takeover, a new press. */
function useNews(alarm, move) {
  const { t } = useTranslation("console");
  const myId = useSession(({ user }) => user?.id);
  const code = refusalOf(alarm, move, myId);
  const ownerName = alarm.operatorName ?? t("anotherOperator");
  if (code === "alarm_ended" && alarm.status === "cancelled") {
    return `${t("attention.standDown")}. ${errorMessage({ code })}`;
  }
  if (code) return errorMessage({ code, body: { ownerName } });
  return alarm.attention === "pressedAgain" && t("pressedMeanwhile");
}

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
  onSent,
  onDismiss,
  ...props
}) {
  const { t } = useTranslation("console");
  const { note, excess, dropSent } = useDraft(alarm.id);
  const { run, busy, problem } = useMove(alarm);
  const news = useNews(alarm, move);
  const [wasTried, setTried] = useState(false);
  const missing =
    lacks ||
    (neededNote && !note && t("note.needed")) ||
    (excess > 0 && t("note.tooLong", { count: excess }));

  async function send() {
    setTried(true);
    if (missing || !(await run({ ...move, note: note || undefined }))) return;
    dropSent();
    onSent?.();
    onDismiss();
  }

  return (
    <ConsoleDialog
      title={joinFacts(t(`moves.${move.type}`), nameOf(alarm.caller))}
      problem={!busy && ((wasTried && missing) || problem || news)}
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
    </ConsoleDialog>
  );
}
