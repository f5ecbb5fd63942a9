import { SECOND } from "@mountain-rescue/core/time";
import { useQuery } from "@tanstack/react-query";

export default function useSharedRoutes() {
  return useQuery({
    queryKey: ["shared-routes"],
    refetchInterval: 10 * SECOND,
  });
}
