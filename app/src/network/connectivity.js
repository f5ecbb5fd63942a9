import NetInfo from "@react-native-community/netinfo";

import apiUrl from "~/network/apiUrl";

// Left alone, NetInfo would poll one of Google's servers.
NetInfo.configure({
  reachabilityUrl: `${apiUrl}/health`,
  reachabilityMethod: "GET",
  reachabilityTest: async (response) =>
    response.headers.has("x-mountain-rescue"),
});

/** A hint only, never a reason to hold a request back. Unknown counts as online. */
export const watchConnectivity = (listener) =>
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    listener(isConnected !== false && isInternetReachable !== false),
  );
