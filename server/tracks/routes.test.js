import assert from "node:assert/strict";
import { test } from "node:test";

import { SECOND } from "@mountain-rescue/core/time";
import { XMLParser } from "fast-xml-parser";

import {
  assertHas,
  ok,
  pointAt,
  refused,
  startRoute,
  upload,
} from "../testing/steps.js";
import { startServerForFile } from "../testing/startServerForFile.js";

const { clock, server } = await startServerForFile();
const walker = await server.signIn();
const point = (seq, fields) =>
  pointAt(seq, clock.iso(seq * 10 * SECOND), fields);
const read = (id, part = "") =>
  ok(walker.request("GET", `/routes/${id}${part}`));
const change = (id, fields) => walker.request("PATCH", `/routes/${id}`, fields);
const storedSeqs = async (id) =>
  (await read(id, "/points")).map(({ seq }) => seq);

test("starting a route again changes nothing", async () => {
  const route = await startRoute(walker);
  assertHas(route, {
    status: "recording",
    shared: false,
    pointCount: 0,
    endedAt: null,
  });
  assert.deepEqual(
    await startRoute(walker, { id: route.id, name: "Late copy" }),
    route,
  );
});

test("points out of order and repeated are stored once, and measured in order", async () => {
  const { id } = await startRoute(walker);
  const receipt = await ok(
    upload(
      walker,
      id,
      [3, 1, 2, 2].map((seq) => point(seq)),
    ),
  );
  assert.deepEqual(receipt, { acknowledged: [3, 1, 2], refused: [] });
  assert.deepEqual(
    (await ok(upload(walker, id, [point(2, { lat: 47 })]))).acknowledged,
    [2],
  );
  assert.deepEqual(
    await read(id, "/points"),
    [1, 2, 3].map((seq) => point(seq, { segment: 0 })),
  );
  assert.equal((await read(id)).distanceM.toFixed(1), "222.4");
});

test("a bad point is refused alone", async () => {
  const { id } = await startRoute(walker);
  const receipt = await ok(
    upload(walker, id, [
      point(1),
      point(2, { lat: 91 }),
      point(3, { altitudeM: 1e300, accuracyM: "good" }),
      point(4, { lat: 0, lon: 0 }),
      point(5, { timestamp: "yesterday" }),
      point(6, { segment: -1 }),
      point(7, { seq: 2 ** 53 }),
      null,
    ]),
  );
  assert.deepEqual(receipt.acknowledged, [1, 3]);
  assert.deepEqual(receipt.refused.map(Object.values), [
    [2, "bad_position"],
    [4, "bad_position"],
    [5, "bad_timestamp"],
    [6, "bad_segment"],
    [2 ** 53, "bad_seq"],
    [null, "bad_seq"],
  ]);
  assert.deepEqual(await storedSeqs(id), [1, 3]);
  assert.deepEqual(await ok(upload(walker, id, [])), {
    acknowledged: [],
    refused: [],
  });
});

test("the end fixes the figures, late points update them, and no pause is crossed", async () => {
  const { id } = await startRoute(walker);
  await ok(upload(walker, id, [point(0), point(1, { altitudeM: 2010 })]));
  const ended = await ok(change(id, { endedAt: clock.iso(), name: "Test" }));
  assertHas(ended, {
    name: "Test",
    status: "uploaded",
    pointCount: 2,
    ascentM: 10,
    durationS: 10,
  });

  await ok(
    upload(
      walker,
      id,
      [10, 11].map((seq) => point(seq, { segment: 1, altitudeM: 2500 })),
    ),
  );
  const [listed] = (await ok(walker.request("GET", "/routes"))).filter(
    (route) => route.id === id,
  );
  assertHas(listed, { pointCount: 4, ascentM: 10, durationS: 20 });
  assert.equal(listed.distanceM.toFixed(1), "222.4");
  assertHas(await ok(change(id, { status: "recording", shared: true })), {
    status: "uploaded",
    shared: false,
  });
});

test("a name of 0 or 81 characters is refused and the route kept", async () => {
  const { id } = await startRoute(walker);
  await refused(change(id, { name: " " }), 400, "required");
  await refused(change(id, { name: "x".repeat(81) }), 400, "too_long");
  assert.equal((await read(id)).name, "Sella");
  assert.equal(
    (await ok(change(id, { name: "🏔".repeat(80) }))).name,
    "🏔".repeat(80),
  );
});

test("a deleted route stays deleted, even against uploads under way", async () => {
  const { id } = await startRoute(walker);
  await ok(upload(walker, id, [point(0)]));
  const uploads = Array.from({ length: 20 }, (_, seq) =>
    upload(walker, id, [point(seq)]),
  );
  await Promise.all([
    ...uploads,
    ok(walker.request("DELETE", `/routes/${id}`)),
  ]);
  const { rowCount } = await server.db.query(
    "SELECT FROM route_points WHERE route_id = $1",
    [id],
  );
  assert.equal(rowCount, 0);

  for (const late of [
    walker.request("POST", "/routes", {
      id,
      name: "Sella",
      startedAt: clock.iso(),
    }),
    upload(walker, id, [point(1)]),
    change(id, { name: "Back" }),
    walker.request("DELETE", `/routes/${id}`),
    ...["", "/points", "/gpx"].map((part) =>
      walker.request("GET", `/routes/${id}${part}`),
    ),
  ]) {
    await refused(late, 410, "route_deleted");
  }
  assert.ok(
    !(await ok(walker.request("GET", "/routes"))).some(
      (route) => route.id === id,
    ),
  );
});

test("the list pages newest first, through routes that started together", async () => {
  const person = await server.signIn();
  for (const hour of [1, 3, 3, 3, 2])
    await startRoute(person, { startedAt: `2027-01-05T0${hour}:00:00Z` });
  const list = (query) => ok(person.request("GET", `/routes?${query}`));
  const all = await list("");
  assert.deepEqual(
    all.map(({ startedAt }) => startedAt[12]),
    ["3", "3", "3", "2", "1"],
  );
  assert.deepEqual(await list("limit=2"), all.slice(0, 2));
  assert.deepEqual(await list(`limit=2&before=${all[1].id}`), all.slice(2, 4));
});

test("batches that share a commit each get their own answer", async () => {
  const people = await Promise.all(
    Array.from({ length: 6 }, () => server.signIn()),
  );
  const routes = await Promise.all(people.map((person) => startRoute(person)));
  const [replaced, stranger] = [await server.signIn(), await server.signIn()];
  const lost = await startRoute(replaced);
  await server.signIn({ phone: replaced.phone });

  const rounds = Array.from({ length: 20 }, (_, seq) => [
    ...people.map((person, index) =>
      ok(upload(person, routes[index].id, [point(seq), point(seq + 1)])),
    ),
    refused(upload(stranger, routes[0].id, [point(500)]), 404, "not_found"),
    refused(upload(replaced, lost.id, [point(seq)]), 401, "signed_out"),
  ]);
  await Promise.all(rounds.flat());
  const { rows } = await server.db.query(
    `SELECT point_count, (SELECT count(*) FROM route_points WHERE route_id = id) FROM routes WHERE id = ANY ($1)`,
    [routes.map(({ id }) => id)],
  );
  assert.deepEqual(rows, Array(6).fill({ point_count: 21, count: 21 }));
});

test("GPX is an attachment with a safe name, and keeps the route's own", async () => {
  const name = 'Sass & <Pordoi> "è" 06/01, 11:30 🏔';
  const { id } = await startRoute(walker, { name });
  await ok(
    upload(walker, id, [point(2, { segment: 1, altitudeM: null }), point(1)]),
  );
  const { headers, body } = await walker.request("GET", `/routes/${id}/gpx`);
  assert.match(headers.get("content-type"), /^application\/gpx\+xml/);
  assert.match(
    headers.get("content-disposition"),
    /^attachment; filename="Sass [^/:<>"]+\.gpx"; filename\*=UTF-8''/,
  );

  const { trk } = new XMLParser({ ignoreAttributes: false }).parse(body).gpx;
  assert.equal(trk.name, name);
  assert.deepEqual(
    trk.trkseg.map(({ trkpt }) => [Number(trkpt["@_lat"]), trkpt.ele]),
    [
      [46.001, 2000],
      [46.002, undefined],
    ],
  );
  assert.match(await read((await startRoute(walker)).id, "/gpx"), /<\/gpx>/);
});
