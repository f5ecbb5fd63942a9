import { BODY_NAME_MAX_LENGTH } from "@mountain-rescue/core/limits";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import ChoiceRow from "~/components/ChoiceRow";
import TextField from "~/components/TextField";
import CallButton from "~/scenes/Console/CallButton";
import { joinFacts } from "~/scenes/Console/describe";
import { useEntry } from "~/scenes/Console/drafts";

import { forwardingsOf } from "./caseFacts";
import Handover from "./Handover";
import MoveDialog from "./MoveDialog";
import useRescueBodies from "./useRescueBodies";

const OTHER = { id: null };

export default function ForwardDialog({ alarm, onDismiss }) {
  const { t } = useTranslation("console");
  const bodies = useRescueBodies();
  const suggested = alarm.suggestedBodies ?? [];
  const [picked, setPicked] = useState(null);
  const [otherName, setOtherName] = useEntry(alarm.id, "body");
  const [search, setSearch] = useState(null);

  const chosen = picked ?? suggested[0];
  const forwardedTo = chosen === OTHER ? otherName.trim() : chosen?.name;
  const isBrowsing = search !== null || (suggested.length === 0 && !picked);
  const words = (search ?? "").toLowerCase().split(" ");
  const isSuggested = (body) => suggested.some(({ id }) => id === body.id);
  const rest = bodies.filter(
    (body) =>
      !isSuggested(body) &&
      (isBrowsing
        ? words.every((word) => body.name.toLowerCase().includes(word))
        : body.id === chosen?.id),
  );

  // Folding the list away brings the Call button and the handover back in view.
  function pick(body) {
    setPicked(body);
    setSearch(null);
  }
  const rowOf = (body) => (
    <ChoiceRow
      key={body.id}
      kind="radio"
      label={body.name}
      detail={
        joinFacts(
          isSuggested(body) && t("forward.suggested"),
          forwardingsOf(alarm).includes(body.name) && t("forward.already"),
        ) || undefined
      }
      checked={body.id === chosen?.id}
      onChange={() => pick(body)}
      testID="body-choice"
    />
  );

  return (
    <MoveDialog
      alarm={alarm}
      move={{ type: "forward", forwardedTo }}
      message={t("forward.help")}
      lacks={!forwardedTo && t("forward.choose")}
      footer={<Handover alarm={alarm} />}
      onSent={() => setOtherName("")}
      onDismiss={onDismiss}
    >
      {suggested.map(rowOf)}
      {isBrowsing && (
        <TextField
          label={t("forward.search")}
          value={search ?? ""}
          onChangeText={setSearch}
          testID="body-search"
        />
      )}
      {rest.map(rowOf)}
      {(isBrowsing || chosen === OTHER) && (
        <ChoiceRow
          kind="radio"
          label={t("forward.other")}
          checked={chosen === OTHER}
          onChange={() => pick(OTHER)}
          testID="body-other"
        />
      )}
      {chosen === OTHER && (
        <TextField
          label={t("forward.otherName")}
          value={otherName}
          onChangeText={setOtherName}
          maxLength={BODY_NAME_MAX_LENGTH}
          autoFocus
          testID="body-other-name"
        />
      )}
      {!isBrowsing && (
        <Button
          mode="text"
          icon="format-list-bulleted"
          label={t("forward.all")}
          onPress={() => setSearch("")}
          testID="body-all"
        />
      )}
      {chosen?.phone && (
        <CallButton
          mode="filled"
          tone="success"
          number={chosen.phone}
          testID="body-call"
        />
      )}
    </MoveDialog>
  );
}
