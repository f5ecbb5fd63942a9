import useNow from "~/hooks/useNow";
import useServices from "~/hooks/useServices";

/** The server's time, ticking, so that ages are right on a wrong clock. */
export default function useServerNow() {
  useNow();
  return useServices().connection.serverNow();
}
