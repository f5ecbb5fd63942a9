import { writeFile } from "node:fs/promises";

import { DAY, MINUTE } from "@mountain-rescue/core/time";

import { expect, test } from "./support/fixtures.js";
import {
  downloadFrom,
  exportGpx,
  giveName,
  openRoute,
  pretendPoints,
  shown,
  swipeLeft,
  uploadRoute,
} from "./support/routeSteps.js";
import { pressAndConfirm } from "./support/steps.js";

/** A new phone for someone whose earlier phone uploaded these routes, newest first. */
async function phoneWith({ server, openPhone }, routes, options) {
  const account = await server.signIn();
  for (const [index, route] of routes.entries()) {
    await uploadRoute(account, {
      startedAt: Date.now() - (index + 1) * DAY,
      ...route,
    });
  }
  const phone = await openPhone({
    number: account.phone,
    fakeClock: true,
    ...options,
  });
  const portal = await server.signIn({
    phone: account.phone,
    client: "portal",
  });
  const namesOnServer = async () =>
    (await portal.request("GET", "/routes")).body.map(({ name }) => name);
  return { ...phone, namesOnServer };
}

test("check 6: Export GPX offers a file that reads back whole", async ({
  server,
  openPhone,
}) => {
  const name = 'Sass & <Pordoi> "è" 06/01, 11:30 🏔';
  const points = pretendPoints(450);
  const { page } = await phoneWith({ server, openPhone }, [{ name, points }], {
    locale: "it-IT",
  });
  await openRoute(page, "Pordoi");

  const gpx = await exportGpx(page);
  expect(gpx).toMatchObject({ version: "1.1", name });
  expect(gpx.fileName).toMatch(/^Sass & [^/\\:<>"]+\.gpx$/);
  expect(gpx.segments[0]).toHaveLength(450);
  expect(gpx.segments[0][0]).toEqual({
    lat: points[0].lat.toFixed(7),
    lon: points[0].lon.toFixed(7),
    ele: points[0].altitudeM,
    time: expect.stringMatching(/Z$/),
  });
});

test("check 7: a swiped route is deleted here and on the server", async ({
  server,
  openPhone,
}) => {
  const { page, namesOnServer } = await phoneWith({ server, openPhone }, [
    { name: "Newer" },
    { name: "Older" },
  ]);
  const rows = page.getByTestId("route-row");
  await page.getByTestId("tab-routes").click();
  await expect(rows).toContainText(["Newer", "Older"]);

  await swipeLeft(page, rows.first());
  await page.getByTestId("dialog-dismiss").click();
  await swipeLeft(page, rows.last());
  await expect(page.getByRole("dialog")).toContainText("“Older”");
  await page.getByTestId("dialog-confirm").click();

  await expect(rows).toHaveText([/Newer/]);
  await expect.poll(namesOnServer).toEqual(["Newer"]);
  await rows.click();
  await expect(page.getByTestId("route-title")).toHaveText("Newer");
});

test("renaming, export and deletion work offline and catch up", async ({
  server,
  openPhone,
}) => {
  const phone = await phoneWith({ server, openPhone }, [
    { name: "Opened" },
    { name: "Not fetched" },
  ]);
  const { page, namesOnServer } = phone;
  await openRoute(page, "Opened");
  await phone.cutApi();
  // A route is drawn before it is stored. Opening it again waits for the copy.
  await shown(page, "header-back").click();
  await openRoute(page, "Opened");
  await page.reload();

  await page.getByTestId("tab-routes").click();
  await expect(page.getByTestId("routes-failed")).toBeVisible();
  await page.getByTestId("route-row").last().click();
  await expect(page.getByTestId("route-failed")).toBeVisible();
  await expect(page.getByTestId("route-delete")).toBeInViewport({ ratio: 1 });
  await pressAndConfirm(page, "route-delete");
  await openRoute(page, "Opened");
  await giveName(page, "route-rename", "Piz Boè");
  await expect(shown(page, "route-status")).toContainText("Upload failed");
  expect((await exportGpx(page)).fileName).toBe("Piz Boè.gpx");

  await phone.restoreApi();
  await page.clock.fastForward(MINUTE);
  await expect.poll(namesOnServer).toEqual(["Piz Boè"]);
});

test("routes with no points, one point or no altitudes show and export", async ({
  server,
  openPhone,
}) => {
  const level = pretendPoints(20).map((point) => ({
    ...point,
    altitudeM: null,
  }));
  const routes = [
    { name: "No points", points: [], says: "No position was recorded" },
    { name: "One point", points: pretendPoints(1), says: "too few altitudes" },
    { name: "No altitudes", points: level, says: "too few altitudes" },
  ];
  const { page } = await phoneWith({ server, openPhone }, routes);

  for (const { name, points, says } of routes) {
    await openRoute(page, name);
    await expect(page.getByTestId("route-screen")).toContainText(says);
    await expect(page.getByTestId("route-ascent")).toHaveText("0 m");
    await expect(page.getByTestId("route-share")).toBeEnabled({
      enabled: points.length > 0,
    });
    const exported = (await exportGpx(page)).segments.flat();
    expect(exported.map(({ ele }) => ele ?? null)).toEqual(
      points.map(({ altitudeM }) => altitudeM),
    );
    await shown(page, "header-back").click();
  }
});

test("Share gives a picture of the route with its figures", async ({
  server,
  openPhone,
}) => {
  const { page } = await phoneWith(
    { server, openPhone },
    [{ name: "Viel del Pan" }],
    { deviceScaleFactor: 3 },
  );
  await openRoute(page, "Viel del Pan");
  const distance = await page.getByTestId("route-distance").textContent();
  await page.getByTestId("route-share").click();
  await expect(page.getByTestId("route-picture")).toContainText(distance);

  const { fileName, content } = await downloadFrom(page, "dialog-confirm");
  expect(fileName).toBe("Viel del Pan.png");
  expect(content.toString("latin1", 1, 4)).toBe("PNG");
  expect(content.readUInt32BE(16), "its width").toBeGreaterThan(900);
  if (process.env.SCREENSHOTS_DIR) {
    await writeFile(
      `${process.env.SCREENSHOTS_DIR}/shared-picture.png`,
      content,
    );
  }
});

test("a long list draws only the rows near the screen", async ({
  server,
  openPhone,
}) => {
  const routes = Array.from({ length: 210 }, (_, index) => ({
    name: `Walk ${index + 1}`,
    points: [],
  }));
  const { page } = await phoneWith({ server, openPhone }, routes);
  const rows = page.getByTestId("route-row");
  await page.getByTestId("tab-routes").click();
  await rows.first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await rows.last().textContent()).toContain("Walk 210");
  }).toPass({ intervals: [100] });
  expect(await rows.count()).toBeLessThan(100);
});
