import assert from "node:assert/strict";
import { once } from "node:events";
import http from "node:http";
import { test } from "node:test";

import { MINUTE } from "@mountain-rescue/core/time";

import { startCommand } from "../testing/commandLine.js";
import { startServerForFile } from "../testing/startServerForFile.js";
import { raise } from "../testing/steps.js";

const ON_CALL = "+393470000001";
// It has no on-call numbers, so only the processes below page.
const { server } = await startServerForFile({ clock: Date });

test(
  "kill -9 in the middle of a page leaves it to the next process",
  { timeout: 2 * MINUTE },
  async (t) => {
    const silentGateway = http.createServer();
    await once(silentGateway.listen(0, "127.0.0.1"), "listening");
    t.after(() => silentGateway.close());
    await raise(await server.signIn());

    for (const life of ["first", "next"]) {
      const command = startCommand(["serve"], {
        PORT: "0",
        DATABASE_URL: server.databaseUrl,
        SMS_GATEWAY_URL: `http://127.0.0.1:${silentGateway.address().port}/?to={to}&text={text}`,
        ON_CALL_PHONES: ON_CALL,
      });
      t.after(() => command.stop("SIGKILL"));
      const [{ url }] = await once(silentGateway, "request");
      await command.stop("SIGKILL");
      assert.ok(url.includes(encodeURIComponent(ON_CALL)), life);
    }
  },
);
