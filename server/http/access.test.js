import assert from "node:assert/strict";
import { test } from "node:test";

import { revokeOperator } from "../accounts/operators.js";
import { openTestSocket } from "../testing/openTestSocket.js";
import {
  cancel,
  move,
  ok,
  pointAt,
  raise,
  startRoute,
  upload,
} from "../testing/steps.js";
import { startServerForFile } from "../testing/startServerForFile.js";

const { clock, server } = await startServerForFile();
const PROFILE = {
  firstName: "Anna",
  lastName: "Rossi",
  birthDate: "1990-05-01",
};
const SECRETS = /Zampedri|warfarin|46\.313131|Cima Bocche/;
const POINT = pointAt(1, clock.iso(), { lat: 46.313131 });

/** Every kind of caller, around an owner who has a route and an alarm. */
async function setScene({ grounds, connect }) {
  const listen = async (person) => ({
    ...person,
    line: connect && (await openTestSocket(server.url, person.token)),
  });
  const replaced = await listen(
    await server.signIn({
      profile: { lastName: "Zampedri", medicalNotes: "warfarin" },
    }),
  );
  const { phone } = replaced;
  const callers = {
    nobody: { request: server.request },
    replaced,
    stranger: await listen(await server.signIn()),
    revoked: await listen(await server.signInOperator()),
    operator: await listen(await server.signInOperator()),
    portal: await listen(await server.signIn({ phone, client: "portal" })),
    owner: await listen(await server.signIn({ phone })),
  };
  await revokeOperator(server.db, callers.revoked.phone);

  const { owner } = callers;
  const route = await startRoute(owner, { name: "Cima Bocche" });
  const alarm = await raise(owner);
  if (grounds)
    await ok(owner.request("PATCH", `/routes/${route.id}`, { shared: true }));
  else await ok(cancel(owner, alarm.id));
  await ok(upload(owner, route.id, [POINT]));
  return { callers, route, alarm };
}

const COLUMNS = ["stranger", "revoked", "operator", "portal", "owner"];
// Nobody and a replaced phone get 401 from all. A pair is with grounds, and without.
// prettier-ignore
const TABLE = [
  // endpoint                        stranger revoked operator portal owner
  ["GET /profile",                  [200, 200, 200, 200, 200]],
  ["POST /auth/refresh",            [200, 200, 200, 200, 200]],
  ["GET /alarms/current",           [204, 204, 204, [200, 204], [200, 204]]],
  ["GET /alarms",                   [403, 403, 200, 403, 403]],
  ["GET /alarms/{id}",              [404, 404, 200, 200, 200]],
  ["GET /alarms/{id}/track",        [403, 403, [200, 403], 403, 403]],
  ["POST /alarms/{id}/events",      [403, 403, 200, 403, 403], { type: "seen" }],
  ["POST /alarms/{id}/positions",   [404, 403, 403, 403, 200], { positions: [] }],
  ["GET /rescue-bodies",            [403, 403, 200, 403, 403]],
  ["GET /shared-routes",            [403, 403, 200, 403, 403]],
  ["GET /shared-routes/{id}/track", [403, 403, [200, 403], 403, 403]],
  ["GET /routes",                   [200, 200, 200, 200, 200]],
  ["POST /routes",                  [404, 404, 404, 200, 200], { name: "x", startedAt: clock.iso() }],
  ["GET /routes/{id}",              [404, 404, 404, 200, 200]],
  ["GET /routes/{id}/points",       [404, 404, 404, 200, 200]],
  ["GET /routes/{id}/gpx",          [404, 404, 404, 200, 200]],
  ["POST /routes/{id}/points",      [404, 403, 403, 403, 200], { points: [POINT] }],
  ["PATCH /routes/{id}",            [404, 404, 404, 200, 200], { status: "paused" }],
  ["POST /alarms/{id}/cancel",      [404, 404, 404, 200, 200]],
  ["DELETE /routes/{id}",           [404, 404, 404, 204, 410]],
  ["POST /alarms",                  [200, 403, 403, 403, 200], {}],
  ["PUT /profile",                  [200, 200, 200, 200, 200], PROFILE],
  ["POST /me/deletion",             [200, 200, 200, 200, 200]],
  ["POST /auth/sign-out",           [204, 401, 401, 204, 204]],
];
const PUBLIC = [
  "POST /auth/sms/request",
  "POST /auth/sms/verify",
  "GET /health",
  "GET /metrics",
  "GET /openapi.json",
];

test("the table lists every endpoint", async () => {
  const { paths } = await ok(server.request("GET", "/openapi.json"));
  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  assert.deepEqual(
    served.sort(),
    [...TABLE.map(([name]) => name), ...PUBLIC].sort(),
  );
});

for (const grounds of [false, true]) {
  test(`every endpoint against every caller, ${grounds ? "with" : "without"} grounds to watch`, async () => {
    const { callers, route, alarm } = await setScene({ grounds });
    for (const [endpoint, statuses, body] of TABLE) {
      const [method, template] = endpoint.split(" ");
      const { id } = template.startsWith("/alarms") ? alarm : route;
      for (const [kind, caller] of Object.entries(callers)) {
        const reply = await caller.request(
          method,
          template.replace("{id}", id),
          endpoint === "POST /routes" ? { id, ...body } : body,
        );
        const expected = [statuses[COLUMNS.indexOf(kind)] ?? 401]
          .flat()
          .at(grounds ? 0 : -1);
        const cell = `${endpoint} as ${kind}`;
        assert.equal(reply.status, expected, cell);
        assert.equal(reply.headers.get("x-mountain-rescue"), "1", cell);

        const text = JSON.stringify(reply.body);
        if (kind === "operator" && !grounds)
          assert.doesNotMatch(text, /warfarin|46\.313131|Cima Bocche/, cell);
        if (!["operator", "portal", "owner"].includes(kind))
          assert.doesNotMatch(text, SECRETS, cell);
      }
    }
  });

  test(`every socket event against every caller, ${grounds ? "with" : "without"} grounds to watch`, async () => {
    const { callers, route, alarm } = await setScene({
      grounds,
      connect: true,
    });
    const { operator, owner, portal, replaced, revoked, stranger } = callers;
    await ok(move(operator, alarm.id, "note", { note: "secret" }));

    // Frames keep their order, so the stranger's own mark the end of the owner's.
    const marker = await raise(stranger);
    await ok(
      upload(stranger, (await startRoute(stranger)).id, [
        pointAt(2, clock.iso()),
      ]),
    );
    await operator.line.waitFor(
      "track:point",
      ({ alarmId }) => alarmId === marker.id,
    );
    for (const { line } of [operator, stranger])
      await line.waitFor("alarm:status", ({ id }) => id === marker.id);
    for (const { line } of [owner, portal])
      await line.waitFor("alarm:status", ({ version }) => version > 1);

    const eventsAboutOwner = ({ line }) => [
      ...new Set(
        line.frames
          .filter(
            ({ data }) => data.id === alarm.id || data.routeId === route.id,
          )
          .map(({ event }) => event),
      ),
    ];
    assert.deepEqual(eventsAboutOwner(operator), [
      "alarm:new",
      "alarm:status",
      ...(grounds ? ["track:point"] : []),
    ]);
    assert.doesNotMatch(
      JSON.stringify(operator.line.frames),
      /warfarin|1990-05-01|secret/,
    );
    for (const person of [owner, portal])
      assert.deepEqual(eventsAboutOwner(person), ["alarm:status"]);
    for (const person of [stranger, revoked, replaced])
      assert.deepEqual(eventsAboutOwner(person), []);

    for (const { line } of [revoked, replaced])
      assert.equal(await line.closed, 4401);
    for (const token of [undefined, replaced.token])
      await assert.rejects(openTestSocket(server.url, token), /401/);
  });
}
