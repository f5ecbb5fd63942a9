import { ROUTE_NAME_MAX_LENGTH } from "@mountain-rescue/core/limits";
import { readRouteName } from "@mountain-rescue/core/track/routeName";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Dialog from "~/components/Dialog";
import TextField from "~/components/TextField";
import useAction from "~/hooks/useAction";

/** Asks for a route's name, starting from `name`, and hands it to `onSave`. */
export default function RouteNameDialog({ name, onSave, ...dialog }) {
  const { t } = useTranslation("routes");
  const [text, setText] = useState(name);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const save = useAction(onSave);
  const { value, problem } = readRouteName(text);

  function submit() {
    setWasSubmitted(true);
    if (!problem) save.run(value);
  }

  return (
    <Dialog
      {...dialog}
      problem={save.problem}
      confirm={{ label: t("save"), busy: save.busy, onPress: submit }}
    >
      <TextField
        label={t("name.label")}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
        selectTextOnFocus
        returnKeyType="done"
        problem={
          wasSubmitted && problem
            ? t(`name.${problem}`, { max: ROUTE_NAME_MAX_LENGTH })
            : null
        }
        testID="route-name"
      />
    </Dialog>
  );
}
