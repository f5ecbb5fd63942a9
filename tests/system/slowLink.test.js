import assert from "node:assert/strict";
import { test } from "node:test";

import { SECOND } from "@mountain-rescue/core/time";
import WebSocket from "ws";

import { systemClock } from "../../app/src/engine/systemClock.js";
import { createTestPhone } from "../../app/src/engine/testing/phone.js";
import { createTransport } from "../../app/src/network/transport.js";
import { openCentre } from "./support/centre.js";
import { DETAILS, joinPhone, signIn } from "./support/phones.js";
import { ONE_BAR, startShapedProxy, UNSHAPED } from "./support/shapedProxy.js";
import { until } from "./support/until.js";

const BACKLOG = 4300;
const EVERY_MS = 10 * SECOND;

const { server, operator } = await openCentre();

/** A phone on real time, whose day began 12 hours ago, and the order of its answered uploads and alarms. */
async function phoneWithBacklog(url) {
  let behindMs = BACKLOG * EVERY_MS;
  const clock = {
    ...systemClock,
    now: () => systemClock.now() - behindMs,
    uptime: () => systemClock.uptime() - behindMs,
  };
  const transport = createTransport(url, WebSocket);
  const trace = { isOffline: false, started: [], answered: [] };
  async function request(sent) {
    const isTraced = sent.path === "/alarms" || sent.path.endsWith("/points");
    if (isTraced && trace.isOffline) throw new TypeError("No coverage");
    if (isTraced) trace.started.push(sent);
    const reply = await transport.request(sent);
    if (isTraced) trace.answered.push(sent);
    return reply;
  }
  const network = { ...transport, request };
  const phone = await signIn(server, await createTestPhone({ clock, network }));

  trace.isOffline = true;
  await phone.engine.recorder.start("A long day");
  const from = clock.now();
  behindMs = 0;
  await phone.engine.acceptFixes(
    Array.from({ length: BACKLOG }, (_, seq) => ({
      ...{ lat: 46 + seq / 30_000, lon: 11.8, accuracyM: 8, altitudeM: 2200 },
      timestamp: from + (seq + 1) * EVERY_MS,
    })),
  );
  return [phone, trace];
}

test("on one bar with a 12-hour backlog, the alarm goes first and the newest points next", async (t) => {
  const proxy = await startShapedProxy(server.url);
  const [phone, trace] = await phoneWithBacklog(proxy.url);
  const desk = await joinPhone(server, {
    number: operator.phone,
    client: "portal",
    liveSocket: true,
  });
  t.after(() => Promise.all([phone.kill(), desk.kill(), proxy.stop()]));
  const frames = [];
  for (const event of ["alarm:new", "track:point"]) {
    desk.connection.socket.on(event, (data) => frames.push({ event, ...data }));
  }
  await until(desk.connection.socket.isOpen);

  proxy.shape(ONE_BAR);
  trace.isOffline = false;
  phone.engine.pump("reconnected");
  await until(() => trace.started.length > 0);
  phone.engine.alarm.press(DETAILS);
  await until(() => trace.answered.length >= 2);
  proxy.shape(UNSHAPED);
  await until(() => phone.route().pendingPoints === 0);

  const [alarm, ...batches] = trace.answered;
  assert.equal(trace.started[0].signal.aborted, true);
  assert.equal(alarm.path, "/alarms");
  assert.deepEqual(
    batches.flatMap(({ body }) => body.points.map(({ seq }) => seq)),
    [...Array(BACKLOG).keys()].reverse(),
  );

  const newest = phone.engine.fixes.getState().latest;
  const isNewest = ({ routeId, lat }) => routeId && lat === newest.lat;
  await until(() => frames.some(isNewest));
  assert.equal(frames[0].event, "alarm:new");
  assert.ok(frames.findIndex(isNewest) <= 100);
  const route = await phone.connection.api.get(`/routes/${phone.route().id}`);
  assert.equal(route.pointCount, BACKLOG);
});
