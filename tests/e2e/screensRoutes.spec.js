import { DAY, HOUR, MINUTE } from "@mountain-rescue/core/time";

import { LOOKS, checkScreen } from "./support/checkScreen.js";
import { expect, test } from "./support/fixtures.js";
import { DOLOMITES } from "./support/openApp.js";
import {
  giveName,
  openRoute,
  shown,
  startTracking,
  swipeLeft,
  uploadRoute,
} from "./support/routeSteps.js";
import { signIn } from "./support/steps.js";

const LONG_NAME =
  "Dal Passo Pordoi al Rifugio Viel del Pan e ritorno per la Cresta del Padon 🏔";

const stepsOn = (page, look) => ({
  press: (testId) => shown(page, testId).click(),
  async check(name, testId) {
    await expect(shown(page, testId).first()).toBeVisible();
    await checkScreen(page, look, name);
  },
});

for (const [look, options] of Object.entries(LOOKS)) {
  test(`Position and Track me screens, ${look}`, async ({ openPhone }) => {
    const phone = await openPhone({
      ...options,
      position: null,
      fakeClock: true,
    });
    const { page, context, moveTo } = phone;
    const { press, check } = stepsOn(page, look);

    await press("tab-routes");
    await check("routes-empty", "routes-empty");
    await press("tab-home");
    await press("home-position");
    await check("position-searching", "gps-notice");
    await moveTo({ ...DOLOMITES, accuracyM: 140 });
    await check("position-weak", "position-place");
    await page.clock.fastForward(12 * MINUTE);
    await check("position-last-known", "gps-notice");
    await moveTo(DOLOMITES);
    await expect(page.getByTestId("gps-notice")).toBeHidden();
    await check("position", "position-place");
    await press("header-back");

    await press("home-track");
    await check("track-ready", "track-start");
    await press("header-back");
    const walk = await startTracking(phone);
    await walk(4);
    await check("track-recording", "track-pause");
    await context.setOffline(true);
    await press("track-share");
    await press("track-pause");
    await check("track-paused-offline", "track-resume");
    await giveName(page, "track-stop", "");
    await check("track-name", "route-name");
    await press("dialog-dismiss");
    await press("track-resume");
    await expect(page.getByTestId("track-pause")).toBeVisible();
    await page.clock.fastForward(6 * MINUTE);
    await check("track-silent", "track-silent");
    await page.clock.fastForward(12 * HOUR);
    await check("track-capped", "track-capped");

    await press("header-back");
    await press("tab-routes");
    await check("routes-offline", "routes-failed");
    await press("tab-profile");
    await check("profile", "profile-phone");
    await press("profile-sign-out");
    await check("profile-sign-out", "dialog-confirm");
    await press("dialog-dismiss");
    await press("profile-delete");
    await check("profile-delete", "profile-delete-word");
  });

  test(`route screens on the portal, ${look}`, async ({ open, server }) => {
    const account = await server.signIn();
    await uploadRoute(account, { name: "Piz Boè" });
    await uploadRoute(account, {
      name: LONG_NAME,
      startedAt: Date.now() - 3 * DAY,
    });
    await uploadRoute(account, {
      name: "Indoors",
      points: [],
      startedAt: Date.now() - 9 * DAY,
    });
    const { page } = await open("/portal", options);
    const { press, check } = stepsOn(page, look);
    await signIn(page, server, account.phone);

    await check("routes", "route-row");
    await swipeLeft(page, page.getByTestId("route-row").first());
    await check("routes-delete", "dialog-confirm");
    await press("dialog-dismiss");
    await openRoute(page, "Indoors");
    await check("route-no-points", "route-title");
    await press("header-back");
    await openRoute(page, LONG_NAME);
    await check("route", "route-chart");
    await press("route-share");
    await check("route-share", "route-picture");

    await page.goto(`${server.url}/portal/routes/none`);
    await check("route-missing", "route-missing");
    await page.goto(`${server.url}/portal/privacy`);
    await check("privacy", "privacy-screen");
  });
}
