import { isOpen } from "@mountain-rescue/core/alarm/status";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";

import useFrames from "~/scenes/Console/useFrames";
import useQueue from "~/scenes/Console/useQueue";

import updateCase from "./updateCase";

export const caseKey = (id) => ["alarms", encodeURIComponent(id)];

/**
 * A case, drawn at once from its queue row and completed by a read. Reads are
 * logged, so it reads again on a change only, which the queue's own timer
 * notices even when the socket is down.
 */
export default function useCase(id) {
  const listed = useQueue(({ open, standDown }) =>
    [...(open ?? []), ...standDown].find((alarm) => alarm.id === id),
  );
  const { data: read, error, refetch } = useQuery({ queryKey: caseKey(id) });

  const isBehind = listed
    ? listed.version > read?.version
    : isOpen(read?.status) || read?.standDownPending;
  useEffect(() => {
    if (isBehind) refetch();
  }, [isBehind, listed?.version, refetch]);

  useFrames("alarm:status", (frame) => frame.id === id && !listed && refetch());

  const alarm = useMemo(() => updateCase(read, listed), [read, listed]);
  return { alarm, isRead: Boolean(read), error };
}
