import assert from "node:assert/strict";
import { text } from "node:stream/consumers";
import { after, test } from "node:test";

import pg from "pg";

import { connectRaw } from "./testing/connectRaw.js";
import { openTestSocket } from "./testing/openTestSocket.js";
import { startTestDatabase } from "./testing/startTestDatabase.js";
import { startTestServer } from "./testing/startTestServer.js";
import {
  eventually,
  listIds,
  ok,
  pointAt,
  raise,
  refused,
  startRoute,
  upload,
} from "./testing/steps.js";

const database = await startTestDatabase();
after(database.stop);

const now = () => new Date().toISOString();
const startServer = (options) =>
  startTestServer({ databaseUrl: database.url, logger: false, ...options });

/** Holds a lock from outside the server. */
async function hold(sql) {
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query(`BEGIN; ${sql}`);
  const countWaiting = async () =>
    (await client.query("SELECT FROM pg_locks WHERE NOT granted")).rowCount;
  return {
    waitedForBy: (count) =>
      eventually(async () => (await countWaiting()) >= count),
    release: () => client.end(),
  };
}

test("several servers can start at once on an empty database", async () => {
  for (const server of await Promise.all([
    startServer(),
    startServer(),
    startServer(),
  ])) {
    await ok(server.request("GET", "/health"));
    await server.stop();
  }
});

test("while PostgreSQL is away the answer is 503, and the server recovers by itself", async (t) => {
  const lines = [];
  const server = await startServer({
    logger: { stream: { write: (line) => lines.push(line) } },
  });
  t.after(server.stop);
  const [person, operator] = [
    await server.signIn(),
    await server.signInOperator(),
  ];
  const route = await startRoute(person);
  const desk = await openTestSocket(server.url, operator.token);

  await database.pause();
  assert.equal(await desk.closed, 1013);
  for (const replying of [
    server.request("GET", "/health"),
    server.request("POST", "/auth/sms/request", { phone: person.phone }),
    person.request("POST", "/alarms", {}),
    person.request("GET", "/profile"),
    upload(person, route.id, [pointAt(1, now())]),
    operator.request("GET", "/alarms?status=open"),
  ]) {
    await refused(replying, 503, "unavailable");
    assert.ok((await replying).headers.has("retry-after"));
  }
  await assert.rejects(openTestSocket(server.url, operator.token), /503/);
  await server.sweep();

  await database.resume();
  await ok(server.request("GET", "/health"));
  const back = await eventually(() =>
    openTestSocket(server.url, operator.token).catch(() => null),
  );
  const { id } = await raise(person);
  await ok(upload(person, route.id, [pointAt(1, now())]));
  await back.waitFor("track:point", ({ alarmId }) => alarmId === id);

  assert.ok(lines.length > 0);
  for (const secret of [person.token, person.phone.slice(3), "46.5086"])
    assert.ok(!lines.join().includes(secret));
});

test("an alarm gets through while ingest is full and every other connection is stuck", async (t) => {
  const server = await startServer();
  t.after(server.stop);
  const [walker, caller, operator] = [
    await server.signIn(),
    await server.signIn(),
    await server.signInOperator(),
  ];
  const { id } = await startRoute(walker);
  const desk = await openTestSocket(server.url, operator.token);

  const lock = await hold(`SELECT FROM routes WHERE id = '${id}' FOR UPDATE`);
  const points = Array.from({ length: 1000 }, (_, seq) => pointAt(seq, now()));
  const uploads = Array.from({ length: 103 }, () => upload(walker, id, points));
  const shed = await Promise.race(uploads);
  const renames = Array.from({ length: 8 }, () =>
    walker.request("PATCH", `/routes/${id}`, { name: "B" }),
  );
  await lock.waitedForBy(3);

  const alarm = await raise(caller);
  await desk.waitFor("alarm:new", ({ id }) => id === alarm.id);
  assert.ok((await listIds(operator, "open")).includes(alarm.id));
  await lock.release();

  await refused(shed, 503, "unavailable");
  assert.ok(shed.headers.has("retry-after"));
  await Promise.all([...uploads, ...renames]);
  assert.equal(
    (await ok(walker.request("GET", `/routes/${id}`))).pointCount,
    1000,
  );
});

test("a stop closes the sockets and answers the alarm under way", async () => {
  const server = await startServer();
  const person = await server.signIn();
  const line = await openTestSocket(server.url, person.token);
  const lock = await hold(
    `SELECT FROM users WHERE id = '${person.user.id}' FOR UPDATE`,
  );
  const raising = raise(person);
  await lock.waitedForBy(1);

  const stopping = server.stop();
  assert.equal(await line.closed, 1001);
  await lock.release();
  assert.equal((await raising).status, "sent");
  await stopping;
});

test("a stop answers a handshake that was still arriving", async () => {
  const server = await startServer();
  const connection = connectRaw(server.url, "The handshake");
  connection.write("GET /ws HTTP/1.1\r\nHost: localhost\r\n");
  const line = await openTestSocket(server.url, (await server.signIn()).token);

  const stopping = server.stop();
  await line.closed;
  connection.write("Connection: Upgrade\r\nUpgrade: websocket\r\n\r\n");
  assert.match(await text(connection), /^HTTP\/1.1 [45]/);
  await stopping;
});
