import { noContent } from "@mountain-rescue/core/schemas/parts";

import { statement, transaction } from "../../database/sql.js";
import { lockOwnRoute } from "../routes.js";

const emptyRoute = statement(`
  WITH points AS (DELETE FROM route_points WHERE route_id = $1)
  UPDATE routes SET deleted_at = $2, name = '', ended_at = NULL, shared_until = NULL,
    point_count = 0, last_point_ms = NULL, figured_points = 0, distance_m = 0, ascent_m = 0, duration_s = 0
  WHERE id = $1`);

export default {
  method: "DELETE",
  url: "/routes/:id",
  schema: { summary: "Delete a route for good", response: { 204: noContent } },
  async handler({ db, params, server, session }, reply) {
    await transaction(db, async (connection) => {
      await lockOwnRoute(connection, params.id, session.userId);
      await emptyRoute(connection, params.id, new Date(server.clock.now()));
    });
    return reply.code(204).send();
  },
};
