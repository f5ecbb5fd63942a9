import { useMemo, useState } from "react";

import { MAX_ZOOM, MIN_ZOOM, frameContent, inSteps } from "./geometry/framing";
import { createView } from "./geometry/view";

const DRAG_MARGIN_PX = 200;

const limited = (zoom) => Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM);

/**
 * The map frames its content. Zoomed, it follows the focus; panned, it stays
 * where it was put, until it is recentred.
 */
export default function useCamera({ focus, interactive, ...content }) {
  const [chosen, setChosen] = useState(null);

  const { width, height } = content.size;
  const margin = interactive ? DRAG_MARGIN_PX : 0;
  const framed = frameContent(content);
  const zoom = chosen?.zoom ?? framed.zoom;
  const { lat, lon } =
    chosen?.centre ?? (chosen && focus ? inSteps(focus, zoom) : framed);

  const view = useMemo(
    () => createView({ lat, lon, zoom, width, height, margin }),
    [lat, lon, zoom, width, height, margin],
  );

  return {
    view,
    isMoved: chosen !== null,
    panTo: (centre) => setChosen((last) => ({ zoom, ...last, centre })),
    zoomTo: (next) => setChosen((last) => ({ ...last, zoom: limited(next) })),
    recentre: () => setChosen(null),
  };
}
