import { Platform } from "react-native";

import {
  killApp,
  phone,
  receiveFixes,
  runTasks,
  setAppState,
  systemLocation,
} from "../../testing/phone";

let tracker;
let heard;

function launch() {
  killApp();
  require("./task");
  tracker = require("./tracker");
  heard = [];
  tracker.onFixes((fixes) => heard.push(fixes));
}

const taskOptions = () => [...phone.registeredTasks.values()][0];

beforeEach(launch);

test("the GPS runs only while something needs it", async () => {
  await tracker.setDemand("screen", true);
  expect([phone.watchers.size, phone.registeredTasks.size]).toEqual([1, 0]);

  tracker.setDemand("route", true);
  tracker.setDemand("alarm", true);
  tracker.setDemand("screen", false);
  await tracker.setDemand("route", false);
  expect([phone.watchers.size, phone.registeredTasks.size]).toEqual([1, 1]);

  await tracker.setDemand("alarm", false);
  expect([phone.watchers.size, phone.registeredTasks.size]).toEqual([0, 0]);
  expect(phone.prompts).toEqual([]);
});

test("someone lying still keeps getting fixes, with no dialog in the way", async () => {
  await tracker.setDemand("alarm", true);

  const always = {
    accuracy: require("expo-location").Accuracy.Highest,
    distanceInterval: 0,
    timeInterval: 3000,
    mayShowUserSettingsDialog: false,
  };
  expect([...phone.watchers][0].options).toEqual(always);
  expect(taskOptions()).toMatchObject({
    ...always,
    pausesUpdatesAutomatically: false,
    deferredUpdatesInterval: 0,
    deferredUpdatesDistance: 0,
    foregroundService: { killServiceOnDestroy: false },
  });
});

test.each(["refused", "undetermined"])(
  "with background location %s, a route is recorded only on screen",
  async (background) => {
    phone.background = background;
    await tracker.setDemand("route", true);
    await receiveFixes({ lat: 46.1 });
    setAppState("background");
    await receiveFixes({ lat: 46.2 });

    expect(heard.flat().map(({ lat }) => lat)).toEqual([46.1]);
  },
);

test("an alarm is followed off screen on approximate, foreground-only permission", async () => {
  Object.assign(phone, { foreground: "approximate", background: "refused" });
  await tracker.setDemand("alarm", true);
  setAppState("background");
  await receiveFixes({ accuracyM: 3000 });

  expect(heard.flat()).toMatchObject([{ accuracyM: 3000 }]);
});

test("the ongoing notification says why the GPS is on", async () => {
  const title = () => taskOptions().foregroundService.notificationTitle;
  await tracker.setDemand("route", true);
  expect(title()).toBe("Recording your route");
  await tracker.setDemand("alarm", true);
  expect(title()).toBe("Following your position for an alarm");
});

test("a route outlasts an alarm that ends in the background", async () => {
  tracker.setDemand("route", true);
  await tracker.setDemand("alarm", true);
  setAppState("background");
  await tracker.setDemand("alarm", false);

  expect(phone.registeredTasks.size).toBe(1);
});

test("a late batch arrives oldest first, with its own times and without 0,0", async () => {
  await tracker.setDemand("route", true);
  setAppState("background");
  const then = Date.now() - 600_000;
  await receiveFixes(
    { timestamp: then + 3000 },
    { lat: 0, lon: 0 },
    { timestamp: then },
  );

  expect(heard).toMatchObject([
    [{ timestamp: then }, { timestamp: then + 3000 }],
  ]);
});

test("altitude is above sea level on both systems", async () => {
  await tracker.setDemand("screen", true);
  await receiveFixes({ lat: 46.434, lon: 11.851, altitudeM: 3050 });

  const expected = Platform.select({ android: 3000, ios: 3050 });
  expect(heard.flat()[0].altitudeM).toBeCloseTo(expected, -1);
});

test("the system's last fix is offered to a screen but not to a route", async () => {
  phone.lastKnown = systemLocation({ timestamp: Date.now() - 3_600_000 });
  await tracker.setDemand("route", true);
  await tracker.setDemand("route", false);
  expect(heard).toEqual([]);

  await tracker.setDemand("screen", true);
  expect(heard).toMatchObject([[{ timestamp: phone.lastKnown.timestamp }]]);
});

test("a waiting demand starts once permission is given in the settings", async () => {
  phone.foreground = "refused";
  await tracker.setDemand("route", true);
  expect([phone.watchers.size, phone.registeredTasks.size]).toEqual([0, 0]);

  phone.foreground = "granted";
  await tracker.recheckTracker();
  expect([phone.watchers.size, phone.registeredTasks.size]).toEqual([1, 1]);
});

test("a return to the app registers the task and the watcher afresh", async () => {
  await tracker.setDemand("route", true);
  const [options, watcher] = [taskOptions(), [...phone.watchers][0]];
  await tracker.recheckTracker();

  expect(taskOptions()).not.toBe(options);
  expect(phone.watchers.has(watcher)).toBe(false);
  expect(phone.watchers.size).toBe(1);
});

test("an error from the GPS still gives the listeners their turn", async () => {
  jest.spyOn(console, "info").mockImplementation(() => {});
  await tracker.setDemand("alarm", true);
  await runTasks({ error: { code: 0, message: "kCLErrorDomain" } });

  expect(heard).toEqual([[]]);
  expect(phone.registeredTasks.size).toBe(1);
});

describe("a process that the system starts for the task alone", () => {
  beforeEach(async () => {
    await tracker.setDemand("alarm", true);
    setAppState("background");
    launch();
  });

  test("keeps the task while the engine is still making its demands", async () => {
    tracker.onFixes(async () => {
      await tracker.setDemand("route", false);
      await tracker.recheckTracker();
      await tracker.setDemand("alarm", true);
    });
    await receiveFixes({});

    expect(phone.registeredTasks.size).toBe(1);
  });

  test("keeps the task when the engine fails", async () => {
    jest.spyOn(console, "error").mockImplementation(() => {});
    tracker.onFixes(() => Promise.reject(new Error("disk is full")));
    await receiveFixes({});

    expect(phone.registeredTasks.size).toBe(1);
  });

  test("stops a task that nothing needs any more", async () => {
    await receiveFixes({});

    expect(phone.registeredTasks.size).toBe(0);
  });
});
