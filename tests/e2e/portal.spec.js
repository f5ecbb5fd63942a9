import { randomUUID } from "node:crypto";

import { formatPhone } from "@mountain-rescue/core/account/phone";

import { expect, test } from "./support/fixtures.js";
import { TABLET } from "./support/openApp.js";
import {
  exportGpx,
  giveName,
  openRoute,
  shown,
  uploadRoute,
} from "./support/routeSteps.js";
import { pressAndConfirm, raiseAlarm, signIn } from "./support/steps.js";

test("the portal edits routes beside a phone, which stays signed in", async ({
  open,
  openPhone,
  server,
}) => {
  const account = await server.signIn();
  await uploadRoute(account, { name: "Sassolungo" });
  await uploadRoute(account, { name: "Mistake" });
  const phone = await openPhone({ number: account.phone, fakeClock: true });
  const { page } = await open("/portal", { viewport: TABLET });
  await signIn(page, server, account.phone);

  await openRoute(page, "Mistake");
  await pressAndConfirm(page, "route-delete");
  await openRoute(page, "Sassolungo");
  await expect(page.getByTestId("route-chart")).toBeVisible();
  await giveName(page, "route-rename", "Giro del Sassolungo");
  await expect(page.getByTestId("route-title")).toHaveText(
    "Giro del Sassolungo",
  );
  expect((await exportGpx(page)).segments[0]).toHaveLength(450);

  await phone.page.getByTestId("tab-routes").click();
  await expect(phone.page.getByTestId("route-row")).toHaveText([
    /Giro del Sassolungo/,
  ]);
  await shown(page, "header-back").click();
  await page.getByTestId("tab-profile").click();
  await page.getByTestId("profile-sign-out").click();
  await expect(page.getByTestId("sign-in-phone")).toBeVisible();

  await phone.page.getByTestId("tab-home").click();
  await raiseAlarm(phone.page, { fakeClock: true });
  await expect(phone.page.getByTestId("alarm-status")).toHaveText("Sent");
});

test("links, reload and back work, with none of the phone's code", async ({
  open,
  server,
}) => {
  const account = await server.signIn();
  const id = await uploadRoute(account, { name: "Sassolungo" });
  const { page } = await open(`/portal/routes/${id}`, { viewport: TABLET });
  const title = page.getByTestId("route-title");
  const requested = [];
  page.on("request", (request) => requested.push(request.url()));

  await signIn(page, server, account.phone);
  await expect(title).toHaveText("Sassolungo");
  await page.reload();
  await expect(title).toHaveText("Sassolungo");

  await shown(page, "header-back").click();
  await expect(page).toHaveURL(/\/portal\/?$/);
  await page.getByTestId("route-row").click();
  await expect(page).toHaveURL(`${server.url}/portal/routes/${id}`);
  await page.goBack();
  await expect(title).toBeHidden();
  await page.getByTestId("tab-profile").click();
  await expect(page).toHaveURL(/\/portal\/profile$/);
  await page.reload();
  await expect(page.getByTestId("profile-phone")).toHaveText(
    formatPhone(account.phone),
  );

  expect(requested.filter((url) => /PhoneRoot|\.wasm/.test(url))).toEqual([]);
});

test("a link to no route, or to someone else's, says so", async ({
  open,
  server,
}) => {
  const theirs = await uploadRoute(await server.signIn(), { name: "Private" });
  const { page } = await open("/portal");
  await signIn(page, server, (await server.signIn()).phone);

  for (const id of [theirs, randomUUID(), "nonsense"]) {
    await page.goto(`${server.url}/portal/routes/${id}`);
    await expect(page.getByTestId("route-missing")).toBeVisible();
  }
  await page.getByTestId("route-missing").getByRole("button").click();
  await expect(page.getByTestId("routes-empty")).toContainText(
    "No routes yet – start Track me",
  );
  await page.goto(`${server.url}/portal/no/such/page`);
  await expect(page.getByTestId("routes-empty")).toBeVisible();
});

test("a change that the portal cannot save is shown, and what was typed stays", async ({
  open,
  server,
}) => {
  const account = await server.signIn();
  await uploadRoute(account, { name: "Sassolungo" });
  const { page, cutApi, restoreApi } = await open("/portal");
  await signIn(page, server, account.phone);
  await openRoute(page, "Sassolungo");

  await cutApi();
  await giveName(page, "route-rename", "Sassopiatto");
  await expect(page.getByRole("alert")).toContainText("cannot be reached");
  await restoreApi();
  await page.getByTestId("dialog-confirm").click();
  await expect(page.getByTestId("route-title")).toHaveText("Sassopiatto");
});

test("someone new fills in their profile on the portal", async ({
  open,
  server,
}) => {
  const { page } = await open("/portal", { viewport: TABLET });
  await signIn(page, server, server.newPhone());
  await page.getByTestId("profile-first-name").fill("Anna");
  await page.getByTestId("profile-last-name").fill("Rossi");
  await page.getByTestId("profile-birth-date").fill("1990-05-01");
  await page.getByTestId("privacy-link").click();
  await expect(page.getByTestId("privacy-screen")).toContainText("GeoNames");
  await page.goBack();

  await page.getByTestId("profile-save").click();
  await expect(page.getByTestId("routes-empty")).toBeVisible();
});
