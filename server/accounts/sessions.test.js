import assert from "node:assert/strict";
import { test } from "node:test";

import { DAY, HOUR } from "@mountain-rescue/core/time";
import { createSigner } from "fast-jwt";

import { createClient } from "../testing/createClient.js";
import { startTestServer } from "../testing/startTestServer.js";
import { assertHas, ok, raise, refused } from "../testing/steps.js";
import { startServerForFile } from "../testing/startServerForFile.js";
import { grantOperator, listOperators, revokeOperator } from "./operators.js";

const { clock, server } = await startServerForFile();
const profileOf = ({ request }) => request("GET", "/profile");
const assertSignedOut = (person) =>
  refused(profileOf(person), 401, "signed_out");
const PROFILE = {
  firstName: "Anna",
  lastName: "Rossi",
  birthDate: "1990-05-01",
};

test("phone A, then B, then A again does not revive A's first token", async () => {
  const first = await server.signIn();
  const second = await server.signIn({ phone: first.phone });
  await assertSignedOut(first);
  const third = await server.signIn({
    phone: first.phone,
    deviceId: first.user.deviceId,
  });
  await assertSignedOut(first);
  await assertSignedOut(second);
  assert.equal((await ok(profileOf(third))).deviceId, first.user.deviceId);
});

test("signing in to the portal, and out of it, leaves the phone alone", async () => {
  const phone = await server.signIn();
  const portal = await server.signIn({ phone: phone.phone, client: "portal" });
  await ok(portal.request("POST", "/auth/sign-out"));
  await assertSignedOut(portal);
  assert.equal((await ok(profileOf(phone))).deviceId, phone.user.deviceId);
  await raise(phone);

  await ok(phone.request("POST", "/auth/sign-out"));
  await assertSignedOut(phone);
});

test("a portal token lasts 12 hours unless renewed, and a phone's for years", async () => {
  const phone = await server.signIn();
  const portal = await server.signIn({ client: "portal" });
  clock.advance(11 * HOUR);
  const { token } = await ok(portal.request("POST", "/auth/refresh"));
  const renewed = { request: createClient(server.url, token) };
  clock.advance(2 * HOUR);
  await server.sweep();
  await assertSignedOut(portal);
  await ok(profileOf(renewed));

  clock.advance(9 * 365 * DAY);
  await server.sweep();
  await assertSignedOut(renewed);
  await raise(phone);
});

test("the role is the database's, whatever the token says", async () => {
  const person = await server.signIn();
  const readQueue = () => person.request("GET", "/alarms?status=open");
  await grantOperator(server.db, person.phone);
  await ok(readQueue());
  assert.deepEqual(await listOperators(server.db), [
    { phone: person.phone, firstName: "Anna", lastName: "Rossi" },
  ]);
  assert.equal(await revokeOperator(server.db, person.phone), true);
  await refused(readQueue(), 403, "not_permitted");

  const saved = await ok(
    person.request("PUT", "/profile", {
      ...PROFILE,
      role: "operator",
      phone: "+393470000000",
    }),
  );
  assertHas(saved, { role: "user", phone: person.phone });
});

test("a token outlives a redeployment, and one signed with another key is refused", async (t) => {
  const { token } = await server.signIn();
  const next = await startTestServer({
    clock,
    databaseUrl: server.databaseUrl,
  });
  t.after(next.stop);
  await ok(profileOf({ request: createClient(next.url, token) }));

  const claims = JSON.parse(Buffer.from(token.split(".")[1], "base64url"));
  for (const options of [{ key: "another key" }, { algorithm: "none" }]) {
    await assertSignedOut({
      request: createClient(next.url, createSigner(options)(claims)),
    });
  }
});

test("a profile keeps its birth date and a landline's zero, and empty means none", async () => {
  const { request } = await server.signIn({
    profile: { emergencyContactPhone: "0461 123456", medicalNotes: "Asma" },
  });
  assertHas(await ok(request("GET", "/profile")), {
    birthDate: "1990-05-01",
    emergencyContactPhone: "+390461123456",
    medicalNotes: "Asma",
  });
  const emptied = await ok(
    request("PUT", "/profile", { ...PROFILE, medicalNotes: "" }),
  );
  assertHas(emptied, { emergencyContactPhone: null, medicalNotes: null });
});

test("a bad profile field is named", async () => {
  const { request } = await server.signIn();
  for (const [field, value] of [
    ["firstName", " "],
    ["lastName", 7],
    ["birthDate", "1990-02-30"],
    ["birthDate", "2990-01-01"],
    ["birthDate", undefined],
    ["emergencyContactPhone", "mamma"],
    ["medicalNotes", "x".repeat(501)],
  ]) {
    const { status, body } = await request("PUT", "/profile", {
      ...PROFILE,
      [field]: value,
    });
    assert.deepEqual([status, body.field], [400, field]);
    assert.match(body.message, new RegExp(field));
  }
});
