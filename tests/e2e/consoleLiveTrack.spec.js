import { SECOND } from "@mountain-rescue/core/time";

import { TRENTINO } from "./consoleSteps.js";
import { expect, test } from "./support/fixtures.js";
import { DOLOMITES } from "./support/openApp.js";
import { pressAndConfirm, raiseAlarm } from "./support/steps.js";

const STEPS = 6;
// About 33 m a step, so that the recorder keeps every one.
const southBy = (steps) => ({
  ...DOLOMITES,
  lat: DOLOMITES.lat - steps * 0.0003,
  lon: DOLOMITES.lon + (steps % 2) * 0.0001,
});

test("a recorded walk reaches the operator with its alarm, grows live, and is forwarded", async ({
  openPhone,
  openConsole,
}) => {
  const [phone, { page: desk }] = await Promise.all([
    openPhone({ fakeClock: true }),
    openConsole(),
  ]);
  await phone.page.getByTestId("home-track").click();
  await phone.page.getByTestId("track-start").click();
  await expect(phone.page.getByTestId("track-upload")).not.toContainText(
    "No points",
  );
  const distance = phone.page.getByTestId("route-distance");
  for (let step = 1; step <= STEPS; step += 1) {
    const before = await distance.textContent();
    await phone.page.clock.fastForward(10 * SECOND);
    await phone.moveTo(southBy(step));
    await expect(distance).not.toHaveText(before);
  }
  await phone.page.getByTestId("header-back").click();
  await raiseAlarm(phone.page, { fakeClock: true });

  await desk.getByTestId("queue-row").click();
  const pointCount = async () =>
    Number(
      /(\d+) points/.exec(
        await desk.getByTestId("case-track").textContent(),
      )?.[1],
    );
  await expect.poll(pointCount).toBeGreaterThanOrEqual(STEPS);
  await expect(
    desk.getByTestId("case-map").getByTestId("map-track").first(),
  ).toBeVisible();
  await expect(desk.getByTestId("coordinates-decimal")).toHaveText(
    "46.49650, 11.81060",
  );

  const before = await pointCount();
  // The server dates a position by its age, so one long jump would make it old.
  await expect(async () => {
    await phone.page.clock.fastForward(3 * SECOND);
    await phone.moveTo(southBy(10));
    await expect(desk.getByTestId("coordinates-decimal")).toHaveText(
      "46.49530, 11.81060",
      { timeout: SECOND },
    );
  }).toPass({ intervals: [0] });
  await expect.poll(pointCount).toBeGreaterThan(before);

  await desk.getByTestId("case-acknowledge").click();
  await pressAndConfirm(desk, "case-verify");
  await pressAndConfirm(desk, "case-forward");
  await expect(phone.page.getByTestId("alarm-status")).toContainText(TRENTINO);
});
