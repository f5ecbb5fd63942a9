import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { formatTime } from "~/i18n/format";
import { soundState } from "~/lib/sound";

import Strip from "./Strip";
import useQueue from "./useQueue";
import useRinging from "./useRinging";
import useSoundTest from "./useSoundTest";

/** Rings, and says when the console cannot ring or cannot hear the server. */
export default function Warnings() {
  const { t } = useTranslation("console");
  const testSound = useSoundTest();
  const isAudible = useStore(soundState, (sound) => sound.audible);
  const [hasShiftStarted, setShiftStarted] = useState(false);
  const isAnyoneWaiting = useQueue(({ ringing }) => ringing.length > 0);
  const isDead = useQueue((queue) => queue.dead);
  const lastSuccessAt = useQueue((queue) => queue.lastSuccessAt);
  // An outage is known by its last success, so the next one rings again.
  const [silencedOutage, setSilencedOutage] = useState();
  const ringsForOutage = isDead && silencedOutage !== lastSuccessAt;
  useRinging(isAnyoneWaiting || ringsForOutage);

  async function startShift() {
    await testSound();
    setShiftStarted(true);
  }

  return (
    <>
      {isDead && (
        <Strip
          tone="danger"
          icon="lan-disconnect"
          title={t("dead.title")}
          message={
            lastSuccessAt
              ? t("dead.since", { time: formatTime(lastSuccessAt) })
              : t("dead.never")
          }
          action={
            ringsForOutage
              ? {
                  label: t("dead.silence"),
                  onPress: () => setSilencedOutage(lastSuccessAt),
                }
              : undefined
          }
          testID="console-dead-feed"
        />
      )}
      {!hasShiftStarted && (
        <Strip
          tone="warning"
          icon="volume-off"
          title={t("sound.untested")}
          message={t("sound.untestedHelp")}
          action={{
            label: t("sound.startShift"),
            onPress: startShift,
            testID: "queue-start-shift",
          }}
        />
      )}
      {hasShiftStarted && !isAudible && (
        <Strip
          tone="warning"
          icon="volume-off"
          title={t("sound.muted")}
          message={t("sound.mutedHelp")}
          action={{ label: t("sound.turnOn"), onPress: testSound }}
          testID="console-muted"
        />
      )}
    </>
  );
}
