import { MINUTE, SECOND } from "@mountain-rescue/core/time";

import {
  killApp,
  phone,
  receiveFixes,
  runTasks,
  setAppState,
} from "../../testing/phone";

// The whole app below its screens, on real SQLite. Only the phone and its
// link are pretend; tests/system runs the same engine against the real server.
const mockLink = { hasCoverage: true, received: [], alarm: null };

const USER = { id: "6f1c1c0e-6a0b-4c53-9a59-0d3f7f3f2a11", role: "user" };
const TOKEN = `e30.${btoa(JSON.stringify({ role: "user" }))}.signature`;

function mockAnswer({ method, path, body }) {
  const call = `${method.toUpperCase()} ${path}`;
  if (call === "POST /auth/sms/verify") return { token: TOKEN, user: USER };
  if (call === "GET /profile") return USER;
  if (call === "POST /alarms") {
    mockLink.alarm = { id: body.id, status: "sent", version: 1, events: [] };
  }
  if (path.startsWith("/alarms")) return mockLink.alarm;
  if (call.startsWith("GET /routes")) return [];
  return { acknowledged: body?.points?.map(({ seq }) => seq), refused: [] };
}

jest.mock("~/network/transport", () => ({
  createTransport: () => ({
    openSocket: () => ({ addEventListener() {}, close() {} }),
    async request(request) {
      if (!mockLink.hasCoverage) throw new Error("Network request failed");
      mockLink.received.push(request);
      return {
        status: 200,
        headers: new Map([["x-mountain-rescue", "1"]]),
        text: JSON.stringify(mockAnswer(request)),
      };
    },
  }),
}));

const posted = (path) =>
  mockLink.received.filter((sent) => sent.body && path.test(sent.path));

async function storedPoints() {
  const [database] = await Promise.all(phone.databases.values());
  return database.getAllAsync("SELECT seq, lat FROM points ORDER BY seq");
}

/** What index.js loads before any screen. */
function launch() {
  killApp();
  require("./task");
  return require("~/app/phoneRuntime");
}

async function openAndSignIn() {
  const { connection, engine } = launch();
  await engine.start();
  await connection.session.verifyCode("+393931234567", "123456");
  await engine.start();
  return engine;
}

async function putInPocket() {
  await require("./tracker").recheckTracker();
  setAppState("background");
  phone.locked = true;
}

async function fixAfter(ms, fix = {}) {
  jest.advanceTimersByTime(ms);
  await receiveFixes(fix);
}

beforeEach(() => {
  Object.assign(mockLink, { hasCoverage: true, received: [], alarm: null });
  // Time passes but no timer fires, as on Android in the background.
  jest.useFakeTimers();
  jest.spyOn(globalThis, "setTimeout").mockReturnValue(0);
  for (const level of ["debug", "info", "warn"]) {
    jest.spyOn(console, level).mockImplementation(() => {});
  }
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test("a route goes on being stored, then uploaded, after the app is killed", async () => {
  const engine = await openAndSignIn();
  mockLink.hasCoverage = false;
  await engine.recorder.start("Sass Pordoi");
  await putInPocket();
  await fixAfter(10 * SECOND, { lat: 46.001 });
  await fixAfter(10 * SECOND, { lat: 46.002 });

  launch();
  await fixAfter(10 * SECOND, { lat: 46.003 });
  expect(await storedPoints()).toMatchObject(
    [46.001, 46.002, 46.003].map((lat) => ({ lat })),
  );

  mockLink.hasCoverage = true;
  await fixAfter(2 * MINUTE, { lat: 46.004 });
  const uploaded = posted(/points$/).flatMap(({ body }) => body.points);
  expect(uploaded.map(({ lat }) => lat)).toEqual([
    46.001, 46.002, 46.003, 46.004,
  ]);
});

describe("an alarm pressed without coverage", () => {
  let id;

  beforeEach(async () => {
    const { alarm } = await openAndSignIn();
    mockLink.hasCoverage = false;
    alarm.holdBegan();
    await alarm.press({ called112: true, tags: ["injured"], peopleCount: 2 });
    ({ id } = alarm.getState().current);
    await putInPocket();
  });

  test("is sent once by the task alone, from a locked phone, with the newest fix", async () => {
    launch();
    await fixAfter(10 * SECOND, { lat: 46.1 });
    mockLink.hasCoverage = true;
    await fixAfter(10 * SECOND, { lat: 46.2 });
    await fixAfter(20 * SECOND, { lat: 46.3 });

    expect(posted(/^\/alarms$/)).toMatchObject([
      { token: TOKEN, body: { id, lat: 46.2, tags: ["injured"] } },
    ]);
    expect(posted(/positions$/).at(-1).body).toMatchObject({
      positions: [{ lat: 46.3 }],
      batteryPct: 80,
    });
  });

  test("is sent when the task runs with an error and no fix", async () => {
    launch();
    mockLink.hasCoverage = true;
    jest.advanceTimersByTime(10 * SECOND);
    await runTasks({ error: { code: 0, message: "kCLErrorDomain" } });

    expect(posted(/^\/alarms$/)).toMatchObject([{ body: { id, lat: null } }]);
  });

  test("gives a notice after 10 minutes, which goes once it is sent", async () => {
    await fixAfter(10 * MINUTE + SECOND);
    await fixAfter(3 * SECOND);
    expect([...phone.notices.keys()]).toEqual(["alarmUnsent"]);

    mockLink.hasCoverage = true;
    await require("~/app/phoneRuntime").engine.pump("reconnected");
    expect(posted(/^\/alarms$/)).toHaveLength(1);
    expect(phone.notices.size).toBe(0);
  });

  test("lets the GPS rest once the case is closed", async () => {
    mockLink.hasCoverage = true;
    await fixAfter(10 * SECOND);
    expect(phone.registeredTasks.size).toBe(1);

    Object.assign(mockLink.alarm, { status: "closed", version: 5 });
    await fixAfter(MINUTE);
    expect(phone.registeredTasks.size).toBe(0);
  });
});
