import { MINUTE } from "@mountain-rescue/core/time";

import {
  FAKE_CLOCK,
  NOT_SENT,
  openAlarms,
  openStep2,
  statusOf,
  test,
} from "./alarmSteps.js";
import { expect } from "./support/fixtures.js";
import { holdToSend, pressAndConfirm, raiseAlarm } from "./support/steps.js";

test("an unsent alarm survives a reload and is sent once", async ({
  openPhone,
  server,
}) => {
  const { page, cutApi, restoreApi } = await openPhone(FAKE_CLOCK);
  await cutApi();
  await raiseAlarm(page, { ...FAKE_CLOCK, tags: ["stuck"] });
  await expect(statusOf(page)).toHaveText(NOT_SENT);

  await page.reload();
  await expect(statusOf(page)).toHaveText(NOT_SENT);
  await restoreApi();
  await page.clock.fastForward(10_000);
  await expect(statusOf(page)).toHaveText("Sent");
  expect(await openAlarms(server)).toMatchObject([{ tags: ["stuck"] }]);
});

test("after ten minutes the alarm turns to pending, and Retry sends it", async ({
  openPhone,
}) => {
  const { page, cutApi, restoreApi } = await openPhone(FAKE_CLOCK);
  await cutApi();
  await raiseAlarm(page, FAKE_CLOCK);
  await expect(statusOf(page)).toHaveText(NOT_SENT);
  await page.clock.fastForward(9 * MINUTE);
  await expect(statusOf(page)).toHaveText(NOT_SENT);
  await page.clock.fastForward(MINUTE);
  await expect(statusOf(page)).toHaveText("Not sent – pending");

  await restoreApi();
  await page.getByTestId("alarm-retry").click();
  await expect(statusOf(page)).toHaveText("Sent");
});

test("coverage that returns at minute 11 still sends it", async ({
  openPhone,
  server,
}) => {
  const { page, context } = await openPhone(FAKE_CLOCK);
  await context.setOffline(true);
  await raiseAlarm(page, FAKE_CLOCK);
  await expect(statusOf(page)).toHaveText(NOT_SENT);
  await page.clock.fastForward(11 * MINUTE);
  await expect(page.getByTestId("alarm-retry")).toBeVisible();

  await context.setOffline(false);
  await expect(statusOf(page)).toHaveText("Sent");
  const [{ createdAt, pressedAt }] = await openAlarms(server);
  expect(Date.parse(createdAt) - Date.parse(pressedAt)).toBeGreaterThanOrEqual(
    11 * MINUTE,
  );
});

test("a new alarm does not wait for a cancel made offline", async ({
  openPhone,
  server,
}) => {
  const { page, context } = await openPhone(FAKE_CLOCK);
  await raiseAlarm(page, FAKE_CLOCK);
  await expect(statusOf(page)).toHaveText("Sent");
  const [first] = await openAlarms(server);

  await context.setOffline(true);
  await pressAndConfirm(page, "alarm-cancel");
  await expect(statusOf(page)).toHaveText("Cancelling");
  await page.getByTestId("alarm-send-again").click();
  await page.getByTestId("alarm-tag-injured").click();
  await holdToSend(page, FAKE_CLOCK);
  await expect(statusOf(page)).toHaveText(NOT_SENT);

  await context.setOffline(false);
  await expect(statusOf(page)).toHaveText("Sent");
  const open = await openAlarms(server);
  expect(open).toMatchObject([{ tags: ["injured"] }]);
  expect(open[0].id).not.toBe(first.id);
});

test("a second phone takes over the open alarm and signs the first out", async ({
  openPhone,
  server,
}) => {
  const first = await openPhone(FAKE_CLOCK);
  await raiseAlarm(first.page, FAKE_CLOCK);
  await expect(statusOf(first.page)).toHaveText("Sent");

  const second = await openPhone({ number: first.number });
  await expect(statusOf(second.page)).toHaveText("Sent");
  await expect(second.page.getByTestId("alarm-sharing")).toContainText(
    "not sending its position",
  );
  await expect(first.page.getByTestId("signed-out-reason")).toBeVisible();
  await expect(first.page.getByTestId("call-112")).toBeVisible();
  await expect(first.page.getByTestId("coordinates")).toContainText(
    "46.49830, 11.81060",
  );
  expect(await openAlarms(server)).toHaveLength(1);
});

test("with no fix at all the alarm goes, and the position follows", async ({
  openBoth,
  server,
}) => {
  const { page, desk, moveTo } = await openBoth({ position: null });
  await openStep2(page);
  await page.clock.fastForward(MINUTE + 2000);
  await expect(page.getByText("No GPS fix – move to open sky")).toBeVisible();
  await holdToSend(page, FAKE_CLOCK);
  await expect(desk.getByTestId("queue-row")).toContainText(
    /position unknown/i,
  );

  await moveTo({ lat: 46.5, lon: 11.8 });
  await expect(page.getByTestId("coordinates")).toContainText("46.50000");
  await page.clock.fastForward(30_000);
  await expect
    .poll(() => openAlarms(server))
    .toMatchObject([{ lat: null, latest: { lat: 46.5, lon: 11.8 } }]);
});

test("leaving the screen just after the hold does not stop the alarm", async ({
  openPhone,
}) => {
  const { page, cutApi, restoreApi } = await openPhone(FAKE_CLOCK);
  await cutApi();
  await raiseAlarm(page, FAKE_CLOCK);
  await page.getByTestId("header-back").click();
  await expect(page.getByTestId("home-alarm")).toContainText(NOT_SENT);
  await restoreApi();
  await page.clock.fastForward(10_000);
  await expect(page.getByTestId("home-alarm")).toContainText("AlarmSent");
});
