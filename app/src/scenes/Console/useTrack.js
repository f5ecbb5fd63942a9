import { SECOND } from "@mountain-rescue/core/time";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import useServices from "~/hooks/useServices";

import { useFeed } from "./useQueue";

// A phone that finds signal sends its backlog at once, a frame for each point.
const GATHER_MS = 100;
const WITHOUT_FRAMES_MS = 15 * SECOND;

/**
 * The live track of one of the "alarms" or "shared-routes". Frames only prompt
 * a fetch: the server alone merges, orders and limits what an operator sees.
 */
export default function useTrack(collection, id, enabled = true) {
  const { socket } = useServices().connection;
  const feed = useFeed();
  const { data, error, refetch } = useQuery({
    queryKey: [collection, encodeURIComponent(id), "track"],
    refetchInterval: WITHOUT_FRAMES_MS,
    enabled,
  });

  useEffect(() => {
    let timer = null;
    const stopListening = socket.on("track:point", ({ alarmId, routeId }) => {
      if (id !== alarmId && id !== routeId) return;
      timer ??= setTimeout(() => {
        timer = null;
        refetch();
        feed.refresh();
      }, GATHER_MS);
    });
    return () => {
      stopListening();
      clearTimeout(timer);
    };
  }, [feed, id, refetch, socket]);

  const isPermitted = enabled && error?.status !== 403;
  return { points: isPermitted ? data : undefined, error };
}
