import { HOUR } from "@mountain-rescue/core/time";
import { useEffect, useState } from "react";

import LocationGate from "~/containers/LocationGate";
import useFix from "~/hooks/useFix";
import useServices from "~/hooks/useServices";
import { useAlarm } from "~/stores";

import AskAbout112 from "./AskAbout112";
import Send from "./Send";
import Status from "./Status";

// An alarm that this phone has not heard of may be open, and a form that never
// showed its ticks and count must not take them away.
const BLANK_FORM = { tags: [], peopleCount: 1, keepEarlier: true };

// After this, an ended alarm's ticks and its call to 112 say nothing of a new one.
const SAME_EMERGENCY_MS = 12 * HOUR;

export default function Alarm({ navigation }) {
  const { alarm } = useServices();
  const current = useAlarm((state) => state.current);
  // What step 2 opens with, while it is open.
  const [draft, setDraft] = useState(null);

  // An ended alarm has been read once the person leaves, and must not stand in
  // the way of the next one.
  useEffect(
    () => navigation.addListener("beforeRemove", () => alarm.dismiss()),
    [navigation, alarm],
  );

  function send(details) {
    alarm.press(details);
    setDraft(null);
  }

  function sendAgain() {
    const { phase, lastPressedAt, details } = current;
    const { called112, tags, peopleCount } = details;
    const isHistory =
      phase === "ended" && Date.now() - lastPressedAt > SAME_EMERGENCY_MS;
    if (isHistory) alarm.dismiss();
    else setDraft({ called112, tags, peopleCount });
  }

  function step(gps) {
    if (draft) {
      const onBack = current && (() => setDraft(null));
      return <Send gps={gps} draft={draft} onBack={onBack} onSend={send} />;
    }
    return current ? (
      <Status
        gps={gps}
        current={current}
        onSendAgain={sendAgain}
        onDone={navigation.goBack}
      />
    ) : (
      <AskAbout112
        gps={gps}
        onAnswer={(called112) => setDraft({ ...BLANK_FORM, called112 })}
      />
    );
  }

  return (
    <LocationGate inUse={Boolean(current) && !draft}>
      <Listening>{step}</Listening>
    </LocationGate>
  );
}

/** Outlives the steps, so that the minute before "No GPS fix" does not start again at each. */
function Listening({ children }) {
  return children(useFix());
}
