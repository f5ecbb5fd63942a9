import assert from "node:assert/strict";
import { test } from "node:test";

import { MINUTE, SECOND } from "@mountain-rescue/core/time";
import {
  readReferenceFixes,
  REFERENCE_TRACKS,
  skipWithoutReference,
} from "@mountain-rescue/core/testing/reference";

import { FAULTS, reply } from "../../app/src/engine/testing/link.js";
import { openCentre } from "./support/centre.js";
import { joinPhone } from "./support/phones.js";

const { server, read } = await openCentre();
const uploads = (phone) => phone.link.matching(/^POST .*points$/);
const onServer = (phone, id) => phone.connection.api.get(`/routes/${id}`);
const figures = ({ distanceM, ascentM, durationS, pointCount }) => ({
  distanceM,
  ascentM,
  durationS,
  pointCount,
});

async function recording({ fault = FAULTS.none, ...options } = {}) {
  const phone = await joinPhone(server, options);
  phone.link.fault = fault;
  await phone.engine.recorder.start("Today");
  await phone.link.settle();
  return phone;
}

async function stop(phone) {
  const id = await phone.engine.recorder.stop("Test");
  await phone.link.settle();
  return id;
}

test("points go up once a minute, and the route ends uploaded", async () => {
  const phone = await recording();
  for (let point = 0; point < 30; point += 1) await phone.walk(1);
  assert.deepEqual(
    uploads(phone).map(({ body }) => body.points.length),
    [6, 6, 6, 6, 6],
  );

  const stored = await onServer(phone, await stop(phone));
  assert.deepEqual([stored.name, stored.status], ["Test", "uploaded"]);
  assert.equal(phone.routes()[0].status, "uploaded");
  assert.deepEqual(figures(stored), figures(phone.routes()[0]));
});

test("offline it is saved, then failed, then uploaded within a minute of coverage", async () => {
  const phone = await recording({ fault: FAULTS.silence });
  await phone.fix();
  const id = await stop(phone);
  assert.equal(phone.routes()[0].status, "saved");
  await phone.clock.advance(30 * MINUTE);
  assert.equal(phone.routes()[0].status, "uploadFailed");
  assert.equal(await phone.engine.hasUnsent(), true);

  phone.link.fault = FAULTS.none;
  await phone.clock.advance(70 * SECOND);
  assert.equal(phone.routes()[0].status, "uploaded");
  assert.equal((await onServer(phone, id)).pointCount, 1);
});

test("batches shrink after a timeout, and a reconnection skips the backoff", async () => {
  const phone = await recording();
  phone.link.fault = FAULTS.silence;
  await phone.walk(300);
  await phone.clock.advance(10 * SECOND);
  phone.link.fault = FAULTS.none;
  await phone.pump("reconnected");
  const sizes = uploads(phone).map(({ body }) => body.points.length);
  assert.deepEqual(sizes.slice(0, 3), [100, 25, 30]);
  assert.equal(phone.route().pendingPoints, 0);
});

test("a server that sheds load is left alone for as long as it asks", async () => {
  const phone = await recording();
  const headers = { "x-mountain-rescue": "1", "retry-after": "40" };
  phone.link.fault = () => reply(503, { code: "unavailable" }, headers);
  await phone.walk(6);
  await phone.clock.advance(39 * SECOND);
  assert.equal(uploads(phone).length, 1);
});

test("batches repeated and out of order are stored once, and measured in order", async () => {
  const phone = await recording();
  phone.link.fault = FAULTS.offline;
  await phone.walk(6);
  phone.link.fault = FAULTS.replyLost;
  await phone.walk(6);
  phone.link.fault = FAULTS.none;
  const id = await stop(phone);
  for (const late of uploads(phone).reverse()) await phone.link.send(late);
  assert.deepEqual(
    figures(await onServer(phone, id)),
    figures(phone.routes()[0]),
  );
});

test("one refused point blocks nothing", async () => {
  const phone = await recording();
  await phone.walk(3);
  await phone.sql.runAsync("UPDATE points SET lat = 91 WHERE seq = 1");
  const id = await stop(phone);
  assert.equal(phone.routes()[0].status, "uploaded");
  assert.equal((await onServer(phone, id)).pointCount, 2);
});

test("one refused route blocks no other", async () => {
  const phone = await recording({ fault: FAULTS.offline });
  await stop(phone);
  phone.clock.skip(SECOND);
  await phone.engine.recorder.start("Later");
  const refused = await stop(phone);
  phone.link.fault = ({ body }, send) =>
    body?.id === refused ? reply(400, { code: "invalid" }) : send();
  await phone.pump("reconnected");
  assert.deepEqual(
    phone.routes().map(({ status }) => status),
    ["uploadFailed", "uploaded"],
  );
});

test("a change to sharing goes before any further point, even if a reply was lost", async () => {
  const phone = await recording();
  const { id } = phone.route();
  const isShared = async () =>
    (await read("/shared-routes")).some((route) => route.id === id);
  phone.link.fault = FAULTS.replyLost;
  await phone.engine.recorder.setShared(true);
  await phone.link.settle();
  assert.equal(await isShared(), true);

  phone.link.fault = FAULTS.offline;
  await phone.engine.recorder.setShared(false);
  await phone.walk(6);
  phone.link.requests.length = 0;
  phone.link.fault = FAULTS.none;
  await phone.restart();
  const [first, second] = phone.link.matching(/^P.* \/routes/);
  assert.deepEqual(
    [first.body, second.body.points.length],
    [{ shared: false }, 6],
  );
  assert.equal(await isShared(), false);
});

test("a shared route from a phone whose clock is wrong is placed at the right time", async () => {
  const phone = await recording({ clockAheadMs: -600 * MINUTE });
  await phone.engine.recorder.setShared(true);
  await phone.walk(7);
  await phone.clock.advance(MINUTE);
  assert.equal(
    (await read(`/shared-routes/${phone.route().id}/track`)).length,
    7,
  );
});

test("a rename and a deletion made offline survive a restart and catch up", async () => {
  const phone = await recording();
  await phone.walk(3);
  const doomed = await stop(phone);
  const [lateBatch] = uploads(phone);
  await phone.engine.recorder.start("Other");
  const kept = await stop(phone);

  phone.link.fault = FAULTS.offline;
  await phone.engine.routes.rename(kept, "Sass & <Pordoi>");
  await phone.engine.routes.remove(doomed);
  await phone.restart();
  assert.deepEqual(
    phone.routes().map(({ name }) => name),
    ["Sass & <Pordoi>"],
  );

  phone.link.fault = FAULTS.none;
  await phone.pump("reconnected");
  await phone.link.send(lateBatch);
  assert.equal((await onServer(phone, kept)).name, "Sass & <Pordoi>");
  await assert.rejects(onServer(phone, doomed), { status: 410 });
  assert.equal(await phone.engine.hasUnsent(), false);
});

test("a route that the server has lost is sent again, whole", async () => {
  const phone = await recording();
  await phone.walk(8);
  const id = await stop(phone);
  await server.db.query("DELETE FROM routes WHERE id = $1", [id]);
  await phone.engine.routes.refresh();
  await phone.link.settle();
  const { pointCount, status } = await onServer(phone, id);
  assert.deepEqual([pointCount, status], [8, "uploaded"]);
});

for (const { name, ...expected } of REFERENCE_TRACKS) {
  test(
    `${name} gives its figures on phone and server`,
    { skip: skipWithoutReference },
    async () => {
      const fixes = readReferenceFixes(name);
      const phone = await recording({
        clockAheadMs: fixes[0].timestamp - Date.now(),
      });
      for (let next = 0; next < fixes.length; next += 50) {
        const delivery = fixes.slice(next, next + 50);
        phone.clock.skip(delivery.at(-1).timestamp - phone.clock.now());
        await phone.engine.acceptFixes(delivery);
      }
      const stored = await onServer(phone, await stop(phone));

      assert.deepEqual(figures(stored), figures(phone.routes()[0]));
      for (const [figure, value] of Object.entries(expected)) {
        const message = `${figure} is ${stored[figure]}, not ${value}`;
        assert.ok(Math.abs(stored[figure] - value) <= value / 100, message);
      }
    },
  );
}

test("a route that a restored backup cut short is completed from the phone", async () => {
  const phone = await recording();
  await phone.walk(8);
  const id = await stop(phone);
  await server.db.query(
    `WITH cut AS (DELETE FROM route_points WHERE route_id = $1 AND seq IN
       (SELECT seq FROM route_points WHERE route_id = $1 ORDER BY seq OFFSET 3))
     UPDATE routes SET ended_at = NULL, status = 'recording', point_count = 3, figured_points = 0
     WHERE id = $1`,
    [id],
  );
  await phone.engine.routes.refresh();
  await phone.link.settle();
  const { pointCount, status } = await onServer(phone, id);
  assert.deepEqual([pointCount, status], [8, "uploaded"]);
});
