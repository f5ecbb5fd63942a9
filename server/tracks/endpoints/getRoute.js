import { route } from "@mountain-rescue/core/schemas/routes";

import { findOwnRoute, presentRoute } from "../routes.js";

export default {
  method: "GET",
  url: "/routes/:id",
  schema: { summary: "Read one's own route", response: { 200: route } },
  handler: async ({ db, params, server, session }) =>
    presentRoute(
      db,
      await findOwnRoute(db, params.id, session.userId),
      server.clock.now(),
    ),
};
