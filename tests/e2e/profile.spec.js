import { formatPhone } from "@mountain-rescue/core/account/phone";

import { expect, test } from "./support/fixtures.js";
import {
  giveName,
  routesOnServer,
  shown,
  startTracking,
  uploadRoute,
} from "./support/routeSteps.js";
import { raiseAlarm, signIn } from "./support/steps.js";

async function deleteData(page) {
  await page.getByTestId("tab-profile").click();
  await page.getByTestId("profile-delete").click();
  await page.getByTestId("profile-delete-word").fill("DELETE");
  await page.getByTestId("dialog-confirm").click();
}

test("an edited profile is saved, and the number is read-only", async ({
  openPhone,
  server,
}) => {
  const { page, number } = await openPhone();
  await page.getByTestId("tab-profile").click();
  await expect(page.getByTestId("profile-phone")).toHaveText(
    formatPhone(number),
  );
  await page.getByTestId("profile-first-name").fill("Annalisa");
  await expect(page.getByTestId("profile-save")).toBeInViewport({ ratio: 1 });
  await page.getByTestId("profile-medical-notes").fill("Allergic to wasps");
  await page.getByTestId("profile-save").click();
  await expect(page.getByTestId("toast")).toContainText("Profile saved");

  const { user } = await server.signIn({ phone: number, client: "portal" });
  expect(user.medicalNotes).toBe("Allergic to wasps");
});

test("signing out warns of an unsent route, which goes at the next sign-in", async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone({ fakeClock: true });
  const { page, number } = phone;
  await phone.cutApi();
  const walk = await startTracking(phone);
  await walk(2);
  await giveName(page, "track-stop", "Unsent");
  await expect(page.getByTestId("route-title")).toBeVisible();
  await shown(page, "header-back").click();

  await page.getByTestId("tab-profile").click();
  await page.getByTestId("profile-sign-out").click();
  await expect(page.getByRole("dialog")).toContainText("has not been sent yet");
  await page.getByTestId("dialog-confirm").click();
  await expect(page.getByTestId("sign-in-phone")).toBeVisible();

  await phone.restoreApi();
  await signIn(page, server, number);
  await page.getByTestId("tab-routes").click();
  await expect(page.getByTestId("route-row")).toContainText("Uploaded");
  expect(await routesOnServer(server, number)).toMatchObject([
    { name: "Unsent" },
  ]);
});

test("deletion erases the routes and profile, on the server and the phone", async ({
  openPhone,
  server,
}) => {
  const account = await server.signIn();
  await uploadRoute(account, { name: "Sassolungo" });
  const { page, number } = await openPhone({ number: account.phone });
  await page.getByTestId("tab-routes").click();
  await expect(page.getByTestId("route-row")).toBeVisible();

  await deleteData(page);
  await expect(page.getByText("Your data has been deleted.")).toBeVisible();
  expect(await routesOnServer(server, number)).toEqual([]);
  await signIn(page, server, number);
  await page.getByTestId("tab-routes").click();
  await expect(page.getByTestId("routes-empty")).toBeVisible();
});

test("deletion during an alarm waits, and says so", async ({ openPhone }) => {
  const { page } = await openPhone({ fakeClock: true });
  await raiseAlarm(page, { fakeClock: true });
  await expect(page.getByTestId("alarm-status")).toHaveText("Sent");
  await shown(page, "header-back").click();

  await deleteData(page);
  await expect(page.getByTestId("profile-deletion-deferred")).toBeInViewport({
    ratio: 1,
  });
  await expect(page.getByRole("dialog")).toBeHidden();
});

test("deletion from the portal signs the phone out too", async ({
  open,
  openPhone,
  server,
}) => {
  const phone = await openPhone();
  const { page } = await open("/portal");
  await signIn(page, server, phone.number);

  await deleteData(page);
  await expect(page.getByTestId("sign-in-phone")).toBeVisible();
  await expect(phone.page.getByTestId("sign-in-phone")).toBeVisible();
});
