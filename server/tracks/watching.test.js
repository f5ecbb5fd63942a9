import assert from "node:assert/strict";
import { test } from "node:test";

import { DAY, HOUR, MINUTE } from "@mountain-rescue/core/time";

import { openTestSocket } from "../testing/openTestSocket.js";
import {
  assertHas,
  cancel,
  ok,
  pointAt,
  raise,
  refused,
  startRoute,
  upload,
} from "../testing/steps.js";
import { startServerForFile } from "../testing/startServerForFile.js";

const { clock, server } = await startServerForFile();
const operator = await server.signInOperator({ client: "device" });
const desk = await openTestSocket(server.url, operator.token);
const read = (path) => operator.request("GET", path);
const latsAt = async (path) => (await ok(read(path))).map(({ lat }) => lat);

async function startWalk() {
  const person = await server.signIn();
  const { id } = await startRoute(person);
  return {
    person,
    id,
    send: (seq, agoMs = 0) =>
      ok(upload(person, id, [pointAt(seq, clock.iso(-agoMs))])),
    change: (fields) => ok(person.request("PATCH", `/routes/${id}`, fields)),
    /** What has reached the console, up to the point at `lat`. */
    async liveUpTo(lat) {
      await desk.waitFor(
        "track:point",
        (point) => point.routeId === id && point.lat === lat,
      );
      return desk
        .received("track:point")
        .filter(({ routeId }) => routeId === id);
    },
  };
}

test("an alarm shows both kinds of point as one track, from 2 hours before the press", async () => {
  const walk = await startWalk();
  await walk.send(1, 3 * HOUR);
  await walk.send(2, 2 * HOUR + 10 * MINUTE);
  const { id } = await raise(walk.person, { pressedAgoS: 15 * 60 });
  const positions = [
    { seq: 1, lat: 46.5, lon: 11, ageS: 60 },
    { seq: 2, lat: 46.6, lon: 11, ageS: 3 * 3600 },
  ];
  await ok(
    walk.person.request("POST", `/alarms/${id}/positions`, { positions }),
  );
  await walk.send(0, 4 * HOUR);
  await walk.send(3);

  const live = await walk.liveUpTo(46.003);
  assert.deepEqual(live, [
    {
      alarmId: id,
      routeId: walk.id,
      segment: 0,
      lat: 46.003,
      lon: 11,
      accuracyM: 5,
      altitudeM: 2000,
      timestamp: clock.iso(),
    },
  ]);
  assertHas(await desk.waitFor("track:point", ({ routeId }) => !routeId), {
    alarmId: id,
    lat: 46.5,
  });

  clock.advance(6 * HOUR);
  assert.deepEqual(await latsAt(`/alarms/${id}/track`), [46.002, 46.5, 46.003]);
  await refused(read(`/shared-routes/${walk.id}/track`), 403, "not_permitted");
  await ok(cancel(walk.person, id));
  await refused(read(`/alarms/${id}/track`), 403, "not_permitted");
});

test("`sentAt` places the points of a phone whose clock is wrong", async () => {
  const walk = await startWalk();
  const { id } = await raise(walk.person);
  const point = pointAt(1, clock.iso(-DAY - MINUTE));
  await ok(upload(walk.person, walk.id, [point], { sentAt: clock.iso(-DAY) }));
  assert.equal(
    (await ok(read(`/alarms/${id}/track`)))[0].timestamp,
    clock.iso(-MINUTE),
  );
  assert.equal(
    (await ok(walk.person.request("GET", `/routes/${walk.id}/points`)))[0]
      .timestamp,
    point.timestamp,
  );
});

test("a shared route shows its last 2 hours, and only while it is shared", async () => {
  const walk = await startWalk();
  const path = `/shared-routes/${walk.id}/track`;
  await walk.send(1, HOUR);
  await walk.change({ shared: true });
  await walk.send(2);
  assert.equal((await walk.liveUpTo(46.002))[0].alarmId, undefined);
  const [listed] = await ok(read("/shared-routes"));
  assertHas(listed, {
    id: walk.id,
    caller: { firstName: "Anna", lastName: "Rossi", phone: walk.person.phone },
  });
  assert.equal(listed.latest.lat, 46.002);
  assert.deepEqual(await latsAt(path), [46.001, 46.002]);

  clock.advance(HOUR + 1);
  assert.deepEqual(await latsAt(path), [46.002]);
  clock.advance(HOUR);
  assert.equal((await ok(read("/shared-routes")))[0].latest, null);

  await walk.change({ shared: false });
  await walk.send(3);
  await refused(read(path), 403, "not_permitted");
  await walk.change({ shared: true });
  await walk.send(4);
  assert.deepEqual(
    (await walk.liveUpTo(46.004)).map(({ lat }) => lat),
    [46.002, 46.004],
  );
  await walk.change({ endedAt: clock.iso() });
  await refused(read(path), 403, "not_permitted");
});

test("sharing ends after 12 hours, however often the phone repeats it", async () => {
  const walk = await startWalk();
  await walk.change({ shared: true });
  clock.advance(11 * HOUR);
  assert.equal((await walk.change({ shared: true })).shared, true);
  clock.advance(HOUR);
  assert.deepEqual(await ok(read("/shared-routes")), []);
});

test("a full batch reaches the console whole, once, though shared and in an alarm", async () => {
  const walk = await startWalk();
  await walk.change({ shared: true });
  const { id } = await raise(walk.person);
  const many = Array.from({ length: 1000 }, (_, index) => 999_000 + index);
  await ok(
    upload(
      walk.person,
      walk.id,
      many.map((seq) => pointAt(seq, clock.iso(), { lat: 46.1 })),
    ),
  );
  await walk.send(1);
  const live = await walk.liveUpTo(46.001);
  assert.equal(live.length, 1001);
  assert.ok(live.every(({ alarmId }) => alarmId === id));

  const positions = many.map((seq) => ({
    seq: 2 ** 52 + seq,
    lat: 46.2,
    lon: 11,
  }));
  await ok(
    walk.person.request("POST", `/alarms/${id}/positions`, { positions }),
  );
  assert.equal((await ok(read(`/alarms/${id}/track`))).length, 2001);
});
