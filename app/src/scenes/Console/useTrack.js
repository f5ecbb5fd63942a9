import { SECOND } from "@mountain-rescue/core/time";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { singleFlight } from "~/engine/support/singleFlight";

import useFrames from "./useFrames";
import { useFeed } from "./useQueue";

const WITHOUT_FRAMES_MS = 15 * SECOND;

/**
 * The live track of one of the "alarms" or "shared-routes". Frames only prompt
 * a fetch: the server alone merges, orders and limits what an operator sees.
 */
export default function useTrack(collection, id, enabled = true) {
  const feed = useFeed();
  const { data, error, refetch } = useQuery({
    queryKey: [collection, encodeURIComponent(id), "track"],
    refetchInterval: WITHOUT_FRAMES_MS,
    enabled,
  });

  // A refetch discards the one under way, so on a slow link none would ever land.
  const catchUp = useMemo(
    () => singleFlight(() => Promise.all([refetch(), feed.refresh()])),
    [feed, refetch],
  );
  useFrames("track:point", ({ alarmId, routeId }) => {
    if (id === alarmId || id === routeId) catchUp();
  });

  const isPermitted = enabled && error?.status !== 403;
  return { points: isPermitted ? data : undefined, error };
}
