import { moveBy } from "@mountain-rescue/core/geo/distance";
import { HOUR, MINUTE, SECOND } from "@mountain-rescue/core/time";

import { expect, test } from "./support/fixtures.js";
import { DOLOMITES } from "./support/openApp.js";
import {
  exportGpx,
  giveName,
  routesOnServer,
  shown,
  startTracking,
} from "./support/routeSteps.js";

async function backToRoutes(page) {
  await expect(page.getByTestId("route-title")).toBeVisible();
  await shown(page, "header-back").click();
  await page.getByTestId("tab-routes").click();
  return page.getByTestId("route-row");
}

test("check 4: a five-minute walk named Test is listed as uploaded", async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone({ fakeClock: true });
  const { page } = phone;
  const walk = await startTracking(phone);
  await walk(30);
  await expect(page.getByTestId("route-time")).toHaveText(/^[5-7]:\d\d$/);
  await expect(page.getByTestId("route-ascent")).toHaveText("120 m");

  await page.getByTestId("track-stop").click();
  await expect(page.getByTestId("route-name")).toHaveValue(
    /^\d\d\/\d\d\/\d{4}, \d\d:\d\d$/,
  );
  await page.getByTestId("route-name").fill("Test");
  await page.getByTestId("dialog-confirm").click();
  await expect(page.getByTestId("route-chart")).toBeVisible();

  const row = await backToRoutes(page);
  await expect(row).toContainText(/Test\s*750\sm.*Uploaded/);
  expect(await routesOnServer(server, phone.number)).toMatchObject([
    { name: "Test", status: "uploaded", distanceM: expect.closeTo(750, 0) },
  ]);
});

test("check 5: a route stopped offline is uploaded on reconnection", async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone({ fakeClock: true });
  const { page, context } = phone;
  const walk = await startTracking(phone);
  await walk(2);
  await context.setOffline(true);
  await walk(7);
  await expect(page.getByTestId("track-upload")).toContainText("Upload failed");
  await giveName(page, "track-stop", "Offline");

  const row = await backToRoutes(page);
  await expect(row).toContainText("Upload failed");
  await context.setOffline(false);
  await expect(row).toContainText("Uploaded");
  expect(await routesOnServer(server, phone.number)).toMatchObject([
    { name: "Offline", status: "uploaded", distanceM: expect.closeTo(225, 0) },
  ]);
});

test("a pause counts no time or distance, and splits the export", async ({
  openPhone,
}) => {
  const phone = await openPhone({ fakeClock: true });
  const { page, moveTo } = phone;
  const walk = await startTracking(phone);
  await walk(2);
  await page.getByTestId("track-pause").click();
  await expect(page.getByTestId("route-status")).toContainText("Paused");
  const elapsed = await page.getByTestId("route-time").textContent();
  await page.clock.fastForward(20 * MINUTE);
  await expect(page.getByTestId("gps-notice")).toBeVisible();
  await moveTo(moveBy(DOLOMITES, 0, 1000));
  await expect(page.getByTestId("gps-notice")).toBeHidden();
  await expect(page.getByTestId("route-time")).toHaveText(elapsed);

  await page.getByTestId("track-resume").click();
  await expect(page.getByTestId("route-status")).toContainText("Recording");
  await moveTo(moveBy(DOLOMITES, 0, 1050));
  await expect(page.getByTestId("route-distance")).toHaveText("100 m");
  await giveName(page, "track-stop", "Lunch");
  expect((await exportGpx(page)).segments).toHaveLength(2);
});

test("a reload loses no point, and a long break asks how to go on", async ({
  openPhone,
}) => {
  const phone = await openPhone({ fakeClock: true });
  const { page, context } = phone;
  const walk = await startTracking(phone);
  await phone.cutApi();
  await walk(3);

  await page.reload();
  await page.getByTestId("home-track").click();
  await expect(page.getByTestId("route-distance")).toHaveText("75 m");
  await walk(2);

  const url = page.url();
  await page.goto("about:blank");
  await context.clock.fastForward(HOUR);
  await page.goto(url);
  await page.getByTestId("home-track").click();
  await expect(page.getByTestId("track-interrupted")).toBeVisible();
  await expect(page.getByTestId("track-resume")).toBeVisible();
  await giveName(page, "track-stop", "Flat battery");
  await expect(page.getByTestId("route-title")).toHaveText("Flat battery");
  await expect(page.getByTestId("route-distance")).toHaveText("125 m");
});

test("a bad name gets a message, and the route is kept", async ({
  openPhone,
}) => {
  const phone = await openPhone({ fakeClock: true });
  const { page } = phone;
  const walk = await startTracking(phone);
  await walk(1);

  await giveName(page, "track-stop", "  ");
  await expect(page.getByRole("alert")).toContainText("Type a name");
  await page.getByTestId("route-name").fill("x".repeat(81));
  await page.getByTestId("dialog-confirm").click();
  await expect(page.getByRole("alert")).toContainText("80 characters");
  await page.getByTestId("dialog-dismiss").click();

  await walk(1);
  await giveName(page, "track-stop", "🏔".repeat(80));
  await expect(page.getByTestId("route-title")).toHaveText("🏔".repeat(80));
  await expect(page.getByTestId("route-distance")).toHaveText("50 m");
});

test("operators see a route only while its switch is on", async ({
  openPhone,
  server,
}) => {
  const operator = await server.signInOperator();
  const sharedCount = async () =>
    (await operator.request("GET", "/shared-routes")).body.length;
  const phone = await openPhone({ fakeClock: true });
  const share = phone.page.getByTestId("track-share");
  await startTracking(phone);
  await expect(share).not.toBeChecked();

  await share.click();
  await expect.poll(sharedCount).toBe(1);
  await share.click();
  await expect.poll(sharedCount).toBe(0);
});

test("after 12 hours the route is saved and a new one is offered", async ({
  openPhone,
}) => {
  const phone = await openPhone({ fakeClock: true });
  const { page } = phone;
  const walk = await startTracking(phone);
  await walk(2);
  await page.clock.fastForward(12 * HOUR + SECOND);

  await expect(page.getByTestId("track-start")).toBeVisible();
  await page.getByTestId("track-capped").getByRole("button").click();
  await expect(page.getByTestId("route-distance")).toHaveText("50 m");
});
