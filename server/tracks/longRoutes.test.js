import assert from "node:assert/strict";
import { test } from "node:test";

import { writeGpx } from "@mountain-rescue/core/gpx/writeGpx";
import { figuresOf } from "@mountain-rescue/core/track/figures";

import { startServerForFile } from "../testing/startServerForFile.js";
import {
  assertHas,
  ok,
  pointAt,
  refused,
  startRoute,
  upload,
} from "../testing/steps.js";

const logged = [];
const { clock, server } = await startServerForFile({
  logger: { level: "warn", stream: { write: (line) => logged.push(line) } },
});
const walker = await server.signIn();

// Around the size of the pages in which the server reads a route.
for (const length of [0, 1000, 2001]) {
  test(`a route of ${length} points comes back whole, as JSON, GPX and figures`, async () => {
    const { id, name } = await startRoute(walker);
    const points = Array.from({ length }, (_, seq) =>
      pointAt(seq, clock.iso(seq * 1000), {
        segment: Math.floor(seq / 2000),
        altitudeM: seq % 7 ? 2000 + seq : null,
      }),
    );
    for (let from = 0; from < length; from += 700)
      await ok(upload(walker, id, points.slice(from, from + 700)));

    const read = (part) => ok(walker.request("GET", `/routes/${id}${part}`));
    assert.deepEqual(await read("/points"), points);
    assert.equal(await read("/gpx"), writeGpx({ name, points }));
    const { distanceM, ascentM, durationS } = figuresOf(
      points.map((point) => ({
        ...point,
        timestamp: Date.parse(point.timestamp),
      })),
    );
    assertHas(await read(""), {
      distanceM,
      ascentM,
      durationS,
      pointCount: length,
    });
  });
}

test("a database fault is a 503 on the first page, and cuts the reply and is logged on a later one", async (t) => {
  const { id } = await startRoute(walker);
  await ok(
    upload(walker, id, [pointAt(0, clock.iso()), pointAt(1000, clock.iso())]),
  );
  const query = server.db.query.bind(server.db);
  let failAfterSeq;
  t.mock.method(server.db, "query", (config, ...rest) =>
    config.values?.[0] === id && config.values[1] === failAfterSeq
      ? Promise.reject(new Error("Connection terminated unexpectedly"))
      : query(config, ...rest),
  );

  for (const part of ["points", "gpx"]) {
    const read = () => walker.request("GET", `/routes/${id}/${part}`);
    failAfterSeq = -1;
    await refused(read(), 503, "unavailable");

    failAfterSeq = 0;
    logged.length = 0;
    await assert.rejects(read());
    assert.match(logged.join(), /a reply was cut short/);
  }
});

for (const part of ["points", "gpx"]) {
  test(`a route deleted while its ${part} download runs does not pass for a shorter one`, async (t) => {
    const { id } = await startRoute(walker);
    await ok(
      upload(walker, id, [pointAt(0, clock.iso()), pointAt(1000, clock.iso())]),
    );
    const query = server.db.query.bind(server.db);
    t.mock.method(server.db, "query", async (config, ...rest) => {
      const isSecondPage = config.values?.[0] === id && config.values[1] === 0;
      if (isSecondPage) await walker.request("DELETE", `/routes/${id}`);
      return query(config, ...rest);
    });

    const read = () => walker.request("GET", `/routes/${id}/${part}`);
    await assert.rejects(read());
    await refused(read(), 410, "route_deleted");
  });
}
