import assert from "node:assert/strict";
import { test } from "node:test";

import {
  assertHas,
  ok,
  pointAt,
  raise,
  refused,
  SELLA_PASS,
  startRoute,
  workCase,
} from "../testing/steps.js";
import { startServerForFile } from "../testing/startServerForFile.js";

const { clock, server } = await startServerForFile();
const person = await server.signIn();
const operator = await server.signInOperator();

// prettier-ignore
const ODD_VALUES = [
  null, true, -1, 0.5, 1e308, -1e308, 5e-324, 2 ** 53, "", "a\0b", "\ud800", "'; --", "x".repeat(3000),
  "0000-01-01T00:00:00Z", "2016-12-31T23:59:60Z", "9999-12-31T23:59:59.999Z", [], [[]], { toString: 1 },
];

/** Copies of `value` with one part at a time, at any depth, made odd. */
function* spoilt(value) {
  yield* ODD_VALUES;
  if (typeof value !== "object") return;
  for (const key of Object.keys(value)) {
    for (const odd of spoilt(value[key]))
      yield Object.assign(structuredClone(value), { [key]: odd });
  }
}

const sendRaw = async (path, body, headers) => {
  const authorization = `Bearer ${person.token}`;
  const response = await fetch(server.url + path, {
    method: "POST",
    body,
    headers: { authorization, ...headers },
  });
  return {
    status: response.status,
    headers: response.headers,
    body: await response.json(),
  };
};

test("no odd value anywhere refuses an alarm", async () => {
  const press = {
    ...SELLA_PASS,
    id: "",
    altitudeM: 1,
    called112: true,
    tags: ["lost"],
    peopleCount: 1,
    fixAgeS: 1,
    pressedAgoS: 1,
    batteryPct: 1,
    language: "it",
    replaces: [""],
  };
  let last;
  for (const body of spoilt(press)) {
    last = await ok(person.request("POST", "/alarms", body));
    assert.equal(last.status, "sent");
    if (last.version > 2)
      await ok(person.request("POST", `/alarms/${last.id}/cancel`));
  }
  await ok(operator.request("GET", "/alarms?status=ended"));
});

test("no odd value anywhere else gives a 500, then or when it is read back", async () => {
  const walker = await server.signIn();
  const alarm = await raise(walker);
  await workCase(operator, alarm.id, "verify");
  const route = await startRoute(walker);
  const phone = server.newPhone();
  const events = `/alarms/${alarm.id}/events`;
  let seq = 0;
  for (const [caller, method, path, valid] of [
    [server, "POST", "/auth/sms/request", { phone, language: "it" }],
    [
      server,
      "POST",
      "/auth/sms/verify",
      { phone, code: "1", deviceId: "a", client: "device" },
    ],
    [
      walker,
      "PUT",
      "/profile",
      {
        firstName: "A",
        lastName: "B",
        birthDate: "1990-05-01",
        emergencyContactPhone: phone,
        medicalNotes: "C",
      },
    ],
    [
      walker,
      "POST",
      `/alarms/${alarm.id}/positions`,
      {
        positions: [{ ...SELLA_PASS, seq, altitudeM: 1, ageS: 1 }],
        batteryPct: 1,
      },
    ],
    [
      operator,
      "POST",
      events,
      { type: "forward", id: undefined, note: "A", forwardedTo: "B" },
    ],
    [
      operator,
      "POST",
      events,
      { type: "verify", note: "A", position: SELLA_PASS },
    ],
    [
      walker,
      "POST",
      "/routes",
      { id: route.id, name: "A", startedAt: clock.iso() },
    ],
    [
      walker,
      "POST",
      `/routes/${route.id}/points`,
      {
        points: [pointAt(seq, clock.iso(), { segment: 0 })],
        sentAt: clock.iso(),
      },
    ],
    [
      walker,
      "PATCH",
      `/routes/${route.id}`,
      { name: "A", status: "paused", endedAt: clock.iso(), shared: true },
    ],
  ]) {
    for (const body of spoilt(valid)) {
      const point = (body?.points ?? body?.positions)?.[0];
      if (point?.seq === 0) point.seq = ++seq;
      const { status } = await caller.request(method, path, body);
      assert.ok(
        status < 500 && status !== 401,
        `${status} for ${path} ${JSON.stringify(body).slice(0, 300)}`,
      );
    }
  }
  for (const part of ["", "/points", "/gpx"])
    await ok(walker.request("GET", `/routes/${route.id}${part}`));
  for (const part of ["", "/track"])
    await ok(operator.request("GET", `/alarms/${alarm.id}${part}`));
});

test("an id that is no UUID is not found, and a bad query is named", async () => {
  for (const id of ["1", "%00", "x".repeat(90)]) {
    await refused(person.request("GET", `/routes/${id}`), 404, "not_found");
    await refused(
      person.request("POST", `/alarms/${id}/cancel`),
      404,
      "not_found",
    );
  }
  await refused(person.request("GET", "/routes/%ff"), 400, "malformed");
  assertHas(
    await refused(person.request("GET", "/routes?limit=1e99"), 400, "invalid"),
    { field: "limit" },
  );
  assertHas(
    await refused(operator.request("GET", "/alarms?status=x"), 400, "invalid"),
    { field: "status" },
  );
});

test("a body may be empty or lack its content type, but not be broken or huge", async () => {
  await ok(
    sendRaw("/auth/refresh", "", { "content-type": "application/json" }),
  );
  await ok(sendRaw("/alarms", '{"__proto__": {"lat": 1}, "lat": 1e999}'));
  await refused(sendRaw("/routes", "{"), 400, "malformed");
  await refused(
    sendRaw("/routes", `"${"x".repeat(70_000)}"`),
    413,
    "too_large",
  );
});

test("an unknown path answers as our API, with the server's time", async () => {
  const { status, headers } = await server.request("GET", "/nothing");
  assert.deepEqual(
    [status, headers.get("x-server-time")],
    [404, String(clock.now())],
  );
  await refused(server.request("GET", "/metrics"), 404, "not_found");
});

test("a flood from one session is slowed, and its alarm is not", async () => {
  const flooder = await server.signIn();
  const burst = () =>
    Promise.all(
      Array.from({ length: 50 }, () => flooder.request("GET", "/routes")),
    );
  let limited;
  while (!limited)
    limited = (await burst()).find(({ status }) => status !== 200);
  await refused(limited, 429, "rate_limited");
  assert.ok(limited.headers.has("retry-after"));
  await raise(flooder);
  await ok(person.request("GET", "/routes"));
});
