import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { setTimeout as delay } from "node:timers/promises";

export const SELLA_PASS = { lat: 46.5086, lon: 11.7567, accuracyM: 8 };
export const BODY_NAME = "Soccorso Alpino e Speleologico Trentino";

/** The body of a reply that must have succeeded. */
export async function ok(replying) {
  const { status, body } = await replying;
  assert.ok(status < 300, `${status} ${JSON.stringify(body)}`);
  return body;
}

/** The body of a reply that must be this refusal. */
export async function refused(replying, status, code) {
  const reply = await replying;
  assert.deepEqual([reply.status, reply.body?.code], [status, code]);
  return reply.body;
}

/** Asserts on the fields that `expected` names, and no others. */
export const assertHas = (actual, expected) =>
  assert.deepEqual(
    Object.fromEntries(Object.keys(expected).map((key) => [key, actual[key]])),
    expected,
  );

export async function eventually(check) {
  for (;;) {
    const result = await check();
    if (result) return result;
    await delay(25);
  }
}

export const raise = (person, fields) =>
  ok(
    person.request("POST", "/alarms", {
      id: randomUUID(),
      ...SELLA_PASS,
      ...fields,
    }),
  );

export const cancel = (person, id) =>
  person.request("POST", `/alarms/${id}/cancel`);

export const readAlarm = (person, id) =>
  ok(person.request("GET", `/alarms/${id}`));

export const listIds = async (operator, status) =>
  (await ok(operator.request("GET", `/alarms?status=${status}`))).map(
    ({ id }) => id,
  );

export const move = (operator, id, type, fields) =>
  operator.request("POST", `/alarms/${id}/events`, { type, ...fields });

/** Makes the usual moves from acknowledging up to `last`. */
export async function workCase(operator, id, last) {
  for (const type of ["acknowledge", "verify", "forward", "close"]) {
    const alarm = await ok(
      move(operator, id, type, {
        forwardedTo: BODY_NAME,
        closeReason: "rescued",
      }),
    );
    if (type === last) return alarm;
  }
}

export const startRoute = (person, fields) =>
  ok(
    person.request("POST", "/routes", {
      id: randomUUID(),
      name: "Sella",
      startedAt: "2027-01-06T08:00:00Z",
      ...fields,
    }),
  );

/** Point `seq` of a walk due north, 111.2 m a step. */
export const pointAt = (seq, timestamp, fields) => ({
  seq,
  lat: 46 + seq / 1000,
  lon: 11,
  accuracyM: 5,
  altitudeM: 2000,
  timestamp,
  ...fields,
});

export const upload = (person, routeId, points, fields) =>
  person.request("POST", `/routes/${routeId}/points`, { points, ...fields });
