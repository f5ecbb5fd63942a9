import { LOOKS, checkScreen } from "./support/checkScreen.js";
import { expect, test } from "./support/fixtures.js";
import { signIn } from "./support/steps.js";

for (const [look, options] of Object.entries(LOOKS)) {
  test(`the pages follow the browser's permission as it changes (${look})`, async ({
    openPhone,
  }) => {
    const { page, setPermission } = await openPhone({
      ...options,
      permission: "prompt",
    });
    await page.getByTestId("home-alarm").click();
    await expect(page.getByTestId("location-reason")).toBeVisible();
    await checkScreen(page, look, "location-reason");

    await setPermission("denied");
    await expect(page.getByTestId("location-settings")).toBeVisible();
    await checkScreen(page, look, "location-blocked");

    await setPermission("granted");
    await expect(page.getByTestId("alarm-called-yes")).toBeVisible();
    await expect(page.getByText(/46\.4983/).last()).toBeVisible();
  });
}

test("the pretend walk moves without the browser's permission", async ({
  open,
  server,
}) => {
  const { phone } = await server.signIn();
  const { page } = await open("/app?walk=pretend", { permission: "denied" });
  await signIn(page, server, phone);
  await page.getByTestId("home-alarm").click();

  const coordinates = page.getByText(/46\.\d{4}/).last();
  await expect(coordinates).not.toHaveText(await coordinates.textContent());
});
