import { test as base, expect } from "@playwright/test";

import { startTestDatabase } from "../../../server/testing/startTestDatabase.js";
import { startTestServer } from "../../../server/testing/startTestServer.js";
import { TABLET, openApp } from "./openApp.js";
import { signIn } from "./steps.js";

export { expect };

export const test = base.extend({
  /** Settings and a clock for this test's server, through `test.use`. */
  serverOptions: [{}, { option: true }],

  cluster: [
    async ({}, use) => {
      const cluster = await startTestDatabase();
      await use(cluster);
      await cluster.stop();
    },
    { scope: "worker" },
  ],

  /** A real server on a database of its own. */
  async server({ cluster, serverOptions }, use) {
    const server = await startTestServer({
      ...serverOptions,
      databaseUrl: await cluster.addDatabase(),
    });
    await use(server);
    await server.stop();
  },

  /** Opens a path, signed out, in a browser context of its own. See `openApp`. */
  async open({ browser, server }, use) {
    const devices = [];
    await use(async (path, options) => {
      const device = await openApp(browser, server.url + path, options);
      devices.push(device);
      return device;
    });
    await Promise.all(devices.map(({ context }) => context.close()));
    expect(devices.flatMap(({ faults }) => faults)).toEqual([]);
  },

  /** The phone app on Home, for a new person with a profile or for `number`. */
  async openPhone({ open, server }, use) {
    await use(async ({ number, profile, ...options } = {}) => {
      number ??= (await server.signIn({ profile })).phone;
      const phone = await open("/app", options);
      await signIn(phone.page, server, number);
      await expect(phone.page.getByTestId("home-alarm")).toBeAttached();
      return { ...phone, number };
    });
  },

  /** A new operator's console, with the shift started unless `onShift` is false. */
  async openConsole({ open, server }, use) {
    await use(async ({ onShift = true, profile, ...options } = {}) => {
      const { phone: number } = await server.signInOperator({ profile });
      const desk = await open("/portal", { viewport: TABLET, ...options });
      await signIn(desk.page, server, number);
      if (onShift) await desk.page.getByTestId("queue-start-shift").click();
      return { ...desk, number };
    });
  },
});
