import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { MINUTE, SECOND } from "@mountain-rescue/core/time";

import {
  assertHas,
  cancel,
  ok,
  raise,
  readAlarm,
  SELLA_PASS,
} from "../testing/steps.js";
import { startServerForFile } from "../testing/startServerForFile.js";

const { clock, server } = await startServerForFile();
const types = ({ events }) => events.map(({ type }) => type);
const report = (person, id, positions, batteryPct) =>
  ok(
    person.request("POST", `/alarms/${id}/positions`, {
      positions,
      batteryPct,
    }),
  );

test("the same id is one alarm, however many copies arrive at once", async () => {
  const person = await server.signIn();
  const id = randomUUID();
  const copies = await Promise.all(
    [id, id, id.toUpperCase(), id].map((id) => raise(person, { id })),
  );
  for (const copy of copies)
    assertHas(copy, { id, version: 1, pressedAgain: false });
});

test("a repeat keeps a better position as the latest, and never a worse one", async () => {
  const person = await server.signIn();
  const { id } = await raise(person, { lat: null });
  const rough = await raise(person, { id, lat: 46.6, accuracyM: 900 });
  assertHas(rough, { lat: null, outsideItaly: false, version: 2 });
  assertHas((await raise(person, { id })).latest, SELLA_PASS);
  clock.advance(10 * SECOND);
  assertHas(
    (await raise(person, { id, lat: 46.7, accuracyM: 2000 })).latest,
    SELLA_PASS,
  );
});

test("a copy that the network held back does not pass for the latest position", async () => {
  const person = await server.signIn();
  const first = { id: randomUUID(), pressedAgoS: 0, fixAgeS: 1 };
  await raise(person, first);
  clock.advance(MINUTE);
  await report(person, first.id, [
    { seq: 1, lat: 46.52, lon: 11.75, accuracyM: 8, ageS: 0 },
  ]);
  clock.advance(MINUTE);
  assert.equal((await raise(person, first)).latest.lat, 46.52);
});

test("a second press joins the open alarm and becomes another name for it", async () => {
  const person = await server.signIn();
  const { id } = await raise(person, { tags: ["lost"], called112: true });
  clock.advance(MINUTE);
  const second = {
    id: randomUUID(),
    lat: 46.52,
    tags: ["injured"],
    peopleCount: 2,
  };
  await raise(person, second);
  const alarm = await raise(person, second);
  assertHas(alarm, {
    id,
    lat: 46.5086,
    tags: ["injured"],
    peopleCount: 2,
    called112: true,
    lastPressedAt: clock.iso(),
  });
  assert.equal(alarm.latest.lat, 46.52);
  assert.deepEqual(types(alarm), ["raised", "pressedAgain"]);
  assert.deepEqual((await raise(person, { tags: [] })).tags, ["injured"]);

  assert.equal((await readAlarm(person, second.id)).id, id);
  assertHas(await ok(cancel(person, second.id)), { id, status: "cancelled" });
  assertHas(await raise(person, second), { id, status: "cancelled" });
});

test("different presses at once leave one open alarm", async () => {
  const person = await server.signIn();
  const alarms = await Promise.all(
    Array.from({ length: 8 }, () => raise(person)),
  );
  assert.equal(new Set(alarms.map(({ id }) => id)).size, 1);
});

test("send, cancel, send gives two alarms, the second open", async () => {
  const person = await server.signIn();
  const first = await raise(person);
  const cancelled = await ok(cancel(person, first.id));
  assert.deepEqual(types(cancelled), ["raised", "cancel"]);
  assert.deepEqual(await ok(cancel(person, first.id)), cancelled);
  const second = await raise(person);
  assert.notEqual(second.id, first.id);
  assert.equal(second.status, "sent");
});

test("a send that its cancel overtook arrives cancelled, and leaves an open alarm alone", async () => {
  const person = await server.signIn();
  const id = randomUUID();
  assert.deepEqual(await ok(cancel(person, id)), { id, status: "cancelled" });
  const open = await raise(person);
  assertHas(await raise(person, { id }), {
    id,
    status: "cancelled",
    needsAttention: false,
  });
  assert.deepEqual(await readAlarm(person, open.id), open);
});

test("`replaces` cancels first, so the late cancel cannot end the new alarm", async () => {
  const person = await server.signIn();
  const old = await raise(person);
  const neverSent = randomUUID();
  const { id } = await raise(person, { replaces: [old.id, neverSent] });
  assert.equal((await readAlarm(person, old.id)).status, "cancelled");
  await ok(cancel(person, old.id));
  assert.equal((await raise(person, { id: neverSent })).status, "cancelled");
  assertHas(await readAlarm(person, id), { status: "sent", version: 1 });
});

test("a second press from a blank form adds its ticks and never lowers the count", async () => {
  const person = await server.signIn();
  await raise(person, { tags: ["injured"], peopleCount: 4 });
  assertHas(
    await raise(person, { tags: ["lost"], peopleCount: 1, keepEarlier: true }),
    { tags: ["injured", "lost"], peopleCount: 4 },
  );
});

test("a mocked position is used and flagged, until a true one follows", async () => {
  const person = await server.signIn();
  const { id, latest } = await raise(person, { mocked: true });
  assertHas(latest, { lat: SELLA_PASS.lat, mocked: true });
  const after = await report(person, id, [{ seq: 0, ...SELLA_PASS, ageS: 0 }]);
  assert.equal(after.latest.mocked, undefined);
});
