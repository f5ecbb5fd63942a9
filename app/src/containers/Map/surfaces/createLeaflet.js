import "leaflet/dist/leaflet.css";

import { map as createMap, svgOverlay, tileLayer } from "leaflet";

import { MAX_ZOOM, MIN_ZOOM, ZOOM_STEP } from "../geometry/framing";

// Leaflet's tiles lie at 200, between the two.
const SHEET_DEPTHS = { under: 100, over: 400 };
// The closest zoom that topographic tile servers commonly have.
const CLOSEST_TILE_ZOOM = 17;

/**
 * Leaflet handles the gestures and the tiles, and carries two sheets that React
 * draws into: one under the tiles, which shows wherever they fail, and one over.
 */
export default function createLeaflet(container, { interactive }) {
  const map = createMap(container, {
    attributionControl: false,
    zoomControl: false,
    trackResize: false,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    zoomSnap: ZOOM_STEP,
    boxZoom: false,
    dragging: interactive,
    touchZoom: interactive,
    doubleClickZoom: interactive,
    scrollWheelZoom: interactive,
    keyboard: interactive,
  });

  const sheets = {};
  const overlays = Object.entries(SHEET_DEPTHS).map(([pane, depth]) => {
    map.createPane(pane).style.zIndex = depth;
    sheets[pane] = document.createElement("div");
    return svgOverlay(
      sheets[pane],
      [
        [0, 0],
        [0, 0],
      ],
      { pane },
    ).addTo(map);
  });

  let isShowing = false;
  let isUserMoving = false;
  map.on("movestart", () => (isUserMoving = !isShowing));

  return {
    sheets,
    remove: () => map.remove(),

    show({ lat, lon, zoom, drawnBox: [west, south, east, north] }) {
      // A new point must not pull the map from under a finger.
      if (!isUserMoving) {
        isShowing = true;
        map.invalidateSize({ pan: false });
        map.setView([lat, lon], zoom, { animate: false });
        isShowing = false;
      }
      for (const overlay of overlays) {
        overlay.setBounds([
          [south, west],
          [north, east],
        ]);
      }
    },

    listen({ onMove, onPress }) {
      const listeners = {
        moveend() {
          if (isShowing) return;
          isUserMoving = false;
          const { lat, lng } = map.getCenter();
          onMove({ lat, lon: lng }, map.getZoom());
        },
        click({ latlng }) {
          const { lat, lng } = latlng.wrap();
          onPress?.({ lat, lon: lng });
        },
      };
      map.on(listeners);
      return () => void map.off(listeners);
    },

    /** `onResult` hears whether the last tiles asked for all arrived. */
    addTiles(url, onResult) {
      let hasFailed = false;
      const layer = tileLayer(url, { maxNativeZoom: CLOSEST_TILE_ZOOM })
        .on({
          loading: () => (hasFailed = false),
          tileerror: () => (hasFailed = true),
          load: () => onResult(!hasFailed),
        })
        .addTo(map);
      return () => void layer.remove();
    },
  };
}
