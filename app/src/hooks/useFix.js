import { isLowAccuracy } from "@mountain-rescue/core/geo/position";
import { SECOND } from "@mountain-rescue/core/time";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

import { setDemand } from "~/location/tracker";

import useLastFix from "./useLastFix";
import useNow from "./useNow";

const GIVE_UP_AFTER_MS = 60 * SECOND;

// One screen gains the focus before, or after, another loses it.
let watchers = 0;

/** The newest fix and how far to trust it. Listens while the screen has the focus. */
export default function useFix() {
  const now = useNow();
  const { fix, ageMs, isStale } = useLastFix();
  const [waitingSince, setWaitingSince] = useState(now);

  useFocusEffect(
    useCallback(() => {
      setWaitingSince(Date.now());
      setDemand("screen", ++watchers > 0);
      return () => setDemand("screen", --watchers > 0);
    }, []),
  );

  let quality = "none";
  if (fix && !isStale) quality = isLowAccuracy(fix.accuracyM) ? "weak" : "fix";
  if (quality === "fix" && fix.timestamp > waitingSince) {
    setWaitingSince(fix.timestamp);
  }
  const gaveUp = quality !== "fix" && now - waitingSince >= GIVE_UP_AFTER_MS;

  return { fix, quality, isStale, ageMs, gaveUp };
}
