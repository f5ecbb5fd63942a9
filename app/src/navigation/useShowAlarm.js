import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useAlarm } from "~/stores";

/**
 * Brings the alarm's status up when there is one to see, as after a restart,
 * and again when it stops retrying and needs the person.
 */
export default function useShowAlarm() {
  const navigation = useNavigation();
  const hasAlarm = useAlarm(({ current }) => Boolean(current));
  const isWaiting = useAlarm(({ current }) =>
    ["stalled", "askFirst"].includes(current?.phase),
  );
  useEffect(() => {
    if (hasAlarm) navigation.navigate("Alarm", undefined, { pop: true });
  }, [hasAlarm, isWaiting, navigation]);
}
