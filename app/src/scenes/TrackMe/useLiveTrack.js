import { useEffect, useState } from "react";

import useServices from "~/hooks/useServices";
import { createLogger } from "~/lib/logger";

const log = createLogger("track");
const NO_POINTS = [];

/**
 * The points of the route being recorded. They are read once, and new ones are
 * appended, which lets the map redraw only the end of its line.
 */
export default function useLiveTrack(routeId) {
  const { recorder, routes } = useServices();
  const [line, setLine] = useState(null);

  useEffect(() => {
    if (!routeId) return undefined;
    let points = NO_POINTS;
    const show = (next) => setLine({ routeId, points: (points = next) });

    routes.points(routeId).then(
      (stored) => {
        const lastSeq = stored.at(-1)?.seq ?? -1;
        show(stored.concat(points.filter(({ seq }) => seq > lastSeq)));
      },
      (error) => log.warn("The line so far could not be read", { error }),
    );
    return recorder.onPoint((point) => show(points.concat(point)));
  }, [recorder, routes, routeId]);

  return routeId && line?.routeId === routeId ? line.points : NO_POINTS;
}
