import { existsSync } from "node:fs";
import path from "node:path";

import { SECOND } from "@mountain-rescue/core/time";

import { grantOperator } from "../accounts/operators.js";
import { BACKLOG, createServer } from "../createServer.js";
import { DEMO_OPERATOR } from "../demo/accounts.js";
import { demoWelcome } from "../demo/welcome.js";
import { readSettings } from "../settings.js";
import { createGatewaySender } from "../sms/gatewaySender.js";
import { createStandInSender } from "../sms/standInSender.js";
import { addressOf } from "./address.js";
import { claimDatabase, withDatabaseUrl, withPool } from "./database.js";
import { SetupError } from "./SetupError.js";
import { pause, watchForStop } from "./stopSignal.js";

const CLUSTER_CHECK_MS = 2 * SECOND;

export async function serve({ demo }) {
  const settings = readSettings(process.env, { demo });
  if (!demo) requireWaysToReachPeople(settings);
  if (!existsSync(path.join(settings.webDir, "index.html"))) {
    console.error(
      `WEB_DIR: no web build in ${settings.webDir}, so only the API works. Run "npm run build".`,
    );
  }

  const stop = watchForStop();
  await withDatabaseUrl(settings, async (databaseUrl, cluster) => {
    await withPool(databaseUrl, async (db) => {
      await claimDatabase(db, settings);
      if (demo) await grantOperator(db, DEMO_OPERATOR.phone, DEMO_OPERATOR);
    });
    const server = await createServer({
      settings: { ...settings, databaseUrl },
      sms: demo
        ? createStandInSender(console.log)
        : createGatewaySender(settings.smsGatewayUrl),
      logger: { level: demo ? "warn" : "info" },
    });
    try {
      const address = await listen(server, settings);
      console.log(demo ? demoWelcome(address) : `Serving ${address}`);
      while (await pause(CLUSTER_CHECK_MS, stop)) {
        // Nobody else would start the private cluster again after a crash.
        await cluster
          ?.revive()
          .catch(({ message }) => server.log.error(message));
      }
    } finally {
      await server.close();
    }
  });
}

function requireWaysToReachPeople({ smsGatewayUrl, onCallPhones }) {
  const problems = [
    !smsGatewayUrl && "SMS_GATEWAY_URL is not set: nobody could sign in.",
    onCallPhones.length === 0 &&
      "ON_CALL_PHONES is not set: nobody would be paged for a waiting alarm.",
  ].filter(Boolean);
  if (problems.length === 0) return;
  throw new SetupError(
    `${problems.join("\n")}\nTo try the service with no settings: mountain-rescue serve --demo`,
  );
}

async function listen(server, { host, port }) {
  await server.ready();
  try {
    await server.listen({ host, port, backlog: BACKLOG });
  } catch (error) {
    const setting = /^(EADDRINUSE|EACCES)$/.test(error.code) ? "PORT" : "HOST";
    throw new SetupError(`${setting}: ${error.message}`);
  }
  return addressOf({ host, port: server.server.address().port });
}
