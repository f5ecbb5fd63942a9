import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";
import { text } from "node:stream/consumers";
import { test } from "node:test";

import { SECOND } from "@mountain-rescue/core/time";

import { grantOperator } from "../accounts/operators.js";
import { connectRaw } from "../testing/connectRaw.js";
import { openTestSocket } from "../testing/openTestSocket.js";
import { assertHas, cancel, ok, raise, workCase } from "../testing/steps.js";
import { startServerForFile } from "../testing/startServerForFile.js";
import { keepAlive } from "./socket.js";

const { clock, server } = await startServerForFile();
const operator = await server.signInOperator();
const connect = ({ token }, options) =>
  openTestSocket(server.url, token, options);

test("each move is one frame, in order, for the caller and the console", async () => {
  const person = await server.signIn();
  const [phone, desk] = [
    await connect(person),
    await connect(operator, { asBrowser: true }),
  ];
  assert.equal(desk.socket.protocol, "bearer");
  const { id } = await raise(person);
  assertHas(await desk.waitFor("alarm:new"), {
    id,
    lat: 46.5086,
    needsAttention: true,
    caller: { firstName: "Anna", lastName: "Rossi", phone: person.phone },
  });

  await workCase(operator, id, "close");
  const statuses = [
    "sent",
    "received",
    "acknowledged",
    "verified",
    "forwarded",
    "closed",
  ];
  for (const line of [phone, desk]) {
    await line.waitFor("alarm:status", ({ status }) => status === "closed");
    assert.deepEqual(
      line.received("alarm:status"),
      statuses.map((status, index) => ({ id, status, version: index + 1 })),
    );
  }
});

test("a repeat and an alarm that arrives cancelled ring nowhere, and a second press does", async () => {
  const person = await server.signIn();
  const desk = await connect(operator);
  const overtaken = randomUUID();
  await ok(cancel(person, overtaken));
  await raise(person, { id: overtaken });
  const { id } = await raise(person);
  await raise(person, { id });
  await raise(person);
  await desk.waitFor("alarm:status", ({ version }) => version === 2);
  assert.deepEqual(
    desk.frames.map(({ event, data }) => [event, data.id]),
    [
      ["alarm:new", id],
      ["alarm:status", id],
      ["alarm:status", id],
    ],
  );
});

test("a socket closes on a sign-out, a deletion and a new role", async () => {
  for (const end of [
    ({ request }) => request("POST", "/auth/sign-out"),
    ({ request }) => request("POST", "/me/deletion"),
    ({ phone }) => grantOperator(server.db, phone),
  ]) {
    const person = await server.signIn();
    const line = await connect(person);
    await end(person);
    assert.equal(await line.closed, 4401);
  }
});

test("a token in the address is not taken, and an oversized frame ends the socket", async () => {
  await assert.rejects(
    openTestSocket(`${server.url}/ws?token=${operator.token}&`),
    /401/,
  );
  const line = await connect(operator);
  line.socket.send("x".repeat(5000));
  await line.closed;
});

test("a handshake that fails is answered, and its connection closed", async () => {
  for (const [target, status] of [
    ["GET /ws", 400],
    ["HEAD /ws", 404],
    ["GET /no-such-path", 404],
    ["GET /%zz", 400],
    ["GET /config.json", 200],
  ]) {
    const connection = connectRaw(server.url, target);
    const head = [
      `${target} HTTP/1.1`,
      "Host: localhost",
      "Connection: Upgrade",
      "Upgrade: websocket",
      `Authorization: Bearer ${operator.token}`,
    ];
    connection.write(`${head.join("\r\n")}\r\n\r\n`);
    assert.match(await text(connection), new RegExp(`^HTTP/1.1 ${status}`));
  }
});

test("a socket is pinged every 10 s, and dropped when silent or when its token expires", (t) => {
  t.mock.timers.enable({ apis: ["setInterval"] });
  function play(expiresAt, pongs) {
    const calls = [];
    const socket = Object.assign(new EventEmitter(), {
      send: (text) => calls.push(JSON.parse(text).event),
      close: (code) => calls.push(code),
      terminate: () => calls.push("dropped"),
    });
    keepAlive(socket, { expiresAt }, clock);
    for (let tick = 0; tick < 4; tick++) {
      t.mock.timers.tick(10 * SECOND);
      if (pongs) socket.emit("message");
    }
    socket.emit("close");
    return calls;
  }
  assert.deepEqual(play(Infinity, true), ["ping", "ping", "ping", "ping"]);
  assert.deepEqual(play(Infinity, false), ["ping", "ping", "ping", "dropped"]);
  assert.equal(play(clock.now(), true)[0], 4401);
});
