import { SECOND } from "@mountain-rescue/core/time";

import { raise, walk } from "./consoleSteps.js";
import { LOOKS, checkScreen } from "./support/checkScreen.js";
import { expect, test } from "./support/fixtures.js";

const INJURED = {
  firstName: "Giulia",
  lastName: "Dallapiccola",
  emergencyContactPhone: "+390461123456",
  medicalNotes: "Type 1 diabetes; carries insulin. Allergic to penicillin.",
};
const LONG_NAME = {
  firstName: "Maximiliane-Friederike",
  lastName: "Oberhollenzer von Niederkofler",
};

for (const [look, options] of Object.entries(LOOKS)) {
  test(`console screens, ${look}`, async ({ openConsole, server }) => {
    const desk = await openConsole({
      ...options,
      onShift: false,
      fakeClock: true,
    });
    const { page } = desk;
    const press = (testId) => page.getByTestId(testId).first().click();
    async function check(name, testId) {
      await page.getByTestId(testId).first().scrollIntoViewIfNeeded();
      await checkScreen(page, look, `console-${name}`);
    }

    await check("before-shift", "queue-empty");
    await press("queue-start-shift");

    const { caller, position, share } = await walk(server, {
      profile: INJURED,
      shared: true,
    });
    await page.clock.fastForward(10 * SECOND);
    await press("shared-row");
    await expect(page.getByTestId("case-place")).toBeVisible();
    await check("shared-route", "case-track");
    await share(false);
    await page.goBack();

    const alarm = await raise(server, {
      caller,
      ...position,
      batteryPct: 14,
      language: "de",
    });
    await raise(server, {
      profile: LONG_NAME,
      lat: null,
      lon: null,
      called112: false,
      tags: ["lost", "stuck"],
      pressedAgoS: 1500,
    });
    await expect(page.getByTestId("queue-row")).toHaveCount(2);
    await check("queue", "queue-row");
    await page.getByTestId("queue-row").last().click();
    await check("case-no-position", "case-track");
    await press("console-attention-open");
    await expect(page.getByTestId("case-place")).toBeAttached();
    await check("case-new", "case-acknowledge");

    await press("case-acknowledge");
    await press("case-verify");
    await press("verify-corrected");
    await page.getByTestId("verify-coordinates").fill("46,4951 11,8160");
    await check("verify", "verify-reading");
    await press("dialog-confirm");
    await press("case-forward");
    await check("forward", "body-choice");
    await press("dialog-confirm");
    await press("case-close");
    await check("close", "close-reason-rescued");
    await press("dialog-dismiss");
    await check("case-forwarded", "case-position");

    await alarm.cancel();
    await check("stand-down", "case-notice");
    await page.goBack();
    await desk.cutApi();
    await page.clock.fastForward(31 * SECOND);
    await check("dead-feed", "console-dead-feed");
  });
}
