import provinces from "@mountain-rescue/core/data/provinces.json" with { type: "json" };
import { createBodySuggester } from "@mountain-rescue/core/rescue/bodies";
import { SECOND } from "@mountain-rescue/core/time";
import Fastify, { LogController } from "fastify";

import { createTokens } from "./accounts/tokens.js";
import { createRightOfWay } from "./alarms/rightOfWay.js";
import { openDatabase } from "./database/open.js";
import { createPool } from "./database/pool.js";
import { api, stamp } from "./http/api.js";
import { drainOnClose } from "./http/drain.js";
import { notFound, sendError } from "./http/errors.js";
import { closeStrayUpgrades } from "./http/strayUpgrades.js";
import { createMetrics } from "./monitoring/metrics.js";
import { startRealtime } from "./realtime/startRealtime.js";
import { startSweeping } from "./sweep.js";
import { createIngest } from "./tracks/ingest.js";
import webPlugin from "./web/plugin.js";

const BODY_LIMIT_BYTES = 64 * 1024;
/** For `listen`. After an outage every phone reconnects at once; Node's default queue is 511. */
export const BACKLOG = 4096;

/** The whole service, migrated and not yet listening. `close()` stops it gracefully. */
export async function createServer({
  settings,
  clock = Date,
  sms,
  logger = false,
}) {
  const refuse = (error, request, reply) =>
    sendError(error, request, stamp(reply, clock.now()));
  const app = Fastify({
    logger,
    logController: new LogController({ disableRequestLogging: true }),
    // With no request log to match ids against, a logger for each request is only cost.
    childLoggerFactory: (parent) => parent,
    trustProxy: settings.trustProxy,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 60 * SECOND,
    // An alarm that reaches a stopping server is still stored.
    return503OnClosing: false,
    frameworkErrors: refuse,
  });
  app.setErrorHandler(refuse);
  app.setNotFoundHandler((request, reply) =>
    refuse(notFound(), request, reply),
  );

  const db = await openDatabase(settings.databaseUrl);
  const alarmDb = createPool(settings.databaseUrl, { min: 3, max: 6 });
  app.decorate("settings", settings);
  app.decorate("clock", clock);
  app.decorate("sms", sms);
  app.decorate(
    "suggestBodies",
    createBodySuggester(provinces, settings.rescueBodies),
  );
  app.decorate("rightOfWay", createRightOfWay());
  app.decorate("db", db);
  app.decorate("alarmDb", alarmDb);
  // Close hooks run last to first, so the pools outlive all that uses them.
  app.addHook("onClose", () => Promise.all([db.end(), alarmDb.end()]));

  try {
    app.decorate("tokens", await createTokens(alarmDb, settings.jwtSecret));
    app.decorate("metrics", createMetrics(app));
    app.decorate("ingest", createIngest(app));
    app.decorate("realtime", await startRealtime(app));
    app.decorate("sweep", startSweeping(app));
    drainOnClose(app);
    closeStrayUpgrades(app);
    await app.register(api);
    await app.register(webPlugin, { settings });
  } catch (error) {
    await app.close();
    throw error;
  }
  return app;
}
