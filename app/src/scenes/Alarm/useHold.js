import { SECOND } from "@mountain-rescue/core/time";
import { useEffect, useState } from "react";
import { Gesture } from "react-native-gesture-handler";

import { tick } from "~/lib/haptics";

export const HOLD_SECONDS = 5;

// A cold or shaking finger wanders. Only lifting it ends the hold.
const DRIFT_ALLOWED = 2000;

/** The hold's gesture, and the seconds left while it lasts. */
export default function useHold({ onHoldStart, onHoldAbort, onSend }) {
  const [secondsLeft, setSecondsLeft] = useState(null);
  const [wasTooShort, setTooShort] = useState(false);
  const isHolding = secondsLeft !== null;

  useEffect(() => {
    if (!isHolding) return undefined;
    tick();
    const timer = setInterval(() => {
      tick();
      setSecondsLeft((left) => left && Math.max(1, left - 1));
    }, SECOND);
    return () => clearInterval(timer);
  }, [isHolding]);

  const gesture = Gesture.LongPress()
    .minDuration(HOLD_SECONDS * SECOND)
    .maxDistance(DRIFT_ALLOWED)
    .shouldCancelWhenOutside(false)
    .runOnJS(true)
    .withTestId("alarm-hold")
    .onBegin(() => {
      setSecondsLeft(HOLD_SECONDS);
      onHoldStart();
    })
    .onStart(() => onSend())
    .onFinalize((_event, wasSent) => {
      setSecondsLeft(null);
      if (wasSent) return;
      setTooShort(true);
      onHoldAbort();
    });

  return { gesture, secondsLeft, wasTooShort };
}
