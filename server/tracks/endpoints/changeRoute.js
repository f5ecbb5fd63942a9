import {
  route as routeSchema,
  routeChange,
} from "@mountain-rescue/core/schemas/routes";
import { ROUTE_MAX_MS } from "@mountain-rescue/core/track/sampling";

import { oneRow, transaction } from "../../database/sql.js";
import {
  lockOwnRoute,
  presentRoute,
  readDate,
  readName,
  ROUTE,
} from "../routes.js";

const isActive = (status) => status === "recording" || status === "paused";

const updateRoute = oneRow(`
  UPDATE routes SET name = $2, status = $3, ended_at = $4, shared_until = $5
  WHERE id = $1 RETURNING ${ROUTE}`);

/** An ended route never becomes active again, however late a request arrives. */
function statusAfter(route, wanted = route.status, endedAt) {
  if (!endedAt || !isActive(wanted)) return wanted;
  return isActive(route.status) ? "uploaded" : route.status;
}

/** Saying "shared" again does not restart its 12 hours. */
function sharedUntilAfter(route, shared, now) {
  if (shared === undefined) return route.sharedUntil;
  return shared ? (route.sharedUntil ?? new Date(now + ROUTE_MAX_MS)) : null;
}

export default {
  method: "PATCH",
  url: "/routes/:id",
  schema: {
    summary: "Rename, pause, share or end a route",
    body: routeChange,
    response: { 200: routeSchema },
  },
  async handler({ body, db, params, server, session }) {
    const now = server.clock.now();
    const changed = await transaction(db, async (connection) => {
      const route = await lockOwnRoute(connection, params.id, session.userId);
      const name = body.name === undefined ? route.name : readName(body.name);
      const endedAt = body.endedAt
        ? readDate("endedAt", body.endedAt)
        : route.endedAt;
      const status = statusAfter(route, body.status, endedAt);
      const sharedUntil = isActive(status)
        ? sharedUntilAfter(route, body.shared, now)
        : null;
      return updateRoute(
        connection,
        route.id,
        name,
        status,
        endedAt,
        sharedUntil,
      );
    });
    return presentRoute(db, changed, now);
  },
};
