import { AppState } from "react-native";

import { watchConnectivity } from "~/network/connectivity";
import { useConnectivity } from "~/stores";

/** Calls `onReturn` when the network or the person comes back, saying which. */
export default function watchReturns(onReturn) {
  watchConnectivity((isOnline) => {
    const wasOnline = useConnectivity.getState().isOnline;
    useConnectivity.setState({ isOnline });
    if (isOnline && !wasOnline) onReturn("reconnected");
  });
  AppState.addEventListener("change", (state) => {
    if (state === "active") onReturn("foreground");
  });
}
