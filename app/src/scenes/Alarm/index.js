import { useEffect, useState } from "react";

import LocationGate from "~/containers/LocationGate";
import useServices from "~/hooks/useServices";
import { useAlarm } from "~/stores";

import AskAbout112 from "./AskAbout112";
import Send from "./Send";
import Status from "./Status";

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

  // The status needs no permission: nothing may hide an alarm that is under way.
  if (current && !draft) {
    return (
      <Status
        current={current}
        onSendAgain={() => setDraft(current.details)}
        onDone={navigation.goBack}
      />
    );
  }
  return (
    <LocationGate>
      {draft ? (
        <Send
          draft={draft}
          onBack={current && (() => setDraft(null))}
          onSend={(details) => {
            alarm.press(details);
            setDraft(null);
          }}
        />
      ) : (
        <AskAbout112
          onAnswer={(called112) =>
            setDraft({ called112, tags: [], peopleCount: 1 })
          }
        />
      )}
    </LocationGate>
  );
}
