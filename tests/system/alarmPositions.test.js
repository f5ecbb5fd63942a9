import assert from "node:assert/strict";
import { test } from "node:test";

import { MINUTE, SECOND } from "@mountain-rescue/core/time";

import { FAULTS } from "../../app/src/engine/testing/link.js";
import { openCentre } from "./support/centre.js";
import { joinPhone } from "./support/phones.js";

const { server, move, read } = await openCentre();
const caseOf = (phone) => read(`/alarms/${phone.alarm().id}`);
const reports = (phone) => phone.link.matching(/positions$/);

/** A fix every 5 s, `stepDeg` further north each time. Gives the number of reports made. */
async function wander(phone, ms, stepDeg) {
  const before = reports(phone).length;
  for (let elapsed = 0; elapsed < ms; elapsed += 5 * SECOND) {
    await phone.fix({
      lat: phone.engine.fixes.getState().latest.lat + stepDeg,
    });
    await phone.clock.advance(5 * SECOND);
  }
  return reports(phone).length - before;
}

test("with no fix it goes at once, and the best fix of the next 30 s follows", async () => {
  const phone = await joinPhone(server);
  await phone.press();
  const queued = (await read("/alarms?status=open")).find(
    ({ id }) => id === phone.alarm().id,
  );
  assert.deepEqual(
    [queued.lat, queued.lon, queued.lowAccuracy],
    [null, null, true],
  );

  for (const accuracyM of [900, 12, 40, 60]) {
    await phone.clock.advance(7 * SECOND);
    await phone.fix({ accuracyM });
  }
  assert.equal((await caseOf(phone)).latest.accuracyM, 12);
});

test("the last known position survives a restart, and is sent with its age", async () => {
  const phone = await joinPhone(server);
  await phone.fix();
  await phone.kill();
  phone.clock.skip(40 * MINUTE);
  await phone.restart();
  await phone.press();
  const { lat, createdAt, positionAt } = await caseOf(phone);
  assert.equal(lat, 46.5);
  assert.equal(Date.parse(createdAt) - Date.parse(positionAt), 40 * MINUTE);

  await phone.fix({ lat: 46.6, accuracyM: 200 });
  assert.equal((await caseOf(phone)).latest.lat, 46.6);
});

test("each retry chooses the fix again", async () => {
  const phone = await joinPhone(server);
  phone.link.fault = FAULTS.offline;
  await phone.press();
  await phone.fix({ lat: 46.7 });
  phone.link.fault = FAULTS.none;
  await phone.clock.advance(10 * SECOND);
  assert.equal((await caseOf(phone)).lat, 46.7);
});

test("reports go every 15 s, thin out when still or low on battery, and end with the case", async () => {
  const phone = await joinPhone(server);
  await phone.fix();
  await phone.press();
  assert.equal(await wander(phone, 5 * MINUTE, 0), 20);
  assert.equal(await wander(phone, 2 * MINUTE, 0), 2);
  phone.batteryPct = 8;
  await wander(phone, MINUTE, 0.001);
  assert.equal(await wander(phone, 4 * MINUTE, 0.001), 2);
  assert.equal((await caseOf(phone)).batteryPct, 8);

  await move(phone.alarm().id, "acknowledge", "close");
  await phone.clock.advance(10 * SECOND);
  assert.equal(await wander(phone, 6 * MINUTE, 0.001), 0);
});

test("positions taken out of coverage follow later, newest first, in small requests", async () => {
  const phone = await joinPhone(server);
  await phone.fix();
  await phone.press();
  phone.link.fault = FAULTS.offline;
  await wander(phone, 5 * MINUTE, 1 / 3333);
  const newest = phone.engine.fixes.getState().latest;
  phone.link.requests.length = 0;
  phone.link.fault = FAULTS.none;
  await phone.restart();

  assert.equal(reports(phone)[0].body.positions.at(-1).lat, newest.lat);
  assert.ok(
    reports(phone).every(({ body }) => JSON.stringify(body).length < 1000),
  );
  assert.equal((await read(`/alarms/${phone.alarm().id}/track`)).length, 20);
});

test("an alarm aborts the upload in flight, and the newest of 2,000 points come next", async () => {
  const phone = await joinPhone(server);
  await phone.engine.recorder.start("Backlog");
  await phone.link.settle();
  phone.link.fault = FAULTS.silence;
  await phone.walk(2000);
  const stuck = phone.link.requests.at(-1);
  assert.match(stuck.path, /points$/);

  phone.link.requests.length = 0;
  phone.link.fault = FAULTS.none;
  await phone.press();
  const [first, second] = phone.link.requests;
  assert.equal(stuck.signal.aborted, true);
  assert.equal(first.path, "/alarms");
  assert.equal(second.body.points[0].seq, 1999);
  assert.equal(phone.route().pendingPoints, 0);

  await phone.walk(1);
  await phone.clock.advance(5 * SECOND);
  assert.equal(phone.route().pendingPoints, 0);
});
