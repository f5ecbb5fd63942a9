import assert from "node:assert/strict";
import { test } from "node:test";

import { MINUTE } from "@mountain-rescue/core/time";

import {
  assertHas,
  BODY_NAME,
  cancel,
  listIds,
  move,
  ok,
  raise,
  readAlarm,
  refused,
  workCase,
} from "../testing/steps.js";
import { startDeskForFile } from "../testing/startDeskForFile.js";

const { clock, giulia, marco, newCase } = await startDeskForFile();
const attentionOf = async (id) => (await readAlarm(marco, id)).attention;

test("a second press on a forwarded case rings again, and holds up the close", async () => {
  const { person, id } = await newCase();
  await workCase(marco, id, "forward");
  assert.equal(await attentionOf(id), null);
  assertHas(await raise(person), {
    status: "forwarded",
    needsAttention: true,
    attention: "pressedAgain",
  });
  await refused(
    move(marco, id, "close", { closeReason: "rescued" }),
    409,
    "pressed_again",
  );
  assertHas(await ok(move(marco, id, "acknowledge")), {
    status: "forwarded",
    needsAttention: false,
  });
  await ok(move(marco, id, "close", { closeReason: "rescued" }));
});

test("a case left for 10 minutes before its forwarding rings again", async () => {
  const { person, id } = await newCase();
  await workCase(marco, id, "acknowledge");
  clock.advance(10 * MINUTE - 1);
  assert.equal(await attentionOf(id), null);
  await ok(
    person.request("POST", `/alarms/${id}/positions`, { positions: [] }),
  );
  clock.advance(1);
  assert.equal(await attentionOf(id), "abandoned");

  assertHas(await ok(move(marco, id, "verify")), { needsAttention: false });
  await ok(move(marco, id, "forward", { forwardedTo: BODY_NAME }));
  clock.advance(60 * MINUTE);
  assert.equal(await attentionOf(id), null);
});

test("a late cancel rings until the stand-down, with a name and number and no track", async () => {
  const { person, id } = await newCase();
  await workCase(marco, id, "forward");
  await ok(cancel(person, id));
  assert.deepEqual(await listIds(marco, "standDown"), [id]);
  assertHas(await readAlarm(marco, id), {
    attention: "standDown",
    caller: { phone: person.phone, firstName: "Anna", lastName: "Rossi" },
  });
  await refused(
    marco.request("GET", `/alarms/${id}/track`),
    403,
    "not_permitted",
  );

  assertHas(await ok(move(giulia, id, "standDown")), {
    status: "cancelled",
    needsAttention: false,
  });
  assert.deepEqual(await listIds(marco, "standDown"), []);
  await refused(move(giulia, id, "standDown"), 409, "no_stand_down_due");
});
