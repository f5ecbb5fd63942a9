import { useQueryClient } from "@tanstack/react-query";
import { useRef } from "react";
import uuid from "react-native-uuid";

import useAction from "~/hooks/useAction";
import useServices from "~/hooks/useServices";
import { useFeed } from "~/scenes/Console/useQueue";

import updateCase from "./updateCase";
import { caseKey } from "./useCase";

/**
 * `run(move)` records a move. Trying the same move again reuses its id, since
 * the first try may have arrived; a changed one must not be taken for a repeat.
 */
export default function useMove({ id: alarmId, lastPressedAt }) {
  const { api } = useServices().connection;
  const queries = useQueryClient();
  const feed = useFeed();
  const attempt = useRef(null);

  return useAction(async (move) => {
    // Acknowledging a later press is a new move, though it reads the same.
    const text = JSON.stringify([move, lastPressedAt]);
    if (attempt.current?.text !== text)
      attempt.current = { text, id: uuid.v4() };
    const queryKey = caseKey(alarmId);
    try {
      const moved = await api.post(`/alarms/${alarmId}/events`, {
        ...move,
        id: attempt.current.id,
      });
      attempt.current = null;
      queries.setQueryData(queryKey, (read) => read && updateCase(read, moved));
    } finally {
      // After a refusal too: it means that the screen is behind.
      queries.invalidateQueries({ queryKey, exact: true });
      feed.refresh();
    }
  });
}
