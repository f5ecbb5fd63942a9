import { useEffect, useEffectEvent } from "react";

import useServices from "~/hooks/useServices";

/** Calls `listener` with the data of each `event` frame on the socket. */
export default function useFrames(event, listener) {
  const { socket } = useServices().connection;
  const onFrame = useEffectEvent(listener);
  useEffect(() => socket.on(event, (data) => onFrame(data)), [event, socket]);
}
