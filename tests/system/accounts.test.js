import assert from "node:assert/strict";
import { test } from "node:test";

import { MINUTE, SECOND } from "@mountain-rescue/core/time";

import { createRemoteRoutes } from "../../app/src/engine/routes/createRemoteRoutes.js";
import { FAULTS } from "../../app/src/engine/testing/link.js";
import { grantOperator } from "../../server/accounts/operators.js";
import { openCentre } from "./support/centre.js";
import { joinPhone, signIn } from "./support/phones.js";
import { until } from "./support/until.js";

const { server, move } = await openCentre();
const names = (routes) => routes.map(({ name }) => name);

async function record(phone, name) {
  await phone.engine.recorder.start(name);
  await phone.walk(3);
  const id = await phone.engine.recorder.stop(name);
  await phone.link.settle();
  return id;
}

async function rowsOn(phone) {
  await phone.link.settle();
  const { rows } = await phone.sql.getFirstAsync(`SELECT
    (SELECT count(*) FROM routes) + (SELECT count(*) FROM points) +
    (SELECT count(*) FROM documents) AS rows`);
  return rows;
}

test("what is unsent waits, hidden from another account, for the same person", async () => {
  const phone = await joinPhone(server);
  const anna = phone.number;
  await record(phone, "Sent");
  phone.link.fault = FAULTS.offline;
  await record(phone, "Unsent");
  await phone.press();
  await phone.session.signOut();
  assert.deepEqual(
    [phone.demands.alarm, phone.notices],
    [false, ["alarmUnsent"]],
  );

  phone.link.fault = FAULTS.none;
  await signIn(server, phone);
  phone.link.requests.length = 0;
  await phone.clock.advance(2 * MINUTE);
  assert.deepEqual(
    [phone.alarm(), phone.routes(), phone.link.requests],
    [null, [], []],
  );
  assert.equal(await phone.engine.hasUnsent(), false);
  await phone.session.signOut();

  await signIn(server, phone, anna);
  assert.deepEqual(names(phone.routes()), ["Unsent", "Sent"]);
  assert.equal(phone.routes()[0].status, "uploaded");
  assert.deepEqual(
    [phone.alarm().phase, await phone.stored()],
    ["askFirst", []],
  );
  await phone.retry();
  assert.equal(phone.alarm().status, "sent");
});

test("what a deleted account left goes when its number signs in again", async () => {
  const phone = await joinPhone(server);
  const { number } = phone;
  phone.link.fault = FAULTS.offline;
  await record(phone, "Unsent");
  await phone.press();
  await phone.session.signOut();
  const portal = await joinPhone(server, { number, client: "portal" });
  await portal.session.requestDeletion();

  phone.link.fault = FAULTS.none;
  await signIn(server, phone, number);
  await phone.session.signOut();
  assert.equal(await rowsOn(phone), 0);
});

test("a sign-out leaves no uploaded route, ended alarm or position on the phone", async () => {
  const phone = await joinPhone(server);
  await record(phone, "Sent");
  await phone.press();
  await phone.cancel();
  await phone.session.signOut();
  assert.equal(await rowsOn(phone), 0);
});

for (const fault of ["none", "replyLost"]) {
  test(`a deletion wipes the phone (fault: ${fault})`, async () => {
    const phone = await joinPhone(server);
    phone.link.fault = FAULTS.offline;
    await record(phone, "Unsent");
    phone.link.fault = ({ path }, send) =>
      path === "/me/deletion" ? FAULTS[fault](path, send) : send();
    await phone.session.requestDeletion().catch(() => {});
    assert.equal(await rowsOn(phone), 0);
    assert.equal(phone.session.getState().signedOutReason, "deleted");
  });
}

test("a deletion asked during an alarm waits for its end, and then wipes the phone", async () => {
  const phone = await joinPhone(server);
  await phone.press();
  assert.deepEqual(await phone.session.requestDeletion(), { deferred: true });
  assert.ok(phone.session.getState().user.deletionRequestedAt);
  assert.equal(phone.alarm().sharingPosition, true);

  await move(phone.alarm().id, "acknowledge", "close");
  await phone.clock.advance(10 * SECOND);
  assert.equal(phone.session.getState().signedOutReason, "deleted");
  assert.equal(await rowsOn(phone), 0);
});

test("the socket tells a phone of a new role, and of being replaced", async (t) => {
  const phone = await joinPhone(server, { liveSocket: true });
  t.after(phone.kill);
  await until(phone.connection.socket.isOpen);
  await grantOperator(server.db, phone.number);
  await until(() => phone.session.getState().user.role === "operator");

  await until(phone.connection.socket.isOpen);
  await server.signIn({ phone: phone.number });
  await until(() => phone.session.getState().signedOutReason === "expired");
});

test("a new phone gets 1,000 routes, and keeps those it has opened for use offline", async () => {
  const old = await joinPhone(server);
  const id = await record(old, "Newest");
  await server.db.query(
    `INSERT INTO routes (id, user_id, name, status, started_at, ended_at)
     SELECT gen_random_uuid(), $1, n, 'uploaded', now() - n * interval '1 day', now()
     FROM generate_series(1, 999) n`,
    [old.user.id],
  );
  const phone = await joinPhone(server, { number: old.number });
  assert.equal(phone.routes().length, 1000);
  assert.deepEqual(phone.routes()[0], old.routes()[0]);

  // The second reading waits in SQLite's queue for the first one's copy.
  async function open() {
    const points = await phone.engine.routes.points(id);
    assert.deepEqual(await phone.engine.routes.points(id), points);
  }
  // A full disk keeps nothing, and hides nothing.
  phone.faults.sqlite = (_, source) => {
    if (/INTO points/.test(source)) throw new Error("Disk full");
  };
  await open();
  phone.faults.sqlite = null;

  await open();
  phone.link.fault = FAULTS.offline;
  await phone.restart();
  assert.equal(phone.routes().length, 1000);
  assert.deepEqual(
    await phone.engine.routes.points(id),
    await old.engine.routes.points(id),
  );
});

test("after a reinstall that kept the keychain, the routes and the alarm come back", async () => {
  const phone = await joinPhone(server);
  await record(phone, "Before");
  await phone.press();
  await phone.kill();
  await phone.sql.execAsync("DELETE FROM routes; DELETE FROM documents");
  phone.link.fault = FAULTS.offline;
  await phone.restart();
  assert.deepEqual(phone.engine.routes.getState(), {
    list: null,
    failed: true,
  });

  phone.link.fault = FAULTS.none;
  await phone.pump("reconnected");
  assert.deepEqual(
    [names(phone.routes()), phone.alarm().phase],
    [["Before"], "open"],
  );
});

test("the portal's renames and deletions reach the phone, which stays signed in", async () => {
  const phone = await joinPhone(server);
  const [kept, doomed] = [
    await record(phone, "One"),
    await record(phone, "Two"),
  ];
  const portal = await joinPhone(server, {
    number: phone.number,
    client: "portal",
  });
  const remote = createRemoteRoutes(portal.connection);
  await remote.refresh();
  assert.deepEqual(remote.getState().list, phone.routes());
  assert.deepEqual(
    await remote.points(kept),
    await phone.engine.routes.points(kept),
  );

  await assert.rejects(remote.rename(kept, ""), { code: "required" });
  await remote.rename(kept, "Renamed");
  await remote.remove(doomed);
  await phone.engine.routes.refresh();
  assert.deepEqual(names(phone.routes()), ["Renamed"]);
  assert.deepEqual(remote.getState().list, phone.routes());

  await portal.session.signOut();
  assert.equal(remote.getState().list, null);
});

test("a list that was on its way does not undo a deletion made meanwhile", async () => {
  const phone = await joinPhone(server);
  const id = await record(phone, "Doomed");
  phone.link.fault = async (_, send) => {
    phone.link.fault = FAULTS.none;
    const stale = await send();
    await phone.engine.routes.remove(id);
    await phone.link.settle();
    return stale;
  };
  await phone.engine.routes.refresh();
  assert.deepEqual(phone.routes(), []);
});
