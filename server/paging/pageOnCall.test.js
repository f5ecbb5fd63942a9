import assert from "node:assert/strict";
import { afterEach, beforeEach, test } from "node:test";

import { HOUR, MINUTE, SECOND } from "@mountain-rescue/core/time";

import { openTestSocket } from "../testing/openTestSocket.js";
import { startTestServer } from "../testing/startTestServer.js";
import {
  cancel,
  listIds,
  move,
  ok,
  raise,
  workCase,
} from "../testing/steps.js";
import { startServerForFile } from "../testing/startServerForFile.js";

const ON_CALL = ["+393470000001", "+393470000002"];
let beforeSms;
const options = {
  env: { ON_CALL_PHONES: ON_CALL.join(), METRICS_TOKEN: "scraper" },
  logger: false,
  beforeSms: (to) => beforeSms?.(to),
};
const { clock, server } = await startServerForFile(options);
const operator = await server.signInOperator({ client: "device" });

beforeEach(() => {
  clock.advance(HOUR);
  beforeSms = null;
  server.sms.length = 0;
});
afterEach(async () => {
  await server.db.query("UPDATE alarms SET attention_at = NULL");
  await server.sweep();
});

/** The numbers paged once `ms` have passed, with a console watching or not. */
async function pagedAfter(ms, { watched = false, servers = [server] } = {}) {
  if (watched) {
    // Dated ahead, so that no sweep of the server's own falls between the two steps.
    await listIds(operator, "open");
    await server.db.query("UPDATE console_polls SET at = $1", [clock.iso(ms)]);
  }
  clock.advance(ms);
  await Promise.all(servers.map(({ sweep }) => sweep()));
  return servers.flatMap(({ sms }) => sms.splice(0).map(({ to }) => to)).sort();
}

test("with no console online the page goes at once, holds nothing personal, and repeats every 5 minutes", async () => {
  await raise(await server.signIn());
  await server.sweep();
  assert.doesNotMatch(server.sms[0].text, /Anna|Rossi|\d\d/);
  assert.ok(server.sms[0].text.length <= 160);
  assert.deepEqual(await pagedAfter(0), ON_CALL);
  assert.deepEqual(await pagedAfter(5 * MINUTE - 1), []);
  assert.deepEqual(await pagedAfter(1), ON_CALL);

  await raise(await server.signIn());
  assert.deepEqual(await pagedAfter(0), ON_CALL);
});

test("with a console online it waits 60 seconds, and an acknowledgement ends it", async () => {
  await listIds(operator, "open");
  const { id } = await raise(await server.signIn());
  await ok(move(operator, id, "seen"));
  assert.deepEqual(await pagedAfter(MINUTE - 1, { watched: true }), []);
  assert.deepEqual(await pagedAfter(1, { watched: true }), ON_CALL);
  await workCase(operator, id, "forward");
  assert.deepEqual(await pagedAfter(HOUR), []);
});

test("a console that stops reading the queue is offline after 30 seconds", async () => {
  await listIds(operator, "open");
  await raise(await server.signIn());
  assert.deepEqual(await pagedAfter(30 * SECOND), []);
  assert.deepEqual(await pagedAfter(1), ON_CALL);
});

test("an abandoned case, a second press and a late cancel each page", async () => {
  await listIds(operator, "open");
  const person = await server.signIn();
  const { id } = await raise(person);
  await workCase(operator, id, "acknowledge");
  assert.deepEqual(await pagedAfter(10 * MINUTE, { watched: true }), []);
  assert.deepEqual(await pagedAfter(MINUTE, { watched: true }), ON_CALL);

  await ok(move(operator, id, "note", { note: "Richiamo" }));
  await raise(person);
  assert.deepEqual(await pagedAfter(MINUTE, { watched: true }), ON_CALL);

  await ok(move(operator, id, "acknowledge"));
  await ok(cancel(person, id));
  assert.deepEqual(await pagedAfter(MINUTE, { watched: true }), ON_CALL);
  await ok(move(operator, id, "standDown"));
  assert.deepEqual(await pagedAfter(HOUR), []);
});

test("a number that the gateway refuses is tried again, and the others are not", async () => {
  beforeSms = (to) => assert.notEqual(to, ON_CALL[0]);
  await raise(await server.signIn());
  assert.deepEqual(await pagedAfter(0), [ON_CALL[1]]);
  beforeSms = null;
  assert.deepEqual(await pagedAfter(10 * SECOND), [ON_CALL[0]]);
});

test("a gateway that hangs holds up no move on the case", async () => {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const sending = new Promise(
    (resolve) => (beforeSms = () => (resolve(), released)),
  );
  const { id } = await raise(await server.signIn());
  server.sweep();
  await sending;
  await workCase(operator, id, "close");
  release();
});

test("with two servers an alarm crosses to the other's console, and pages once a period", async (t) => {
  const other = await startTestServer({
    ...options,
    clock,
    databaseUrl: server.databaseUrl,
  });
  t.after(other.stop);
  const desk = await openTestSocket(other.url, operator.token);
  const { id } = await raise(await server.signIn());
  await desk.waitFor("alarm:new", (alarm) => alarm.id === id);

  const servers = [server, other];
  assert.deepEqual(await pagedAfter(0, { servers }), ON_CALL);
  for (let period = 0; period < 3; period++) {
    assert.deepEqual(await pagedAfter(MINUTE, { servers }), []);
    assert.deepEqual(await pagedAfter(4 * MINUTE, { servers }), ON_CALL);
  }
});

test("a page whose database connection is lost is sent by the next sweep", async () => {
  beforeSms = async (to) => {
    if (to !== ON_CALL[0]) return;
    beforeSms = null;
    await server.db.query(`
      SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
      WHERE state = 'idle in transaction' AND query LIKE '%FROM pagers%'`);
    throw new Error("died before the gateway heard");
  };
  await raise(await server.signIn());
  const paged = [...(await pagedAfter(0)), ...(await pagedAfter(0))];
  assert.deepEqual([...new Set(paged)].sort(), ON_CALL);
});

test("metrics show the desk, and only to the holder of the token", async () => {
  const scrape = (token) =>
    fetch(`${server.url}/metrics`, {
      headers: { authorization: `Bearer ${token}` },
    });
  assert.equal((await scrape(operator.token)).status, 403);
  await listIds(operator, "open");
  await workCase(operator, (await raise(await server.signIn())).id, "close");
  await raise(await server.signIn());
  clock.advance(SECOND);
  const text = await (await scrape("scraper")).text();
  assert.match(text, /^mountain_rescue_consoles_online 1$/m);
  assert.match(
    text,
    /^mountain_rescue_oldest_unacknowledged_alarm_seconds [1-9]/m,
  );
  assert.match(
    text,
    /^mountain_rescue_time_to_acknowledge_seconds_count [1-9]/m,
  );
  assert.match(text, /^mountain_rescue_ingest_points_total 0$/m);
});
