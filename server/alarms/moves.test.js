import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { DAY, MINUTE } from "@mountain-rescue/core/time";

import {
  assertHas,
  BODY_NAME,
  cancel,
  listIds,
  move,
  ok,
  readAlarm,
  refused,
  workCase,
} from "../testing/steps.js";
import { startDeskForFile } from "../testing/startDeskForFile.js";
import { exportAlarm, listAlarms } from "./archive.js";

const { clock, giulia, marco, newCase, server } = await startDeskForFile();

test("a case runs in order, and its caller sees each step and no note", async () => {
  const { person, id } = await newCase();
  await refused(move(marco, id, "verify"), 409, "not_acknowledged");
  await ok(move(marco, id, "acknowledge", { note: "secret" }));
  await refused(
    move(marco, id, "forward", { forwardedTo: BODY_NAME }),
    409,
    "not_verified",
  );
  await ok(move(marco, id, "verify"));
  await refused(
    move(marco, id, "close", { closeReason: "rescued" }),
    409,
    "not_forwarded",
  );
  await ok(move(giulia, id, "note", { note: "secret" }));
  await ok(move(marco, id, "forward", { forwardedTo: "112" }));
  await ok(move(marco, id, "forward", { forwardedTo: BODY_NAME }));
  const closed = await ok(move(marco, id, "close", { closeReason: "rescued" }));
  assertHas(closed.events[4], {
    type: "note",
    note: "secret",
    byName: "Giulia Bianchi",
  });

  const seen = await readAlarm(person, id);
  assertHas(seen, {
    status: "closed",
    forwardedTo: BODY_NAME,
    closeReason: "rescued",
    needsAttention: false,
  });
  assert.deepEqual(
    seen.events.map(({ type }) => type),
    ["raised", "seen", "acknowledge", "verify", "forward", "forward", "close"],
  );
  assert.doesNotMatch(JSON.stringify(seen), /secret|Bianchi/);
  await refused(cancel(person, id), 409, "alarm_ended");
  await refused(move(marco, id, "acknowledge"), 409, "alarm_ended");
});

test("only `seen` makes an alarm received, and a late one changes nothing", async () => {
  const { id } = await newCase();
  await listIds(marco, "open");
  assert.equal((await readAlarm(marco, id)).status, "sent");
  assertHas(await ok(move(marco, id, "seen")), {
    status: "received",
    needsAttention: true,
  });
  const taken = await ok(move(marco, id, "acknowledge"));
  assert.deepEqual(await ok(move(giulia, id, "seen")), taken);
});

test("two operators racing for a case give one owner and one 409 that names them", async () => {
  for (let round = 0; round < 10; round++) {
    const { id } = await newCase();
    const replies = await Promise.all([
      move(marco, id, "acknowledge"),
      move(giulia, id, "acknowledge"),
    ]);
    const [won, lost] = replies.sort((a, b) => a.status - b.status);
    assert.deepEqual([won.status, lost.status], [200, 409]);
    assertHas(lost.body, {
      code: "owned_by_another",
      ownerName: won.body.operatorName,
    });
  }
});

test("a takeover is recorded and moves the case", async () => {
  const { id } = await newCase();
  await workCase(marco, id, "acknowledge");
  const alarm = await ok(move(giulia, id, "takeover"));
  assertHas(alarm, { operatorId: giulia.user.id, status: "acknowledged" });
  assertHas(alarm.events.at(-1), {
    type: "takeover",
    byUserId: giulia.user.id,
  });
  await refused(move(marco, id, "verify"), 409, "owned_by_another");
});

test("a repeated move id changes nothing, even once the case is closed", async () => {
  const { id } = await newCase();
  await workCase(marco, id, "acknowledge");
  const closing = { id: randomUUID(), closeReason: "test" };
  const closed = await ok(move(marco, id, "close", closing));
  assert.deepEqual(await ok(move(marco, id, "close", closing)), closed);
});

test("a move that lacks what its type needs names the field", async () => {
  const { id } = await newCase();
  for (const [field, type, fields] of [
    ["type", "rescue"],
    ["note", "note", { note: " \0" }],
    ["forwardedTo", "forward"],
    ["closeReason", "close"],
    ["note", "close", { closeReason: "other" }],
    ["note", "verify", { position: null }],
    ["position", "verify", { position: { lat: 0, lon: 0 } }],
  ]) {
    const { status, body } = await move(marco, id, type, fields);
    assert.deepEqual([status, body.field], [400, field]);
  }
});

test("verify confirms the latest position, a corrected one, or a description", async () => {
  const { id } = await newCase();
  const verified = await workCase(marco, id, "verify");
  assert.deepEqual(verified.confirmed, verified.latest);

  await ok(move(marco, id, "verify", { position: { lat: 45.52, lon: 7.27 } }));
  const corrected = await readAlarm(marco, id);
  assertHas(corrected.confirmed, { lat: 45.52, lon: 7.27 });
  assert.equal(corrected.suggestedBodies[0].id, "cnsas-valle-d-aosta");

  const abroad = await ok(
    move(marco, id, "verify", { position: { lat: 47.27, lon: 11.39 } }),
  );
  assert.equal(abroad.outsideItaly, true);
  const described = await ok(
    move(marco, id, "verify", { position: null, note: "Sotto la croce" }),
  );
  assertHas(described, { confirmed: null, status: "verified" });
});

test("the queue runs by arrival, and ended cases stay listed for 24 hours", async () => {
  const [first, second] = [
    await newCase(),
    await newCase({ pressedAgoS: 3600 }),
  ];
  assert.deepEqual((await listIds(marco, "open")).slice(-2), [
    first.id,
    second.id,
  ]);
  await ok(cancel(first.person, first.id));
  assert.ok(!(await listIds(marco, "open")).includes(first.id));
  clock.advance(DAY - 1);
  assert.ok((await listIds(marco, "ended")).includes(first.id));
  clock.advance(1);
  assert.deepEqual(await listIds(marco, "ended"), []);
});

test("medical notes show only on an open case, and the archive says who read it", async () => {
  const { id } = await newCase();
  const elsewhere = [
    await ok(marco.request("GET", "/alarms?status=open")),
    await ok(move(marco, id, "seen")),
  ];
  assert.doesNotMatch(JSON.stringify(elsewhere), /Asma|1990-05-01/);
  assert.deepEqual((await exportAlarm(server.db, id)).reads, []);

  assert.equal((await readAlarm(giulia, id)).caller.medicalNotes, "Asma");
  await readAlarm(giulia, id);
  clock.advance(MINUTE);
  await workCase(marco, id, "close");
  assert.equal((await readAlarm(marco, id)).caller.medicalNotes, undefined);

  const record = (await listAlarms(server.db)).at(-1);
  assert.deepEqual(
    record.reads.map(({ operatorName }) => operatorName),
    ["Giulia Bianchi", "Marco Bianchi"],
  );
  assert.deepEqual(await exportAlarm(server.db, id), record);
  assert.equal(await exportAlarm(server.db, "nonsense"), null);
});
