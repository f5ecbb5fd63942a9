import { isOpen } from "@mountain-rescue/core/alarm/status";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import useServices from "~/hooks/useServices";
import useQueue from "~/scenes/Console/useQueue";

export const caseKey = (id) => ["alarms", encodeURIComponent(id)];

function newest(read, listed) {
  if (!read || !listed) return read ?? listed;
  return listed.version < read.version
    ? read
    : { ...read, ...listed, caller: read.caller };
}

/**
 * A case, drawn at once from its queue row and completed by a read. Reads are
 * logged, so it reads again on a change only, which the queue's own timer
 * notices even when the socket is down.
 */
export default function useCase(id) {
  const { socket } = useServices().connection;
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

  const isListed = Boolean(listed);
  useEffect(
    () =>
      socket.on(
        "alarm:status",
        (frame) => frame.id === id && !isListed && refetch(),
      ),
    [id, isListed, refetch, socket],
  );

  return { alarm: newest(read, listed), isRead: Boolean(read), error };
}
