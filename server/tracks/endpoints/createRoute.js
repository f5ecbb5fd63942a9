import { newRoute, route } from "@mountain-rescue/core/schemas/routes";

import { statement } from "../../database/sql.js";
import { findOwnRoute, presentRoute, readDate, readName } from "../routes.js";

// The lock waits for an erasure under way, so no route is left behind it.
const insertRoute = statement(`
  INSERT INTO routes (id, user_id, name, started_at)
  SELECT $1, id, $3, $4 FROM users WHERE id = $2 AND erased_at IS NULL FOR KEY SHARE
  ON CONFLICT DO NOTHING`);

export default {
  method: "POST",
  url: "/routes",
  schema: {
    summary: "Start a route. Repeatable",
    body: newRoute,
    response: { 200: route },
  },
  async handler({ body, db, server, session: { userId } }) {
    await insertRoute(
      db,
      body.id,
      userId,
      readName(body.name),
      readDate("startedAt", body.startedAt),
    );
    return presentRoute(
      db,
      await findOwnRoute(db, body.id, userId),
      server.clock.now(),
    );
  },
};
