import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";

import { HOUR, MINUTE } from "@mountain-rescue/core/time";

import { assertHas, ok, refused } from "../testing/steps.js";
import { startServerForFile } from "../testing/startServerForFile.js";
import { issueCode } from "./codes.js";
import { grantOperator } from "./operators.js";

let gatewayIsDown = false;
const { clock, server } = await startServerForFile({
  env: { SMS_LIMIT_PER_ADDRESS: "8", SMS_LIMIT_TOTAL: "12", TRUST_PROXY: "1" },
  logger: false,
  beforeSms: () => assert.ok(!gatewayIsDown),
});
beforeEach(() => clock.advance(2 * HOUR));

const ask = (phone, fields) =>
  server.request("POST", "/auth/sms/request", { phone, ...fields });
const verify = (phone, code) =>
  server.request("POST", "/auth/sms/verify", {
    phone,
    code,
    deviceId: "phone",
  });
const otherThan = (code) => (code === "000000" ? "000001" : "000000");
async function codeSentTo(phone) {
  await ok(ask(phone));
  return server.codeFor(phone);
}

test("a code signs in once, and is neither in the reply nor in the database", async () => {
  const phone = server.newPhone();
  assertHas(await ask(phone), { status: 204, body: null });
  const code = server.codeFor(phone);
  const { rows } = await server.db.query("SELECT c::text FROM sign_in_codes c");
  assert.doesNotMatch(
    JSON.stringify(rows),
    new RegExp(`\\b${code}\\b|${phone.slice(3)}`),
  );

  const { token, user } = await ok(verify(phone, code));
  assertHas(user, { phone, role: "user", deviceId: "phone", firstName: null });
  const claims = JSON.parse(Buffer.from(token.split(".")[1], "base64url"));
  assertHas(claims, { sub: user.id, role: "user" });
  await refused(verify(phone, code), 400, "wrong_code");
});

test("every usual spelling of a number reaches one account", async () => {
  const ids = new Set();
  for (const spelling of [
    "393 123 4567",
    "+39 393 1234567",
    "0039 393-123-4567",
  ]) {
    const { user } = await ok(verify(spelling, await codeSentTo(spelling)));
    assert.equal(user.phone, "+393931234567");
    ids.add(user.id);
  }
  assert.equal(ids.size, 1);
  await refused(ask("12"), 400, "invalid_phone");
});

test("the SMS is in the language asked for, Italian by default", async () => {
  await ok(ask(server.newPhone(), { language: "en-GB" }));
  assert.match(server.sms.at(-1).text, /your code/);
  await ok(ask(server.newPhone()));
  assert.match(server.sms.at(-1).text, /il tuo codice/);
});

test("a code lasts 5 minutes even if another is sent, until one is used", async () => {
  const phone = server.newPhone();
  const [first, second] = [await codeSentTo(phone), await codeSentTo(phone)];
  clock.advance(5 * MINUTE - 1);
  await ok(verify(phone, first));
  await refused(verify(phone, second), 400, "wrong_code");

  const late = await codeSentTo(phone);
  clock.advance(5 * MINUTE);
  await refused(verify(phone, late), 400, "code_expired");
});

test("a code takes 5 tries, however many arrive at once", async () => {
  const phone = server.newPhone();
  const code = await codeSentTo(phone);
  const replies = await Promise.all(
    Array.from({ length: 9 }, () => verify(phone, otherThan(code))),
  );
  assert.equal(
    replies.filter(({ body }) => body.code === "wrong_code").length,
    5,
  );
  await refused(verify(phone, code), 400, "too_many_tries");

  const fresh = await codeSentTo(phone);
  for (let tries = 0; tries < 4; tries++) await verify(phone, otherThan(fresh));
  await ok(verify(phone, fresh));
});

test("a number gets 5 codes an hour, and the command line can still make one", async () => {
  const phone = server.newPhone();
  const replies = await Promise.all(
    Array.from({ length: 7 }, () => ask(phone)),
  );
  assert.deepEqual(
    replies.map(({ status }) => status).sort(),
    [204, 204, 204, 204, 204, 429, 429],
  );
  await ok(verify(phone, await issueCode(server.db, phone, clock.now())));
  clock.advance(HOUR);
  await ok(ask(phone));
});

test("the limits per address and overall spare operators", async () => {
  const askFrom = async (address, phone = server.newPhone()) => {
    const headers = { "x-forwarded-for": address };
    const body = JSON.stringify({ phone });
    return (
      await fetch(`${server.url}/auth/sms/request`, {
        method: "POST",
        headers,
        body,
      })
    ).status;
  };
  for (let count = 0; count < 8; count++)
    assert.equal(await askFrom("192.0.2.1"), 204);
  assert.equal(await askFrom("192.0.2.1"), 429);
  for (let count = 0; count < 4; count++)
    assert.equal(await askFrom("192.0.2.2"), 204);
  assert.equal(await askFrom("192.0.2.3"), 429);

  const operator = server.newPhone();
  await grantOperator(server.db, operator);
  assert.equal(await askFrom("192.0.2.1", operator), 204);
});

test("a code that the gateway refuses says so and uses up no allowance", async () => {
  const phone = server.newPhone();
  gatewayIsDown = true;
  for (let count = 0; count < 6; count++)
    await refused(ask(phone), 503, "sms_failed");
  gatewayIsDown = false;
  await ok(verify(phone, await codeSentTo(phone)));
});

test("a phone must say which device it is, and keeps its code if it does not", async () => {
  const phone = server.newPhone();
  const code = await codeSentTo(phone);
  const reply = server.request("POST", "/auth/sms/verify", { phone, code });
  assert.equal((await refused(reply, 400, "invalid")).field, "deviceId");
  await ok(verify(phone, code));
});
