import assert from "node:assert/strict";
import { test } from "node:test";

import { BACKLOG, phoneWithBacklog } from "./support/backlog.js";
import { openCentre } from "./support/centre.js";
import { DETAILS, joinPhone } from "./support/phones.js";
import { ONE_BAR, startShapedProxy, UNSHAPED } from "./support/shapedProxy.js";
import { until } from "./support/until.js";

const { server, operator } = await openCentre();

test("on one bar with a 12-hour backlog, the alarm goes first and the newest points next", async (t) => {
  const proxy = await startShapedProxy(server.url);
  const [phone, trace] = await phoneWithBacklog(server, proxy.url);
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
