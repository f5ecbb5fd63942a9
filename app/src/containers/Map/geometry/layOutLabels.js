import { distanceM } from "@mountain-rescue/core/geo/distance";
import { pathsIn } from "@mountain-rescue/core/geo/paths";

import i18n from "~/i18n";
import { formatDistance, formatMetres } from "~/i18n/format";

import { MARKER_KINDS } from "../markerKinds";
import {
  createLabelSpace,
  spotsAround,
  squareAround,
  textWidth,
} from "./labelSpace";
import { gridOf } from "./scale";

export const FONT_SIZE = { name: 13, detail: 11, grid: 10 };

const PIXELS_PER_PLACE = 16_000;
const CANDIDATES = 150;
const HEIGHTS_FROM_ZOOM = 11;
// A map with fewer names than this points at the nearest ones beyond its edge.
const ENOUGH_NAMES = 3;
const TRACK_SAMPLES = 150;
const POINTER_INSET = 14;

/**
 * Finds room for every word on a map, most useful first: the markers' labels,
 * places, signposts to places out of view, and the grid's degrees.
 */
export default function layOutLabels({
  view,
  markers,
  pieces,
  focus,
  gazetteer,
  covered,
}) {
  const space = createLabelSpace(view, covered, trackSpots(view, pieces));
  const tags = layOutTags(view, markers, space);
  const places = gazetteer ? layOutPlaces(view, focus, gazetteer, space) : [];
  const signposts = gazetteer
    ? layOutSignposts(
        view,
        focus,
        gazetteer,
        space,
        ENOUGH_NAMES - places.length,
      )
    : [];
  return { tags, places, signposts, degrees: layOutDegrees(view, space) };
}

// A bounded sample of the track in view, whatever its length. Zoomed far in, a
// name can fall between two of its points.
function trackSpots(view, pieces) {
  const lines = pathsIn(pieces, view.box).flatMap((piece) => piece.lines);
  const pointCount = lines.reduce((sum, line) => sum + line.length, 0);
  const stride = Math.ceil(pointCount / TRACK_SAMPLES);
  return lines.flatMap((line) =>
    Array.from({ length: Math.ceil(line.length / stride) }, (_, i) =>
      squareAround(view.toScreen(line[i * stride]), 3),
    ),
  );
}

function layOutTags(view, markers, space) {
  const heads = markers.map((marker) => {
    const { x, y } = view.toScreen(marker);
    const { lift, radius } = MARKER_KINDS[marker.kind];
    space.reserve(squareAround({ x, y }, 6));
    space.reserve(squareAround({ x, y: y - lift }, radius));
    return { ...marker, x, y: y - lift, radius };
  });
  return heads.flatMap(({ id, kind, label, radius, ...head }) => {
    if (!label) return [];
    const size = { width: textWidth(label, FONT_SIZE.name) + 14, height: 22 };
    const rect = space.take(spotsAround(head, size, radius + 5));
    return rect ? { id, kind, text: label, rect } : [];
  });
}

function layOutPlaces(view, focus, gazetteer, space) {
  const isClose = view.zoom >= HEIGHTS_FROM_ZOOM;
  // The place that the words beside the map name comes before any larger one.
  const nearest = focus && view.zoom >= 10 ? gazetteer.nearby(focus, 1) : [];
  const most = Math.max((view.width * view.height) / PIXELS_PER_PLACE, 5);
  const places = [];

  for (const place of [...nearest, ...gazetteer.within(view.box, CANDIDATES)]) {
    if (places.length >= most) break;
    const point = view.toScreen(place);
    const dot = squareAround(point, 5);
    const isNearest = place === nearest[0];
    if (!view.shows(point) || places.some(({ id }) => id === place.id))
      continue;
    if (!isNearest && !space.isFree(dot)) continue;

    const detail =
      isClose && place.heightM != null
        ? i18n.t("map:height", { metres: formatMetres(place.heightM) })
        : "";
    const size = sizeOf(place.name, detail);
    const spots = [8, isNearest ? 24 : 16].flatMap((gap) =>
      spotsAround(point, size, gap),
    );
    // A name under the track cannot be read, so only the nearest may lie there.
    const rect = space.take(isNearest ? spots : spots.filter(space.isOffTrack));
    if (!rect) continue;
    space.reserve(dot);
    places.push({ id: place.id, name: place.name, detail, point, rect });
  }
  return places;
}

function layOutSignposts(view, focus, gazetteer, space, wanted) {
  const from = focus && view.shows(view.toScreen(focus)) ? focus : view;
  const origin = view.toScreen(from);
  const signposts = [];

  for (const place of gazetteer.nearby(from, 8)) {
    if (signposts.length >= wanted) break;
    const target = view.toScreen(place);
    if (view.shows(target)) continue;

    const detail = formatDistance(distanceM(from, place));
    const size = sizeOf(place.name, detail);
    // It stands on the line to its place, as near the edge as there is room.
    for (const point of stepsFromEdge(view, origin, target)) {
      const arrow = squareAround(point, 8);
      const spots = spotsAround(point, size, 12).filter(space.isOffTrack);
      const hasRoom = space.isFree(arrow) && space.isOffTrack(arrow);
      const rect = hasRoom && space.take(spots);
      if (!rect) continue;
      space.reserve(arrow);
      const angle = Math.atan2(target.y - origin.y, target.x - origin.x);
      signposts.push({
        id: place.id,
        name: place.name,
        detail,
        point,
        rect,
        angle,
      });
      break;
    }
  }
  return signposts;
}

function stepsFromEdge({ width, height }, origin, target) {
  const dx = target.x - origin.x;
  const dy = target.y - origin.y;
  const reach = Math.min(
    ((dx > 0 ? width - origin.x : origin.x) - POINTER_INSET) / Math.abs(dx),
    ((dy > 0 ? height - origin.y : origin.y) - POINTER_INSET) / Math.abs(dy),
  );
  return [1, 0.9, 0.8, 0.7, 0.6].map((share) => ({
    x: origin.x + dx * reach * share,
    y: origin.y + dy * reach * share,
  }));
}

function layOutDegrees(view, space) {
  const { parallels, meridians } = gridOf(view);
  return [
    ...parallels.map(({ at, text }) => ({ x: 4, y: at - 14, text })),
    ...meridians.map(({ at, text }) => ({ x: at + 4, y: 2, text })),
  ].filter(({ x, y, text }) =>
    space.take([{ x, y, width: textWidth(text, FONT_SIZE.grid), height: 13 }]),
  );
}

const sizeOf = (name, detail) => ({
  width:
    Math.max(
      textWidth(name, FONT_SIZE.name),
      textWidth(detail, FONT_SIZE.detail),
    ) + 2,
  height: detail ? 30 : 18,
});
