import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Dialog from "~/components/Dialog";
import TextField from "~/components/TextField";
import useAction from "~/hooks/useAction";
import useServices from "~/hooks/useServices";

// The same in every language.
const WORD = "DELETE";

export default function DeleteData() {
  const { t } = useTranslation("profile");
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button
        label={t("deletion.action")}
        icon="delete-forever"
        tone="danger"
        onPress={() => setIsAsking(true)}
        testID="profile-delete"
      />
      {isAsking && <Confirmation onDismiss={() => setIsAsking(false)} />}
    </>
  );
}

function Confirmation({ onDismiss }) {
  const { t } = useTranslation("profile");
  const { session } = useServices().connection;
  const [typed, setTyped] = useState("");
  const erase = useAction(async () => {
    await session.requestDeletion();
    onDismiss();
  });
  return (
    <Dialog
      title={t("deletion.action")}
      message={t("deletion.message")}
      problem={erase.problem}
      confirm={{
        label: t("deletion.action"),
        tone: "danger",
        disabled: typed.trim() !== WORD,
        busy: erase.busy,
        onPress: erase.run,
      }}
      onDismiss={onDismiss}
    >
      <TextField
        label={t("deletion.prompt", { word: WORD })}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        testID="profile-delete-word"
      />
    </Dialog>
  );
}
