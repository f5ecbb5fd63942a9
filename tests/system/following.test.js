import assert from "node:assert/strict";
import { test } from "node:test";

import { HOUR, MINUTE, SECOND } from "@mountain-rescue/core/time";

import { FAULTS } from "../../app/src/engine/testing/link.js";
import { openCentre } from "./support/centre.js";
import { DETAILS, joinPhone } from "./support/phones.js";
import { until } from "./support/until.js";

const { server, move, read } = await openCentre();
const statuses = (rows) => rows.map(({ status }) => status);

async function openAlarm(options) {
  const phone = await joinPhone(server, options);
  await phone.fix();
  await phone.press();
  return [phone, phone.alarm().id];
}

test("each move arrives by the socket, timed on a phone whose clock is wrong", async (t) => {
  const [phone, id] = await openAlarm({
    liveSocket: true,
    clockAheadMs: -5 * HOUR,
  });
  t.after(phone.kill);
  for (const [type, status] of [
    ["seen", "received"],
    ["acknowledge", "acknowledged"],
    ["verify", "verified"],
    ["forward", "forwarded"],
    ["close", "closed"],
  ]) {
    await move(id, type);
    await until(() => phone.alarm().status === status);
  }
  const { timeline, phase, forwardedTo, closeReason } = phone.alarm();
  assert.deepEqual(statuses(timeline), [
    "pending",
    "sent",
    "received",
    "acknowledged",
    "verified",
    "forwarded",
    "closed",
  ]);
  assert.ok(timeline.every(({ at }) => at === phone.clock.now()));
  assert.deepEqual(
    [phase, forwardedTo, closeReason, phone.demands.alarm],
    ["ended", "Soccorso Alpino Trentino", "self_resolved", false],
  );
});

test("with a dead socket it polls, and says when nobody has taken the alarm", async () => {
  const [phone, id] = await openAlarm();
  await phone.clock.advance(29 * SECOND);
  assert.equal(phone.alarm().untaken, false);
  await phone.clock.advance(SECOND);
  assert.equal(phone.alarm().untaken, true);

  await move(id, "acknowledge");
  await phone.clock.advance(10 * SECOND);
  assert.deepEqual(
    [phone.alarm().status, phone.alarm().untaken],
    ["acknowledged", false],
  );
});

test("out of coverage, the status shows when it was last confirmed", async () => {
  const [phone] = await openAlarm();
  phone.link.fault = FAULTS.offline;
  await phone.clock.advance(5 * MINUTE);
  assert.equal(phone.clock.now() - phone.alarm().checkedAt, 5 * MINUTE);
});

test("a second press keeps the case and needs the operator again", async () => {
  const [phone, id] = await openAlarm();
  await move(id, "acknowledge");
  await phone.press({ ...DETAILS, peopleCount: 5 });
  assert.deepEqual([phone.alarm().id, phone.alarm().phase], [id, "open"]);
  const { peopleCount, attention } = await read(`/alarms/${id}`);
  assert.deepEqual([peopleCount, attention], [5, "pressedAgain"]);
  await phone.clock.advance(30 * SECOND);
  assert.equal(phone.alarm().untaken, true);
});

test("a press from a blank form adds to an open alarm that the phone had not seen", async () => {
  const [first, id] = await openAlarm();
  const second = await joinPhone(server, { number: first.number });
  const blank = { tags: ["lost"], peopleCount: 1, keepEarlier: true };
  await second.press(blank);
  const { tags, peopleCount } = await read(`/alarms/${id}`);
  assert.deepEqual([tags, peopleCount], [["injured", "lost"], 2]);
});

test("a position that another app supplied is sent, and flagged", async () => {
  const phone = await joinPhone(server);
  await phone.fix({ mocked: true });
  await phone.press();
  const latest = async () => (await read(`/alarms/${phone.alarm().id}`)).latest;
  assert.equal((await latest()).mocked, true);

  await phone.clock.advance(15 * SECOND - 1);
  await phone.fix();
  await phone.clock.advance(1);
  assert.equal((await latest()).mocked, undefined);
});

test("send, cancel, send gives two alarms, the second open", async () => {
  const [phone, id] = await openAlarm();
  await phone.cancel();
  assert.deepEqual(
    [phone.alarm().phase, phone.demands.alarm],
    ["ended", false],
  );
  await phone.press();
  assert.notEqual(phone.alarm().id, id);
  assert.deepEqual(statuses(await phone.stored()), ["cancelled", "sent"]);
});

test("a cancel stops the positions at once, and survives a restart", async () => {
  const [phone] = await openAlarm();
  phone.link.fault = FAULTS.offline;
  await phone.cancel();
  await phone.restart();
  const { phase, status, sharingPosition } = phone.alarm();
  assert.deepEqual(
    [phase, status, sharingPosition],
    ["cancelling", "sent", false],
  );
  assert.equal(phone.demands.alarm, true);
  assert.equal(await phone.engine.hasUnsent(), true);

  phone.link.fault = FAULTS.none;
  await phone.clock.advance(10 * SECOND);
  assert.equal(phone.alarm().status, "cancelled");
  assert.deepEqual(statuses(await phone.stored()), ["cancelled"]);
});

test("a new alarm does not wait for a cancel, nor fall to it when it comes late", async () => {
  const [phone] = await openAlarm();
  phone.link.fault = FAULTS.silence;
  await phone.cancel();
  const lateCancel = phone.link.requests.at(-1);
  await phone.press();
  await phone.cancel();
  phone.link.fault = FAULTS.none;
  await phone.press();
  await phone.link.send(lateCancel);
  assert.deepEqual(statuses(await phone.stored()), ["cancelled", "sent"]);
  assert.equal(phone.alarm().phase, "open");
});

test("a send that arrives after its cancel rings nowhere", async () => {
  const phone = await joinPhone(server);
  phone.link.fault = FAULTS.silence;
  await phone.press();
  const lateSend = phone.link.requests.at(-1);
  phone.link.fault = FAULTS.none;
  await phone.cancel();
  await phone.link.send(lateSend);
  assert.deepEqual(statuses(await phone.stored()), ["cancelled"]);
  assert.deepEqual(statuses(phone.alarm().timeline), ["pending", "cancelled"]);
});

test("a cancel that comes after the close shows the close", async () => {
  const [phone, id] = await openAlarm();
  await move(id, "acknowledge", "close");
  await phone.cancel();
  assert.deepEqual(
    [phone.alarm().phase, phone.alarm().status],
    ["ended", "closed"],
  );
  phone.engine.alarm.dismiss();
  await phone.link.settle();
  await phone.restart();
  assert.equal(phone.alarm(), null);
});

test("a second phone adopts the open alarm, and gives its position only after a hold", async () => {
  const [first, id] = await openAlarm();
  const second = await joinPhone(server, { number: first.number });
  assert.deepEqual(
    [second.alarm().id, second.alarm().sharingPosition],
    [id, false],
  );
  await second.fix({ lat: 45 });
  await second.clock.advance(MINUTE);
  assert.deepEqual(second.link.matching(/positions/), []);

  await first.clock.advance(10 * SECOND);
  assert.equal(first.session.getState().signedOutReason, "expired");
  assert.deepEqual([first.alarm(), first.demands.alarm], [null, false]);

  await second.press();
  assert.deepEqual(
    [second.alarm().id, second.alarm().sharingPosition],
    [id, true],
  );
});
