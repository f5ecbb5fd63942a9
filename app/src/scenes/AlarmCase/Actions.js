import { isOpen } from "@mountain-rescue/core/alarm/status";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "~/components/Button";
import Problem from "~/components/Problem";
import CallButton from "~/scenes/Console/CallButton";
import { phoneOf } from "~/scenes/Console/describe";
import { useSession } from "~/stores";

import CloseDialog from "./CloseDialog";
import CopyHandover from "./CopyHandover";
import ForwardDialog from "./ForwardDialog";
import offeredMoves from "./offeredMoves";
import StandDownDialog from "./StandDownDialog";
import TakeoverDialog from "./TakeoverDialog";
import useMove from "./useMove";
import VerifyDialog from "./VerifyDialog";

const MOVES = {
  acknowledge: { icon: "hand-back-right", tone: "danger" },
  verify: { icon: "map-marker-check", Dialog: VerifyDialog },
  forward: { icon: "send", Dialog: ForwardDialog },
  close: { icon: "check-circle-outline", tone: "closing", Dialog: CloseDialog },
  takeover: { icon: "account-switch", Dialog: TakeoverDialog },
  standDown: { icon: "bell-check", tone: "danger", Dialog: StandDownDialog },
};

export default function Actions({ alarm, track, isRead }) {
  const { t } = useTranslation("console");
  const myId = useSession(({ user }) => user?.id);
  const [asking, setAsking] = useState(null);
  const { next, others } = offeredMoves(alarm, myId);
  const acknowledge = useMove(alarm);
  const Dialog = MOVES[asking]?.Dialog;

  function buttonFor({ type, isRepeat }) {
    const { icon, tone, Dialog: needsDialog } = MOVES[type];
    const isSaving = !needsDialog && acknowledge.busy;
    return {
      icon,
      tone,
      label: t(isSaving ? "saving" : `${isRepeat ? "again" : "moves"}.${type}`),
      onPress: () =>
        needsDialog ? setAsking(type) : acknowledge.run({ type }),
      testID: `case-${type}`,
    };
  }

  return (
    <View style={styles.actions}>
      {/* One button that is never disabled keeps the focus from step to step. */}
      {next && <Button {...buttonFor(next)} style={styles.next} />}
      {["acknowledge", "takeover"].includes(next?.type) && (
        <Problem message={acknowledge.problem} />
      )}
      {alarm.caller?.phone && (
        <CallButton
          number={alarm.caller.phone}
          shown={phoneOf(alarm.caller)}
          testID="case-call"
        />
      )}
      <View style={styles.others}>
        {isRead && isOpen(alarm.status) && (
          <CopyHandover
            alarm={alarm}
            style={styles.other}
            testID="case-copy-handover"
          />
        )}
        {others.map((move) => (
          <Button
            key={move.type}
            mode="outlined"
            {...buttonFor(move)}
            style={styles.other}
          />
        ))}
      </View>
      {Dialog && (
        <Dialog alarm={alarm} track={track} onDismiss={() => setAsking(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 8 },
  next: { minHeight: 60 },
  others: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  other: { flexGrow: 1, flexBasis: 170 },
});
