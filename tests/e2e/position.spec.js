import { MINUTE, SECOND } from "@mountain-rescue/core/time";

import { expect, test } from "./support/fixtures.js";
import { DOLOMITES } from "./support/openApp.js";

const clipboardOf = (page) =>
  page.evaluate(() => globalThis.navigator.clipboard.readText());

test("check 2: Position shows coordinates, accuracy and a place name", async ({
  openPhone,
}) => {
  const { page, cutApi, moveTo } = await openPhone({ fakeClock: true });
  await cutApi();
  await page.getByTestId("home-position").click();

  const fact = (id) => expect(page.getByTestId(`position-${id}`));
  await fact("decimal-latitude").toHaveText("46.49830");
  await fact("decimal-longitude").toHaveText("11.81060");
  await fact("dms-latitude").toHaveText("46°29′53.9″ N");
  await fact("dms-longitude").toHaveText("11°48′38.2″ E");
  await fact("accuracy").toHaveText("±8 m");
  await fact("altitude").toHaveText("2,240 m");
  await fact("place").toHaveText(/^\d\.\d\skm NE of Canazei \(TN\)$/);

  await page.getByTestId("position-dms").click();
  await expect
    .poll(() => clipboardOf(page))
    .toBe("46°29′53.9″ N, 11°48′38.2″ E");
  await page.getByTestId("position-copy").click();
  await expect.poll(() => clipboardOf(page)).toBe("46.49830, 11.81060");
  await page.getByTestId("position-share").click();
  await expect
    .poll(() => clipboardOf(page))
    .toMatch(/^My position at .+\n46\.49830, 11\.81060\n.+Canazei/s);

  await page.clock.fastForward(5 * MINUTE);
  await expect(page.getByTestId("gps-notice")).toContainText(
    "Last known position, 5 min ago",
  );
  await page.getByTestId("position-refresh").click();
  await moveTo({ ...DOLOMITES, lat: 46.5 });
  await fact("decimal-latitude").toHaveText("46.50000");
  await expect(page.getByTestId("gps-notice")).toBeHidden();
});

test("check 3: without permission, Position and Track me are blocked", async ({
  openPhone,
}) => {
  const { page, setPermission } = await openPhone({
    permission: "denied",
    fakeClock: true,
  });
  for (const button of ["home-track", "home-position"]) {
    await page.getByTestId(button).click();
    await expect(page.getByTestId("location-blocked")).toBeVisible();
    await expect(page.getByTestId("location-settings")).toBeVisible();
    await page.getByTestId("header-back").click();
  }

  await page.getByTestId("home-position").click();
  await setPermission("granted");
  await expect(page.getByTestId("position-decimal")).toBeVisible();
});

test("Position says when it has no fix, and when the fix is poor", async ({
  openPhone,
}) => {
  const { page, moveTo } = await openPhone({ position: null, fakeClock: true });
  const notice = page.getByTestId("gps-notice");
  await page.getByTestId("home-position").click();
  await expect(notice).toContainText("Looking for your position…");
  await expect(page.getByTestId("position-copy")).toBeDisabled();

  await page.clock.fastForward(61 * SECOND);
  await expect(notice).toContainText("No GPS fix – move to open sky");
  await moveTo({ ...DOLOMITES, accuracyM: 51 });
  await expect(notice).toContainText("Improving accuracy…");
  await moveTo({ ...DOLOMITES, accuracyM: 50 });
  await expect(notice).toBeHidden();
});
