import { MINUTE, SECOND } from "@mountain-rescue/core/time";

import { revokeOperator } from "../../server/accounts/operators.js";
import { TRENTINO, listen, raise } from "./consoleSteps.js";
import { expect, test } from "./support/fixtures.js";
import { PHONE } from "./support/openApp.js";
import { pressAndConfirm } from "./support/steps.js";

const setVisibility = (page, state) =>
  page.evaluate((value) => {
    const { document } = globalThis;
    Object.defineProperty(document, "visibilityState", {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event("visibilitychange"));
  }, state);

test("an alarm shows before Start shift, and is received only once it is in view", async ({
  openConsole,
  server,
}) => {
  const { page } = await openConsole({ onShift: false });
  await expect(page.getByTestId("queue-empty")).toBeVisible();
  await setVisibility(page, "hidden");
  const alarm = await raise(server);
  await expect(page.getByTestId("queue-row")).toContainText("New alarm");
  await expect(page).toHaveTitle(/^\(1\) /);
  await page.waitForResponse(/status=open/);
  expect(await alarm.status()).toBe("sent");

  // The red bar names these from the last upwards, one every 2 seconds.
  const later = [];
  while (later.length < 30) later.push(await raise(server));
  const rows = page.getByTestId("queue-row");
  await expect(rows).toHaveCount(31);
  await setVisibility(page, "visible");
  for (const shown of [alarm, later[0], later.at(-1)]) {
    await expect.poll(shown.status).toBe("received");
  }
  expect(await later[7].status()).toBe("sent");
  await rows.nth(8).scrollIntoViewIfNeeded();
  await expect.poll(later[7].status).toBe("received");
  await expect(page.getByTestId("queue-start-shift")).toBeVisible();
});

test("a console cut off in silence says so within 30 seconds, rings, and catches up", async ({
  openConsole,
  server,
}) => {
  const { page, context } = await openConsole({ fakeClock: true });
  const expectRinging = await listen(page);
  await expect(page.getByTestId("console-feed")).toContainText("Live");

  // Requests get no answer and the socket stays open, as behind a dead router.
  await context.route("**/alarms?*", () => {});
  const alarm = await raise(server);
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 30_000));
  await expect(page.getByTestId("console-dead-feed")).toBeVisible();
  await page.clock.resume();
  await expect(page.getByTestId("queue-empty")).toBeHidden();
  await expectRinging(true);
  await page.getByRole("button", { name: "Silence" }).click();
  await expectRinging(false);
  expect(await alarm.status()).toBe("sent");

  await context.unrouteAll({ behavior: "ignoreErrors" });
  await page.clock.fastForward(10 * SECOND);
  await expect(page.getByTestId("queue-row")).toHaveCount(1);
  await expect(page.getByTestId("console-dead-feed")).toBeHidden();
  await expectRinging(true);
});

test("on a phone, a second alarm rings and shows over the open case", async ({
  openConsole,
  server,
}) => {
  const { page } = await openConsole({ viewport: PHONE });
  const expectRinging = await listen(page);
  await raise(server);
  await expectRinging(true);
  await page.getByTestId("queue-row").click();
  await page.getByTestId("case-acknowledge").click();
  await expectRinging(false);

  const second = await raise(server, { profile: { firstName: "Luca" } });
  await expect(page.getByTestId("console-attention")).toContainText("Luca");
  await expectRinging(true);
  await expect.poll(second.status).toBe("received");
  await page.getByTestId("console-attention-open").click();
  await expect(page.getByTestId("case-name")).toHaveText("Luca Rossi");
  await page.getByTestId("header-back").click();
  await expect(page.getByTestId("queue-row")).toHaveCount(2);
});

const clock = { aheadMs: 0, now: () => Date.now() + clock.aheadMs };

test.describe(() => {
  test.use({ serverOptions: { clock } });

  test("an abandoned case, a second press and a late cancel each ring again", async ({
    openConsole,
    server,
  }) => {
    const { page } = await openConsole();
    const expectRinging = await listen(page);
    const notice = page.getByTestId("case-notice");
    const alarm = await raise(server);
    await page.getByTestId("queue-row").click();
    await page.getByTestId("case-acknowledge").click();
    await expectRinging(false);

    clock.aheadMs += 10 * MINUTE;
    await expect(notice).toContainText("No action for 10 minutes");
    await expectRinging(true);
    // The desk's own clock did not move: ages follow the server's.
    await expect(page.getByTestId("queue-row")).toContainText(/1\d:\d\d/);
    await pressAndConfirm(page, "case-verify");
    await pressAndConfirm(page, "case-forward");
    await expectRinging(false);

    await alarm.pressAgain();
    await expect(notice).toContainText("Pressed again");
    await expectRinging(true);
    await expect(page.getByTestId("case-close")).toBeHidden();
    await page.getByTestId("case-acknowledge").click();
    await expectRinging(false);

    await alarm.cancel();
    await expect(notice).toContainText(TRENTINO);
    await expectRinging(true);
    await expect(page.getByTestId("stand-down-row")).toContainText("+39 347");
    await expect(page.getByTestId("case-track")).toContainText("hidden");
    await pressAndConfirm(page, "case-standDown");
    await expectRinging(false);
    await expect(page.getByTestId("ended-row")).toContainText("Cancelled");
  });
});

test("a console whose sound is taken away says so", async ({ openConsole }) => {
  const { page } = await openConsole({ onShift: false });
  await page.evaluate(() => {
    const { prototype } = globalThis.AudioContext;
    const { resume } = prototype;
    prototype.resume = function () {
      globalThis.audio = this;
      return resume.call(this);
    };
  });
  await page.getByTestId("queue-start-shift").click();
  await expect(page.getByTestId("queue-start-shift")).toBeHidden();
  await page.evaluate(() => globalThis.audio.suspend());
  await expect(page.getByTestId("console-muted")).toBeVisible();
  await page.getByRole("button", { name: "Turn sound on" }).click();
  await expect(page.getByTestId("console-muted")).toBeHidden();
});

test("a revoked operator loses the case on screen", async ({
  openConsole,
  server,
}) => {
  const { page, number } = await openConsole();
  await raise(server, { profile: { medicalNotes: "Asthma" } });
  await page.getByTestId("queue-row").click();
  await expect(page.getByText("Asthma")).toBeVisible();
  await revokeOperator(server.db, number);
  await expect(page.getByText("Asthma")).toBeHidden();
  await expect(page.getByTestId("queue-row")).toHaveCount(0);
});
