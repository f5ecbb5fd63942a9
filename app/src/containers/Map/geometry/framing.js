import { boxAround } from "@mountain-rescue/core/geo/paths";

import { boxOf, joinBoxes } from "./boxes";
import { fromWorld, toWorld, worldSize } from "./view";

export const MIN_ZOOM = 4;
export const MAX_ZOOM = 18;
export const ZOOM_STEP = 0.25;

// A little short of its ends, which the frame's own padding takes in.
const ITALY = [8, 38, 17, 45.8];
const CLOSEST_FRAME_ZOOM = 16;
// With only names to go by, a lone marker is framed among its neighbours.
const NEIGHBOUR_COUNT = 3;
const NEIGHBOURHOOD_ZOOM = { min: 10.5, max: 14 };
// A frame moves in steps, so that most new points do not redraw the whole map.
const STEP_PX = 8;

/** The `{lat, lon, zoom}` that shows the content. `gazetteer` is for schematic maps. */
export function frameContent({ markers, pieces, size, gazetteer, zoomStep }) {
  const boxes = [
    ...pieces.map(({ box }) => box),
    ...markers.map((marker) => boxAround(marker, marker.accuracyM ?? 0)),
  ];
  const box = boxes.length > 0 ? joinBoxes(boxes) : ITALY;
  const centre = centreOf(box);

  let zoom = Math.min(zoomToFit(box, centre, size), CLOSEST_FRAME_ZOOM);
  if (gazetteer && pieces.length === 0) {
    zoom = Math.min(zoom, neighbourhoodZoom(centre, size, gazetteer));
  }
  zoom = Math.max(Math.floor(zoom / zoomStep) * zoomStep, MIN_ZOOM);
  return { ...inSteps(centre, zoom), zoom };
}

export function inSteps(position, zoom) {
  const steps = worldSize(zoom) / STEP_PX;
  const { x, y } = toWorld(position);
  return fromWorld({
    x: Math.round(x * steps) / steps,
    y: Math.round(y * steps) / steps,
  });
}

function neighbourhoodZoom(centre, size, gazetteer) {
  const places = gazetteer.nearby(centre, NEIGHBOUR_COUNT);
  const zooms = places.map((place) => zoomToFit(boxOf([place]), centre, size));
  const { min, max } = NEIGHBOURHOOD_ZOOM;
  return zooms.length > 0 ? Math.max(Math.min(...zooms, max), min) : min;
}

const cornersOf = ([west, south, east, north]) => [
  toWorld({ lat: north, lon: west }),
  toWorld({ lat: south, lon: east }),
];

function centreOf(box) {
  const [a, b] = cornersOf(box);
  return fromWorld({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });
}

// The closest zoom at which a box is in view, clear of the controls and legend.
function zoomToFit(box, centre, { width, height }) {
  const middle = toWorld(centre);
  const roomX = width / 2 - Math.min(60, width / 4);
  const roomY = height / 2 - Math.min(56, height / 4);
  const scales = cornersOf(box).flatMap(({ x, y }) => [
    roomX / Math.abs(x - middle.x),
    roomY / Math.abs(y - middle.y),
  ]);
  return Math.log2(Math.min(...scales) / worldSize(0));
}
