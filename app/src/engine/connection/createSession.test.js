import assert from "node:assert/strict";
import { test } from "node:test";

import { DAY, HOUR, SECOND } from "@mountain-rescue/core/time";

import { FAULTS, reply } from "../testing/link.js";
import { scriptedPhone, tokenOf } from "../testing/scriptedPhone.js";

const SIGNED_OUT = reply(401, { code: "signed_out", message: "Sign in." });
const phaseOf = (phone) => phone.session.getState().phase;
const locked = () => Promise.reject(new Error("The keychain is locked"));

test("starts signed in while offline, whatever the phone's clock says", async () => {
  const phone = await scriptedPhone();
  phone.link.fault = FAULTS.offline;
  phone.clock.set(20 * 365 * DAY);
  await phone.restart();
  await phone.link.settle();
  assert.equal(phaseOf(phone), "signedIn");
  assert.deepEqual(phone.session.getState().user, phone.user);
});

test("our own 401 signs out, clears the token and closes the socket", async () => {
  const phone = await scriptedPhone();
  phone.answers["GET /profile"] = () => SIGNED_OUT;
  await phone.connection.wake();
  await phone.link.settle();
  assert.equal(phone.session.getState().signedOutReason, "expired");
  assert.equal(phone.keychain.has("device-session"), false);
  assert.equal(phone.link.sockets.at(-1).isClosed, true);
});

test("a proxy's 401 and a database fault sign nobody out", async () => {
  const phone = await scriptedPhone();
  for (const answer of [
    reply(401, { code: "signed_out" }, {}),
    reply(503, { code: "unavailable" }),
  ]) {
    phone.answers["GET /profile"] = () => answer;
    await phone.connection.wake();
    assert.equal(phaseOf(phone), "signedIn");
  }
});

test("a late 401 for an earlier token is ignored", async () => {
  const phone = await scriptedPhone();
  let answer;
  phone.answers["GET /late"] = () =>
    new Promise((resolve) => (answer = resolve));
  const late = phone.connection.api.get("/late");
  phone.clock.skip(SECOND);
  await phone.session.verifyCode("+393331234567", "123456");
  answer(SIGNED_OUT);
  await assert.rejects(late, { status: 401 });
  assert.equal(phaseOf(phone), "signedIn");
});

test("a call gives up after 10 s", async () => {
  const phone = await scriptedPhone();
  phone.link.fault = FAULTS.silence;
  const refused = assert.rejects(phone.connection.api.get("/profile"), {
    code: "unreachable",
  });
  await phone.clock.advance(10 * SECOND);
  await refused;
  assert.equal(phone.link.requests.at(-1).signal.aborted, true);
});

test("an unreadable keychain is tried again, and is not a sign-out", async () => {
  const phone = await scriptedPhone();
  phone.faults.keychain = locked;
  await phone.restart();
  assert.equal(phaseOf(phone), "loading");
  assert.equal(phone.session.getState().unreadable, true);
  await assert.rejects(phone.fix());
  assert.deepEqual(phone.demands, {});

  phone.faults.keychain = null;
  await phone.clock.advance(2 * SECOND);
  assert.equal(phaseOf(phone), "signedIn");
});

test("signing in works with a broken keychain, and is saved once it mends", async () => {
  const phone = await scriptedPhone();
  phone.keychain.clear();
  phone.faults.keychain = locked;
  await phone.restart();
  await phone.session.verifyCode("+393331234567", "123456");
  assert.equal(phaseOf(phone), "signedIn");

  phone.faults.keychain = null;
  await phone.clock.advance(2 * SECOND);
  await phone.restart();
  assert.equal(phaseOf(phone), "signedIn");
});

test("signing out works offline", async () => {
  const phone = await scriptedPhone();
  phone.link.fault = FAULTS.offline;
  await phone.session.signOut();
  await phone.restart();
  assert.equal(phaseOf(phone), "signedOut");
});

test("a token in use is renewed halfway through its life, by the server's clock", async () => {
  const phone = await scriptedPhone({ client: "portal" });
  const issuedAt = phone.clock.now();
  const token = tokenOf({ issuedAt: issuedAt + 7 * HOUR });
  phone.answers["POST /auth/refresh"] = () =>
    reply(200, { token, user: phone.user });

  async function useAt(serverTime) {
    const headers = { "x-mountain-rescue": "1", "x-server-time": serverTime };
    phone.answers["GET /profile"] = () => reply(200, phone.user, headers);
    await phone.connection.api.get("/profile");
    await phone.link.settle();
    return phone.link.matching(/refresh/).length;
  }

  assert.equal(await useAt(issuedAt + 5 * HOUR), 0);
  assert.equal(await useAt(issuedAt + 7 * HOUR), 1);
  assert.equal(await useAt(issuedAt + 8 * HOUR), 1);
  assert.equal(phone.link.requests.at(-1).token, token);
  assert.equal(phone.connection.serverNow(), issuedAt + 8 * HOUR);
});

test("a tab that is signed out leaves another tab's newer sign-in alone", async () => {
  const phone = await scriptedPhone({ client: "portal" });
  phone.keychain.set("portal-session", JSON.stringify({ signInId: "newer" }));
  phone.answers["GET /profile"] = () => SIGNED_OUT;
  await phone.connection.wake();
  await phone.link.settle();
  assert.equal(phaseOf(phone), "signedOut");
  assert.equal(phone.keychain.has("portal-session"), true);
});

test("the database is never opened for an operator", async () => {
  const phone = await scriptedPhone({ role: "operator" });
  await phone.fix();
  await phone.restart();
  assert.equal(await phone.engine.hasUnsent(), false);
  await phone.session.signOut();
  assert.equal(phone.opens, 0);
});
