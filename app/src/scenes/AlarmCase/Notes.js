import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "~/components/Button";
import { useDraft } from "~/scenes/Console/drafts";

import NoteField from "./NoteField";
import useMove from "./useMove";

export default function Notes({ alarm }) {
  const { t } = useTranslation("console");
  const { note, excess, dropSent } = useDraft(alarm.id);
  const move = useMove(alarm);

  async function addNote() {
    if (await move.run({ type: "note", note })) dropSent();
  }

  return (
    <View style={styles.notes}>
      <NoteField
        alarmId={alarm.id}
        label={t("note.label")}
        problem={move.problem}
        testID="case-note"
      />
      {note !== "" && (
        <Button
          icon="note-plus-outline"
          label={t("note.add")}
          busy={move.busy}
          disabled={excess > 0}
          onPress={addNote}
          testID="case-add-note"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notes: { gap: 8 } });
