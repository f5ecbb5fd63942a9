import places from "@mountain-rescue/core/data/places.json";
import { createGazetteer } from "@mountain-rescue/core/geo/places";
import { pretendFix } from "@mountain-rescue/core/track/pretendWalk";

import { frameContent } from "./framing";
import layOutLabels from "./layOutLabels";
import trackPieces from "./trackPieces";
import { createView } from "./view";

const gazetteer = createGazetteer(places);
const size = { width: 360, height: 300 };
const PORDOI = { id: "a", kind: "alarm", lat: 46.4983, lon: 11.8106 };
const walk = (length) => Array.from({ length }, (_, i) => pretendFix(i * 5000));

const viewOf = (camera) => createView({ ...camera, ...size, margin: 0 });
const frame = (content) =>
  viewOf(
    frameContent({
      markers: [],
      pieces: [],
      size,
      gazetteer,
      zoomStep: 0.25,
      ...content,
    }),
  );
const labelsIn = (view) =>
  layOutLabels({
    view,
    markers: [PORDOI],
    pieces: [],
    focus: PORDOI,
    gazetteer,
    covered: [],
  });
const showsAll = (view, positions) =>
  positions.every((position) => view.shows(view.toScreen(position)));

test("a lone marker is framed among named places, or close up over a real map", () => {
  const { places: named } = labelsIn(frame({ markers: [PORDOI] }));
  expect(named.length).toBeGreaterThanOrEqual(2);
  expect(named[0].name).toBe("Canazei");
  expect(frame({ markers: [PORDOI], gazetteer: null }).zoom).toBe(16);
});

test("the frame holds the whole track and every marker, or else Italy", () => {
  const track = walk(900);
  expect(
    showsAll(frame({ markers: [PORDOI], pieces: trackPieces(track) }), [
      PORDOI,
      ...track,
    ]),
  ).toBe(true);
  expect(
    showsAll(frame(), [
      { lat: 47, lon: 12 },
      { lat: 37, lon: 15 },
    ]),
  ).toBe(true);
});

test("at hiking zoom, signposts point to the places out of view", () => {
  const { places: named, signposts } = labelsIn(
    viewOf({ ...PORDOI, zoom: 16 }),
  );
  expect(named).toEqual([]);
  expect(signposts[0]).toMatchObject({
    name: "Canazei",
    detail: expect.stringMatching(/^4\.0\skm$/),
  });
  expect(signposts[0].point.x).toBeLessThan(size.width / 2);
  expect(signposts[0].point.y).toBeGreaterThan(size.height / 2);
});

test("the line runs unbroken from piece to piece, and bridges poor fixes", () => {
  const track = walk(600);
  track[250].accuracyM = 900;
  const lines = trackPieces(track).flatMap((piece) => piece.lines);
  expect(lines.slice(1).map((line) => line[0])).toEqual(
    lines.slice(0, -1).map((line) => line.at(-1)),
  );
  expect(new Set(lines.flat())).toEqual(
    new Set(track.filter((_, i) => i !== 250)),
  );
});

test("a point that arrives late is drawn in its place", () => {
  const track = walk(600);
  trackPieces(track.filter((_, i) => i !== 100));
  expect(trackPieces(track)[0].lines[0][100]).toBe(track[100]);
});

test("a place's name keeps clear of the track's points", () => {
  const view = viewOf({ lat: 46, lon: 11, zoom: 12 });
  const village = { id: 1, name: "Carona", lat: 46, lon: 11 };
  const only = { nearby: () => [], within: () => [village] };
  // Straight through the village, from west to east.
  const track = Array.from({ length: 100 }, (_, i) =>
    view.toPosition({ x: i * 3.6, y: 150 }),
  );
  const labelsFor = (points) =>
    layOutLabels({
      ...{ view, gazetteer: only, markers: [], covered: [] },
      pieces: trackPieces(points),
    }).places;
  const crossing = track.map((_, i) => view.toPosition({ x: 180, y: i * 3 }));

  const [{ rect }] = labelsFor(track);
  expect(rect.y).toBeGreaterThan(150);
  expect(labelsFor([...track, ...crossing])).toEqual([]);
});
