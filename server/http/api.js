import rateLimit from "@fastify/rate-limit";
import swagger from "@fastify/swagger";
import websocket from "@fastify/websocket";
import { problem } from "@mountain-rescue/core/schemas/parts";
import { MINUTE } from "@mountain-rescue/core/time";

import manifest from "../../package.json" with { type: "json" };
import { socketOptions } from "../realtime/socket.js";
import { authenticate } from "./authenticate.js";
import { acceptJsonBodies } from "./bodies.js";
import { loadEndpoints } from "./endpoints.js";
import { rateLimited } from "./errors.js";

const REQUESTS_PER_MINUTE = 1200;

/** Tells our own answer from a proxy's or a captive portal's, and gives our time. */
export const stamp = (reply, now) =>
  reply.headers({
    "x-mountain-rescue": "1",
    "x-server-time": now,
    "x-content-type-options": "nosniff",
    "cache-control": "no-store",
  });

export async function api(app) {
  app.decorateRequest("db", null);
  app.decorateRequest("session", null);
  acceptJsonBodies(app);
  app.addHook("onRequest", (request, reply, done) => {
    stamp(reply, app.clock.now());
    done();
  });

  await app.register(websocket, socketOptions(app));
  await app.register(swagger, {
    openapi: {
      info: { title: "Mountain Rescue", version: manifest.version },
      components: {
        securitySchemes: { token: { type: "http", scheme: "bearer" } },
      },
      security: [{ token: [] }],
    },
  });
  // By session, since carriers put thousands of phones behind one address.
  await app.register(rateLimit, {
    global: false,
    keyGenerator: (request) => request.session.id,
    errorResponseBuilder: () => rateLimited("Too many requests. Wait a minute"),
  });
  app.addHook("onRequest", authenticate);

  for (const { config = {}, schema, ...endpoint } of await loadEndpoints()) {
    const unlimited = config.public || config.urgent || config.checksOwnSession;
    app.route({
      ...endpoint,
      config: {
        ...config,
        rateLimit: !unlimited && {
          max: REQUESTS_PER_MINUTE,
          timeWindow: MINUTE,
        },
      },
      schema: {
        ...schema,
        ...(config.public && { security: [] }),
        response: { ...schema.response, default: problem },
      },
    });
  }
}
