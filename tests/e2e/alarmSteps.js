import { test as base } from "./support/fixtures.js";

export const FAKE_CLOCK = { fakeClock: true };
export const NOT_SENT = "Not sent – no data coverage, keep calling 112";

export const statusOf = (page) => page.getByTestId("alarm-status");

export const test = base.extend({
  /** A phone on Home, with a fake clock, and the page of a console on shift. */
  async openBoth({ openPhone, openConsole }, use) {
    await use(async (options) => {
      const [phone, desk] = await Promise.all([
        openPhone({ ...FAKE_CLOCK, ...options }),
        openConsole(),
      ]);
      return { ...phone, desk: desk.page };
    });
  },
});

/** From Home to the hold button. */
export async function openStep2(page) {
  await page.getByTestId("home-alarm").click();
  await page.getByTestId("alarm-called-yes").click();
}

export async function openAlarms(server) {
  const operator = await server.signInOperator();
  return (await operator.request("GET", "/alarms?status=open")).body;
}
