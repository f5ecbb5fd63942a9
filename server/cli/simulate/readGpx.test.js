import assert from "node:assert/strict";
import { rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { after, test } from "node:test";

import { makeScratchDir } from "../../testing/commandLine.js";
import { readGpx } from "./readGpx.js";

const dir = makeScratchDir();
after(() => rmSync(dir, { recursive: true }));

function read(content) {
  const file = path.join(dir, "walk.gpx");
  writeFileSync(file, content);
  return readGpx(file);
}
const track = (points) => `<gpx><trk><trkseg>${points}</trkseg></trk></gpx>`;
const bare = (lat, lon) => ({ lat, lon, altitudeM: null, timestamp: null });

test("reads every segment of every track, without points at 0,0", () => {
  const points = read(`\uFEFF\r\n<?xml version="1.0"?>\r\n<gpx>
    <trk><trkseg/><trkseg><trkpt lat="0" lon="0"/>
      <trkpt lon='11.8' lat='46.5'>
        <ele> 2240.5 </ele><time>2026-08-15T11:30:00+02:00</time>
      </trkpt></trkseg></trk>
    <trk><trkseg><trkpt lat="46.6" lon="11.9"><ele/></trkpt></trkseg></trk>
  </gpx>`);
  const timestamp = Date.parse("2026-08-15T09:30Z");
  assert.deepEqual(points, [
    { lat: 46.5, lon: 11.8, altitudeM: 2240.5, timestamp },
    bare(46.6, 11.9),
  ]);
});

test("reads a planned route, with a namespace prefix", () => {
  const text = `<g:gpx xmlns:g="x"><g:rte><g:rtept lat="46" lon="11"/></g:rte></g:gpx>`;
  assert.deepEqual(read(text), [bare(46, 11)]);
});

test("a file that cannot be used is refused with the cause", () => {
  const at = (inside) => track(`<trkpt lat="46" lon="11">${inside}</trkpt>`);
  for (const [content, cause] of [
    ["", /not XML/],
    ["<gpx>\n<trk>\n</gpx>", /not XML.*line 3/],
    ["<kml/>", /no <gpx> element/],
    [`<gpx><wpt lat="46" lon="11"/></gpx>`, /no track or route/],
    [track(`<trkpt lat="46,5" lon="11"/>`), /point 1: lat "46,5"/],
    [track(`<trkpt lat="91" lon="11"/>`), /point 1: lat "91"/],
    [track(`<trkpt lat="46"/>`), /point 1: lon is missing/],
    [at("<ele>2.240,5</ele>"), /point 1: ele/],
    [at("<time>01/02/2026</time>"), /point 1: time/],
  ]) {
    assert.throws(() => read(content), cause);
  }
  assert.throws(() => readGpx(path.join(dir, "none.gpx")), /no such file/);
});
