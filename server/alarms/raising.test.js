import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import {
  readBorderPoints,
  skipWithoutReference,
} from "@mountain-rescue/core/testing/reference";
import { HOUR, MINUTE, SECOND } from "@mountain-rescue/core/time";

import {
  assertHas,
  cancel,
  listIds,
  ok,
  raise,
  readAlarm,
  SELLA_PASS,
} from "../testing/steps.js";
import { startServerForFile } from "../testing/startServerForFile.js";

const { clock, server } = await startServerForFile();
const operator = await server.signInOperator();
const report = (person, id, positions, batteryPct) =>
  ok(
    person.request("POST", `/alarms/${id}/positions`, {
      positions,
      batteryPct,
    }),
  );

test("an alarm is stored as sent, with its times worked out from ages", async () => {
  const person = await server.signIn();
  assert.equal((await person.request("GET", "/alarms/current")).status, 204);
  const details = {
    called112: true,
    tags: ["injured"],
    peopleCount: 3,
    batteryPct: 8,
    language: "de-AT",
  };
  const alarm = await raise(person, {
    ...details,
    fixAgeS: 40 * 60,
    pressedAgoS: 90,
  });
  assertHas(alarm, {
    ...details,
    ...SELLA_PASS,
    status: "sent",
    userId: person.user.id,
    outsideItaly: false,
    lowAccuracy: false,
    attention: "unacknowledged",
    createdAt: clock.iso(),
    pressedAt: clock.iso(-90 * SECOND),
    positionAt: clock.iso(-40 * MINUTE),
  });
  assert.deepEqual(await ok(person.request("GET", "/alarms/current")), alarm);
});

test("an unusable position becomes unknown, and the alarm still reaches the queue", async () => {
  for (const position of [
    { lat: null },
    { lat: 0, lon: 0 },
    { lat: 91 },
    { lon: "11.7" },
    { lat: undefined },
  ]) {
    const alarm = await raise(await server.signIn({ profile: null }), position);
    assertHas(alarm, {
      lat: null,
      lon: null,
      latest: null,
      outsideItaly: null,
      lowAccuracy: true,
    });
    assert.ok((await listIds(operator, "open")).includes(alarm.id));
    assert.deepEqual((await readAlarm(operator, alarm.id)).suggestedBodies, []);
  }
});

test("no detail refuses an alarm", async () => {
  const odd = await raise(await server.signIn(), {
    id: "not a uuid",
    accuracyM: -1,
    altitudeM: 1e308,
    tags: ["lost", "hungry", "lost", null],
    peopleCount: 1e99,
    fixAgeS: 1e300,
    pressedAgoS: -5,
    batteryPct: 101,
    language: "i\0t\ud800",
    replaces: [{}, "x"],
    called112: "no",
  });
  assertHas(odd, {
    lat: 46.5086,
    accuracyM: null,
    tags: ["lost"],
    peopleCount: 20,
    language: null,
    called112: false,
    batteryPct: null,
    pressedAt: clock.iso(),
  });

  for (const body of [undefined, null, [], "help", { peopleCount: 0 }]) {
    const { request } = await server.signIn();
    assertHas(await ok(request("POST", "/alarms", body)), {
      status: "sent",
      peopleCount: 1,
    });
  }
});

test("nobody can take, cancel or spoil another's alarm by its id", async () => {
  const [person, other] = [await server.signIn(), await server.signIn()];
  const id = randomUUID();
  await ok(cancel(other, id));
  const alarm = await raise(person, { id });
  assert.equal(alarm.status, "sent");

  const third = await server.signIn();
  const own = await raise(third, { id, replaces: id });
  assertHas(own, { userId: third.user.id, status: "sent" });
  assert.equal((await raise(third, { id })).id, own.id);
  await raise(other, { replaces: id });
  assert.deepEqual(await readAlarm(person, id), alarm);
});

test("positions are stored once each, the newest is the latest, and an ended alarm takes none", async () => {
  const person = await server.signIn();
  const { id } = await raise(person);
  clock.advance(HOUR);
  const at = (seq, ageS) => ({
    seq,
    lat: 46.5 + seq / 100,
    lon: 11.7,
    accuracyM: 5,
    ageS,
  });
  const alarm = await report(
    person,
    id,
    [at(2, 5), at(1, 20), at(2, 5), { seq: 3, lat: 0, lon: 0 }, null],
    41,
  );
  assertHas(alarm, { batteryPct: 41, lastContactAt: clock.iso(), version: 2 });
  assertHas(alarm.latest, { lat: 46.52, timestamp: clock.iso(-5 * SECOND) });

  clock.advance(MINUTE);
  assertHas(await report(person, id, [at(1, 20)]), {
    latest: alarm.latest,
    batteryPct: 41,
  });
  const track = () => ok(operator.request("GET", `/alarms/${id}/track`));
  assert.deepEqual(
    (await track()).map(({ lat }) => lat),
    [46.51, 46.52],
  );

  // Another phone's press numbers its positions from the start again.
  await raise(person);
  await report(person, id, [{ ...at(1, 0), lat: 46.6 }]);
  assert.equal((await track()).length, 3);

  const cancelled = await ok(cancel(person, id));
  assert.deepEqual(await report(person, id, [at(9, 0)], 3), cancelled);
});

test(
  "an alarm from each reference place arrives on the right side of the border",
  { skip: skipWithoutReference },
  async () => {
    const person = await server.signIn();
    let alarm;
    for (const { lat, lon, inItaly, label } of readBorderPoints()) {
      alarm = await raise(person, { lat, lon, replaces: alarm?.id });
      assertHas(
        { ...alarm, label },
        { label, status: "sent", lat, lon, outsideItaly: !inItaly },
      );
    }
  },
);
