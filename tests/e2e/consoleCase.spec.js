import { clipboardOf, raise, walk } from "./consoleSteps.js";
import { expect, test } from "./support/fixtures.js";
import { pressAndConfirm } from "./support/steps.js";

const statusOf = (page) => page.getByTestId("case-status");

async function takeCase(page) {
  await page.getByTestId("queue-row").click();
  await page.getByTestId("case-acknowledge").click();
  await expect(statusOf(page)).toHaveText(/Acknowledged · You/);
}

test("two operators race for a case: one owns it, and the other may take over", async ({
  openConsole,
  server,
}) => {
  const [sara, paolo] = await Promise.all(
    ["Sara", "Paolo"].map(
      async (firstName) => (await openConsole({ profile: { firstName } })).page,
    ),
  );
  const alarm = await raise(server);
  await expect.poll(alarm.status).toBe("received");
  await sara.getByTestId("queue-row").click();
  await paolo.getByTestId("queue-row").click();

  // Paolo presses first, and his request is slower.
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await paolo.route("**/events", (route) =>
    released.then(() => route.continue()),
  );
  await paolo.getByTestId("case-acknowledge").click();
  await sara.getByTestId("case-acknowledge").click();
  await expect(statusOf(sara)).toHaveText(/You/);
  release();

  await expect(paolo.getByText("Sara Bianchi has this case")).toBeVisible();
  await expect(paolo.getByTestId("case-verify")).toBeHidden();
  await pressAndConfirm(paolo, "case-takeover");
  await expect(paolo.getByTestId("case-verify")).toBeVisible();
  await expect(statusOf(sara)).toHaveText(/Paolo Bianchi/);
  await expect(sara.getByTestId("case-event").first()).toContainText(
    "Taken overPaolo Bianchi",
  );
});

test("a corrected position drives the suggestion, the coordinates and the handover", async ({
  openConsole,
  server,
}) => {
  const { page } = await openConsole();
  await raise(server);
  await takeCase(page);
  await page.getByTestId("case-verify").click();
  await page.getByTestId("verify-corrected").click();

  const field = page.getByTestId("verify-coordinates");
  await page.getByTestId("verify-map").click({ position: { x: 120, y: 120 } });
  await expect(field).toHaveValue(/^46\.\d{5}, 11\.\d{5}$/);
  await field.fill("12,1357 46,5405");
  await page.getByTestId("dialog-confirm").click();
  await expect(
    page.getByTestId("verify-dialog").getByRole("alert"),
  ).toContainText(/latitude/i);
  await field.fill("46,5405 12,1357");
  await expect(page.getByTestId("verify-reading")).toContainText(
    "km from the phone",
  );
  await page.getByTestId("dialog-confirm").click();

  await expect(page.getByTestId("case-drift")).toBeVisible();
  await page.getByTestId("coordinates-ddm").click();
  await expect.poll(() => clipboardOf(page)).toBe("46°32.430′ N, 12°08.142′ E");

  await page.getByTestId("case-forward").click();
  await expect(page.getByTestId("body-choice").first()).toContainText("Veneto");
  await expect(page.getByTestId("body-choice").first()).toBeChecked();
  await page.getByTestId("dialog-copy-handover").click();
  await expect
    .poll(() => clipboardOf(page))
    .toMatch(/Confirmed position: .*Cortina.*\nDecimal: 46.54050, 12.13570/);

  await page.getByTestId("body-all").click();
  await page.getByTestId("body-search").fill("aiut");
  await page.getByRole("radio", { name: "Aiut Alpin" }).click();
  await page.getByTestId("dialog-confirm").click();
  await expect(page.getByTestId("case-event").first()).toContainText(
    "Forwarded to Aiut Alpin Dolomites",
  );
});

test("a note outlives a reload, a lost reply and the end of the case, and is stored once", async ({
  openConsole,
  server,
}) => {
  const { page } = await openConsole();
  const alarm = await raise(server);
  await takeCase(page);
  const field = page.getByTestId("case-note");
  await field.fill("Red jacket, below the path");
  await page.reload();
  await expect(page).toHaveURL(`${server.url}/portal/alarms/${alarm.id}`);
  await expect(field).toHaveValue("Red jacket, below the path");

  await page.route(
    "**/events",
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await page.getByTestId("case-add-note").click();
  await expect(page.getByText("cannot be reached")).toBeVisible();
  await page.getByTestId("case-add-note").click();
  await expect(field).toHaveValue("");
  await expect(
    page.getByTestId("case-event").filter({ hasText: "Red jacket" }),
  ).toHaveCount(1);

  await page.getByTestId("case-verify").click();
  await page.getByTestId("dialog-note").fill("Says she can walk");
  await alarm.cancel();
  await page.getByTestId("dialog-confirm").click();
  await expect(page.getByText("This alarm has ended")).toBeVisible();
  await page.getByTestId("dialog-dismiss").click();
  await expect(field).toHaveValue("Says she can walk");
});

test("names and notes that look like markup stay text", async ({
  openConsole,
  server,
}) => {
  const markup = (word) => `<img src=x id=injected>${word} & {{x}} $t(appName)`;
  const { page } = await openConsole({
    profile: { firstName: markup("operator") },
  });
  await raise(server, {
    profile: { firstName: markup("name"), medicalNotes: markup("medical") },
  });
  await takeCase(page);
  await page.getByTestId("case-verify").click();
  await page.getByTestId("verify-described").click();
  await page.getByTestId("dialog-note").fill(markup("place"));
  await page.getByTestId("dialog-confirm").click();
  await page.getByTestId("case-forward").click();
  await page.getByTestId("body-all").click();
  await page.getByTestId("body-other").click();
  await page.getByTestId("body-other-name").fill(markup("body"));
  await page.getByTestId("dialog-confirm").click();

  for (const word of ["operator", "name", "medical", "place", "body"]) {
    await expect(page.getByTestId("case")).toContainText(markup(word));
  }
  await expect(page.getByTestId("queue-row")).toContainText(markup("name"));
  await expect(page.locator("#injected")).toHaveCount(0);
});

test("a keyboard alone takes a case from the queue to closed", async ({
  openConsole,
  server,
}) => {
  const { page } = await openConsole({ onShift: false });
  const alarm = await raise(server);
  async function tabToAndPress(testId, key = "Enter") {
    const target = page.getByTestId(testId).first();
    await target.waitFor();
    for (let tabs = 0; tabs < 12; tabs += 1) {
      if (await target.evaluate((element) => element.matches(":focus"))) break;
      await page.keyboard.press("Tab");
    }
    await expect(target).toBeFocused();
    await page.keyboard.press(key);
  }

  await tabToAndPress("queue-start-shift");
  await tabToAndPress("queue-row");
  await tabToAndPress("case-acknowledge");
  for (const step of ["case-verify", "case-forward"]) {
    await expect(page.getByTestId(step)).toBeFocused();
    await page.keyboard.press("Enter");
    await tabToAndPress("dialog-confirm");
  }
  await expect(page.getByTestId("case-close")).toBeFocused();
  await page.keyboard.press("Enter");
  await tabToAndPress("close-reason-rescued", "Space");
  await tabToAndPress("dialog-confirm");
  await expect.poll(alarm.status).toBe("closed");
});

test("a shared route shows until the sharing ends, and then is not permitted", async ({
  openConsole,
  server,
}) => {
  const { share } = await walk(server, { shared: true });
  const { page } = await openConsole();
  await page.getByTestId("shared-row").click();
  await expect(page.getByTestId("case-track")).toContainText("240 points");
  await share(false);
  await page.reload();
  await expect(page.getByText("Not permitted")).toBeVisible();
  await page.getByRole("button", { name: "Back to the queue" }).click();
  await expect(page).toHaveURL(`${server.url}/portal`);

  await page.goto(`${server.url}/portal/alarms/no-such-case`);
  await expect(page.getByText("Not found")).toBeVisible();
});

test("signing out warns of open cases", async ({ openConsole, server }) => {
  const { page } = await openConsole();
  await raise(server);
  await takeCase(page);
  await page.getByTestId("console-sign-out").click();
  await expect(page.getByText("You still have 1 open case")).toBeVisible();
  await page.getByTestId("dialog-confirm").click();
  await expect(page.getByTestId("sign-in-phone")).toBeVisible();
});
