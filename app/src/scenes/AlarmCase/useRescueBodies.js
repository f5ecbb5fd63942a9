import { useQuery } from "@tanstack/react-query";

/** The full list, which changes only when the server restarts. */
export default function useRescueBodies() {
  return useQuery({ queryKey: ["rescue-bodies"], gcTime: Infinity }).data ?? [];
}
