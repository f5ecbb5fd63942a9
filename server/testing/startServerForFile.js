import { after } from "node:test";

import { createTestClock } from "./createTestClock.js";
import { startTestServer } from "./startTestServer.js";

/** One server, on a clock that stands still, for all the tests of a file. */
export async function startServerForFile(options) {
  const clock = createTestClock();
  const server = await startTestServer({ clock, ...options });
  after(() => server.stop());
  return { clock, server };
}
