import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import path from "node:path";
import { test } from "node:test";
import { promisify } from "node:util";

import { exportAlarm } from "../alarms/archive.js";
import {
  assertHas,
  cancel,
  move,
  ok,
  pointAt,
  raise,
  readAlarm,
  refused,
  startRoute,
  upload,
  workCase,
} from "../testing/steps.js";
import { startServerForFile } from "../testing/startServerForFile.js";
import { hash } from "./hash.js";

const { clock, server } = await startServerForFile();
const operator = await server.signInOperator();
const requestDeletion = (person) => ok(person.request("POST", "/me/deletion"));
const assertSignedOut = (person) =>
  refused(person.request("GET", "/profile"), 401, "signed_out");

async function dumpDatabase() {
  const { rows } = await server.db.query(
    "SELECT setting FROM pg_config WHERE name = 'BINDIR'",
  );
  const pgDump = path.join(rows[0].setting, "pg_dump");
  return (await promisify(execFile)(pgDump, [server.databaseUrl])).stdout;
}

test("after a deletion, a dump of the database holds the alarm and nothing of the person", async () => {
  const phone = "+393485550142";
  await ok(server.request("POST", "/auth/sms/request", { phone }));
  const person = await server.signIn({
    phone,
    deviceId: "device-of-ottavia",
    profile: {
      firstName: "Ottavia",
      lastName: "Zampedri",
      birthDate: "1971-11-23",
      emergencyContactPhone: "0461 987654",
      medicalNotes: "Anticoagulante warfarin",
    },
  });
  const portal = await server.signIn({ phone, client: "portal" });
  const route = await startRoute(person, { name: "Cima Bocche" });
  await ok(
    upload(person, route.id, [pointAt(1, clock.iso(), { lat: 46.313131 })]),
  );
  const { id } = await raise(person);
  const positions = [46.424242, 46.5].map((lat, seq) => ({
    seq,
    lat,
    lon: 11.7,
    ageS: 0,
  }));
  await ok(person.request("POST", `/alarms/${id}/positions`, { positions }));
  const note =
    "ZAMPEDRI Ottavia, 348 555 0142, figlia 0461/987654, anticoagulante Warfarin. Gamba rotta";
  await ok(move(operator, id, "note", { note }));
  await workCase(operator, id, "verify");
  await ok(move(operator, id, "forward", { forwardedTo: "Famiglia Zampedri" }));
  await ok(move(operator, id, "close", { closeReason: "rescued" }));
  const companion = await raise(await server.signIn());
  await ok(
    move(operator, companion.id, "note", { note: "Con Ottavia Zampedri" }),
  );

  const traces = [
    /ottavia/i,
    /zampedri/i,
    /348 ?555 ?0142/,
    /0461.?987654/,
    /warfarin/i,
    /1971-11-23/,
    /Cima Bocche/,
    /46\.313131/,
    /46\.424242/,
    new RegExp(hash(phone).toString("hex")),
  ];
  const before = await dumpDatabase();
  for (const trace of traces) assert.match(before, trace);

  assert.deepEqual(await requestDeletion(portal), { deferred: false });
  const after = await dumpDatabase();
  for (const trace of traces) assert.equal(after.match(trace)?.[0], undefined);

  const kept = await exportAlarm(server.db, id);
  assertHas(kept, {
    status: "closed",
    lat: 46.5086,
    caller: { firstName: null, lastName: null, phone: null },
  });
  assert.equal(kept.events.length, 7);
  assert.match(kept.events[1].note, /Gamba rotta$/);
  await assertSignedOut(person);
  await assertSignedOut(portal);

  const again = await server.signIn({ phone, profile: null });
  assert.notEqual(again.user.id, person.user.id);
  assert.deepEqual(await ok(again.request("GET", "/routes")), []);
});

test("a deletion asked during an alarm waits for the close", async () => {
  const person = await server.signIn();
  const { id } = await raise(person);
  assert.deepEqual(await requestDeletion(person), { deferred: true });
  assert.equal(
    (await ok(person.request("GET", "/profile"))).deletionRequestedAt,
    clock.iso(),
  );

  await workCase(operator, id, "forward");
  assert.equal((await readAlarm(operator, id)).caller.phone, person.phone);
  const closed = await ok(
    move(operator, id, "close", {
      closeReason: "other",
      note: "Anna sta bene",
    }),
  );
  assert.equal(closed.caller.phone, null);
  assert.equal(closed.events.at(-1).note, "[removed] sta bene");
  await assertSignedOut(person);
  await ok(move(operator, id, "note", { note: "Pratica archiviata" }));
});

test("it follows a cancel at once, unless a stand-down is due", async () => {
  const early = await server.signIn();
  const untaken = await raise(early);
  await requestDeletion(early);
  await ok(cancel(early, untaken.id));
  await assertSignedOut(early);

  const late = await server.signIn();
  const { id } = await raise(late);
  await workCase(operator, id, "forward");
  await ok(cancel(late, id));
  assert.deepEqual(await requestDeletion(late), { deferred: true });
  assert.equal((await readAlarm(operator, id)).caller.phone, late.phone);
  await ok(move(operator, id, "standDown"));
  await assertSignedOut(late);
});

test("until the case ends, no move waits for an ordinary database connection", async (t) => {
  const person = await server.signIn();
  const { id } = await raise(person);
  await requestDeletion(person);
  const connect = t.mock.method(server.db, "connect");
  await workCase(operator, id, "forward");
  // The sweep's single queries pass a callback. A transaction passes nothing.
  assert.ok(connect.mock.calls.every((call) => call.arguments.length > 0));
});

test("an erasure that fails leaves the case closed, and the sweep completes it", async () => {
  const person = await server.signIn();
  const { id } = await raise(person);
  await requestDeletion(person);
  await server.db.query(
    `ALTER TABLE users ADD CONSTRAINT fault CHECK (erased_at IS NULL) NOT VALID`,
  );
  assert.equal((await workCase(operator, id, "close")).status, "closed");
  await ok(person.request("GET", "/profile"));

  await server.db.query("ALTER TABLE users DROP CONSTRAINT fault");
  await server.sweep();
  await assertSignedOut(person);
});

test("the name is blanked in all of more than a thousand notes", async () => {
  const { id } = await raise(await server.signIn());
  await server.db.query(
    `INSERT INTO alarm_events (alarm_id, id, version, type, by_user_id, note, at)
     SELECT $1, gen_random_uuid(), n, 'note', $2, 'Con Ruben Weiß', now()
     FROM generate_series(2, 1101) n`,
    [id, operator.user.id],
  );
  await requestDeletion(
    await server.signIn({ profile: { firstName: "Ruben", lastName: "Weiss" } }),
  );
  const { events } = await readAlarm(operator, id);
  assert.deepEqual(
    events.slice(1).map(({ note }) => note),
    Array(1100).fill("Con [removed]"),
  );
});

test("a new alarm that replaces the old one keeps the caller known", async () => {
  const person = await server.signIn();
  const first = await raise(person);
  await requestDeletion(person);
  const { id } = await raise(person, { replaces: first.id });
  assert.equal((await readAlarm(operator, id)).caller.phone, person.phone);
});

test("an alarm that races a deletion is never left without its caller", async () => {
  for (let round = 0; round < 10; round++) {
    const person = await server.signIn();
    const [sent, { deferred }] = await Promise.all([
      person.request("POST", "/alarms", {}),
      requestDeletion(person),
    ]);
    assert.equal(sent.status, deferred ? 200 : 401);
  }
});
