import { MINUTE } from "@mountain-rescue/core/time";

import { LOOKS, checkScreen } from "./support/checkScreen.js";
import { expect, test } from "./support/fixtures.js";
import { holdToSend } from "./support/steps.js";

for (const [look, options] of Object.entries(LOOKS)) {
  test(`sign-in and alarm screens, ${look}`, async ({ open, server }) => {
    const { page, context, moveTo } = await open("/app", {
      ...options,
      fakeClock: true,
    });
    const press = (testId) => page.getByTestId(testId).click();
    async function check(name, testId) {
      await expect(page.getByTestId(testId)).toBeVisible();
      await checkScreen(page, look, name);
    }

    await check("welcome", "sign-in-phone");
    const number = server.newPhone();
    await page.getByTestId("sign-in-phone").fill(number);
    await press("sign-in-send");
    await check("code", "sign-in-code");
    await page.getByTestId("sign-in-code").fill(server.codeFor(number));
    await press("sign-in-verify");

    await page.getByTestId("profile-first-name").fill("Anna");
    await page.getByTestId("profile-birth-date").fill("1990-05-01");
    await press("profile-save");
    await check("profile-setup", "profile-setup");
    await page.getByTestId("profile-last-name").fill("Rossi");
    await press("profile-save");
    await expect(page.getByTestId("home-map")).toContainText("(TN)");
    await check("home", "home");

    await press("home-alarm");
    await check("alarm-step-1", "alarm-step-1");
    await press("alarm-call-112");
    await press("alarm-tag-injured");
    await check("alarm-step-2", "alarm-got-through");
    await moveTo({ lat: 46.0207, lon: 7.7491, accuracyM: 120 });
    await check("alarm-abroad", "alarm-border-warning");
    await moveTo({ lat: 46.4983, lon: 11.8106 });

    await context.setOffline(true);
    await holdToSend(page, { fakeClock: true });
    await check("alarm-not-sent", "call-112");
    await page.clock.fastForward(11 * MINUTE);
    await check("alarm-pending", "alarm-retry");
    await context.setOffline(false);
    await check("alarm-sent", "alarm-sharing");

    const operator = await server.signInOperator();
    const [{ id }] = (await operator.request("GET", "/alarms?status=open"))
      .body;
    const move = (event) =>
      operator.request("POST", `/alarms/${id}/events`, event);
    await move({ type: "acknowledge" });
    await move({ type: "verify" });
    await move({
      type: "forward",
      forwardedTo: "Soccorso Alpino e Speleologico Trentino",
    });
    await expect(page.getByTestId("alarm-status")).toContainText("Trentino");
    await check("alarm-forwarded", "alarm-cancel");
    await press("alarm-cancel");
    await check("alarm-cancel", "dialog-confirm");
    await press("dialog-dismiss");
    await move({ type: "close", closeReason: "rescued" });
    await check("alarm-closed", "alarm-done");
  });
}
