import { AppState } from "react-native";

import { watchConnectivity } from "~/network/connectivity";
import { useConnectivity } from "~/stores";

/** Calls `onReturn` when the network or the person comes back, saying which. */
export default function watchReturns(onReturn) {
  watchConnectivity((isOnline) => {
    if (isOnline === useConnectivity.getState().isOnline) return;
    useConnectivity.setState({ isOnline, changedAt: Date.now() });
    if (isOnline) onReturn("reconnected");
  });
  AppState.addEventListener("change", (state) => {
    if (state === "active") onReturn("foreground");
  });
}
