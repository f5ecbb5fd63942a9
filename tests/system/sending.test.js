import assert from "node:assert/strict";
import { test } from "node:test";

import { DAY, HOUR, MINUTE, SECOND } from "@mountain-rescue/core/time";

import { FAULTS, reply } from "../../app/src/engine/testing/link.js";
import { openCentre } from "./support/centre.js";
import { DETAILS, joinPhone } from "./support/phones.js";

const { server, read } = await openCentre();
const sends = (phone) => phone.link.matching(/^POST \/alarms$/);

async function unsentAlarm(fault = FAULTS.offline) {
  const phone = await joinPhone(server);
  await phone.fix();
  phone.link.fault = fault;
  await phone.press();
  return phone;
}

async function assertSentOnce(phone) {
  const stored = await phone.stored();
  assert.deepEqual(
    stored.map(({ id, status, press_count }) => [id, status, press_count]),
    [[phone.alarm().id, "sent", 1]],
  );
  assert.equal(phone.alarm().phase, "open");
}

test("an alarm is in SQLite before its request, which is small and says all", async () => {
  const phone = await joinPhone(server);
  await phone.fix();
  let wasStored;
  phone.link.fault = async ({ body }, send) => {
    const sql = "SELECT 1 FROM documents WHERE instr(json, ?)";
    wasStored = await phone.sql.getFirstAsync(sql, [body.id]);
    assert.equal(phone.alarm().status, "pending");
    return send();
  };
  await phone.press();

  assert.ok(wasStored);
  assert.ok(JSON.stringify(sends(phone)[0].body).length < 1000);
  const expected = {
    ...DETAILS,
    lat: 46.5,
    lon: 11.8,
    accuracyM: 8,
    batteryPct: 80,
    language: "it",
  };
  const alarm = await read(`/alarms/${phone.alarm().id}`);
  assert.deepEqual(alarm, { ...alarm, ...expected });
});

test("the location task starts with the hold, and a short hold sends nothing", async () => {
  const phone = await joinPhone(server);
  phone.engine.alarm.holdBegan();
  assert.equal(phone.demands.alarm, true);
  phone.engine.alarm.holdReleased();
  assert.equal(phone.demands.alarm, false);
  await phone.clock.advance(MINUTE);
  assert.deepEqual(sends(phone), []);
});

for (const [story, fault] of [
  ["fails", () => Promise.reject(new Error("Disk I/O error"))],
  ["hangs", () => new Promise(() => {})],
]) {
  test(`an alarm is sent when SQLite ${story} on writing`, async () => {
    const phone = await joinPhone(server);
    phone.faults.sqlite = fault;
    await phone.press();
    await phone.clock.advance(SECOND);
    await assertSentOnce(phone);
  });

  test(`an alarm is sent, followed up and cancelled when SQLite ${story} on opening`, async () => {
    const phone = await joinPhone(server);
    phone.faults.sqlite = fault;
    await phone.restart();
    await phone.press();
    await phone.clock.advance(SECOND);
    await assertSentOnce(phone);
    await phone.fix();
    assert.equal((await phone.stored())[0].latest.lat, 46.5);
    await phone.cancel();
    assert.deepEqual(
      [phone.alarm().status, phone.demands.alarm],
      ["cancelled", false],
    );
  });
}

test("no DNS, a 500, a captive portal and a lost reply leave it unsent, then sent once", async () => {
  const phone = await unsentAlarm();
  const proxyError = async () => reply(500, "Bad gateway", {});
  const cutShort = async () => reply(200, '{"id":');
  for (const fault of [
    proxyError,
    FAULTS.captivePortal,
    cutShort,
    FAULTS.replyLost,
  ]) {
    phone.link.fault = fault;
    await phone.clock.advance(10 * SECOND);
    assert.deepEqual(
      [phone.alarm().phase, phone.alarm().status],
      ["retrying", "pending"],
    );
  }
  phone.link.fault = FAULTS.none;
  await phone.clock.advance(10 * SECOND);
  await assertSentOnce(phone);
});

test("it is tried every 10 s for 10 minutes, and then when coverage returns", async () => {
  const phone = await unsentAlarm();
  await phone.clock.advance(10 * MINUTE - SECOND);
  assert.deepEqual([phone.alarm().phase, phone.notices], ["retrying", []]);
  await phone.clock.advance(MINUTE);
  assert.deepEqual(
    [phone.alarm().phase, phone.notices],
    ["stalled", ["alarmUnsent"]],
  );
  assert.equal(sends(phone).length, 61);

  await phone.pump("task");
  await phone.pump("foreground");
  await phone.clock.advance(MINUTE);
  assert.equal(sends(phone).length, 62);
  assert.deepEqual([phone.demands.alarm, phone.notices.length], [true, 1]);

  phone.link.fault = FAULTS.none;
  await phone.connection.wake();
  phone.link.sockets.at(-1).onopen();
  await phone.link.settle();
  await assertSentOnce(phone);
  assert.equal(sends(phone).at(-1).body.pressedAgoS, 719);
});

test("after 12 hours it asks first, and Retry sends it", async () => {
  const phone = await unsentAlarm();
  await phone.kill();
  phone.clock.skip(12 * HOUR);
  phone.link.fault = FAULTS.none;
  await phone.restart();
  await phone.pump("reconnected");
  assert.deepEqual(
    [phone.alarm().phase, phone.demands.alarm],
    ["askFirst", false],
  );
  assert.deepEqual(await phone.stored(), []);
  await phone.retry();
  await assertSentOnce(phone);
});

test("coverage returning does not wait for a request that hangs", async () => {
  const phone = await unsentAlarm(FAULTS.silence);
  phone.link.fault = FAULTS.none;
  await phone.pump("reconnected");
  await assertSentOnce(phone);
});

test("the app killed in mid-request sends the same alarm on starting", async () => {
  const phone = await unsentAlarm((_, send) => send().then(FAULTS.silence));
  const { id } = phone.alarm();
  phone.link.fault = FAULTS.none;
  await phone.restart();
  await assertSentOnce(phone);
  assert.deepEqual(
    [phone.alarm().id, phone.alarm().sharingPosition],
    [id, true],
  );
});

test("with timers stopped, the background task keeps it trying", async () => {
  const phone = await unsentAlarm();
  phone.link.fault = FAULTS.none;
  phone.clock.skip(10 * SECOND);
  await phone.engine.acceptFixes([]);
  await assertSentOnce(phone);
});

for (const byMs of [-3 * HOUR, 900 * DAY]) {
  test(`setting the clock by ${byMs / HOUR} h neither stops the retries nor ages the press`, async () => {
    const phone = await unsentAlarm();
    await phone.clock.advance(5 * SECOND);
    phone.clock.set(byMs);
    phone.link.fault = FAULTS.none;
    await phone.clock.advance(5 * SECOND);
    await assertSentOnce(phone);
    const { pressedAgoS, fixAgeS } = sends(phone).at(-1).body;
    assert.deepEqual([pressedAgoS, fixAgeS], [10, 10]);
    assert.equal(phone.alarm().pressedAt, phone.clock.now() - 10 * SECOND);
  });
}

test("a clock that went back while the phone was off delays nothing", async () => {
  const phone = await unsentAlarm();
  await phone.kill();
  phone.clock.set(-900 * DAY);
  phone.link.fault = FAULTS.none;
  await phone.restart();
  await assertSentOnce(phone);
  assert.equal(sends(phone).at(-1).body.fixAgeS, 120);
});

test("an alarm that the server has lost is raised again", async () => {
  const phone = await unsentAlarm(FAULTS.none);
  phone.link.fault = ({ method }, send) =>
    method === "GET" ? reply(404, { code: "not_found" }) : send();
  await phone.clock.advance(10 * SECOND);
  assert.equal(sends(phone).length, 2);
  await assertSentOnce(phone);
});
