import assert from "node:assert/strict";
import { test } from "node:test";

import { MINUTE, SECOND } from "@mountain-rescue/core/time";

import { scriptedPhone } from "../testing/scriptedPhone.js";

async function connected() {
  const phone = await scriptedPhone();
  const { sockets } = phone.link;
  sockets[0].onopen();
  return { ...phone, sockets };
}

test("answers pings and leaves a healthy socket alone", async () => {
  const { sockets, clock, connection } = await connected();
  for (let ping = 0; ping < 6; ping += 1) {
    await clock.advance(10 * SECOND);
    sockets[0].receive({ event: "ping" });
    await connection.wake();
  }
  assert.equal(sockets.length, 1);
  assert.deepEqual(sockets[0].sent, Array(6).fill({ event: "pong" }));
});

test("replaces a silent socket, and ignores what it says later", async () => {
  const { sockets, clock, connection } = await connected();
  const heard = [];
  connection.socket.on("alarm:new", (data) => heard.push(data));
  await clock.advance(26 * SECOND);
  assert.deepEqual(
    sockets.map(({ isClosed }) => isClosed),
    [true, false],
  );

  sockets[0].receive({ event: "alarm:new", data: "stale" });
  sockets[0].onclose({ code: 1006 });
  sockets[1].onmessage({ data: "<html>" });
  sockets[1].receive({ event: "alarm:new", data: "live" });
  assert.deepEqual(heard, ["live"]);
  assert.equal(sockets[1].isClosed, false);
});

test("backs off without ever giving up, and a wake skips the wait", async () => {
  const { sockets, clock, connection } = await connected();
  for (let failure = 1; failure <= 20; failure += 1) {
    sockets.at(-1).onerror();
    while (sockets.length === failure) await clock.advance(SECOND);
  }
  assert.ok(clock.uptime() > 5 * MINUTE && clock.uptime() < 10 * MINUTE);

  sockets.at(-1).onerror();
  await connection.wake();
  assert.equal(sockets.length, 22);
});

test("a wake replaces a socket that died while timers were stopped", async () => {
  const { sockets, clock, connection } = await connected();
  clock.skip(MINUTE);
  await connection.wake();
  assert.equal(sockets.length, 2);
});

test("close code 4401 has the session checked over HTTP, and is no sign-out itself", async () => {
  const { sockets, link, session } = await connected();
  sockets[0].onclose({ code: 4401 });
  await link.settle();
  assert.equal(link.matching(/GET \/profile/).length, 1);
  assert.equal(session.getState().phase, "signedIn");
});
