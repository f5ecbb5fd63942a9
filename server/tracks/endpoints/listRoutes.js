import { list } from "@mountain-rescue/core/schemas/parts";
import { route, routePage } from "@mountain-rescue/core/schemas/routes";

import { statement } from "../../database/sql.js";
import { presentRoute, ROUTE } from "../routes.js";

const selectPage = statement(`
  SELECT ${ROUTE} FROM routes
  WHERE user_id = $1 AND deleted_at IS NULL AND ($2::uuid IS NULL OR
    (started_at, id) < (SELECT started_at, id FROM routes WHERE id = $2 AND user_id = $1))
  ORDER BY started_at DESC, id DESC LIMIT $3`);

export default {
  method: "GET",
  url: "/routes",
  schema: {
    summary: "List one's own routes, newest first",
    querystring: routePage,
    response: { 200: list(route) },
  },
  async handler({ db, query, server, session }) {
    const routes = [];
    for (const row of await selectPage(
      db,
      session.userId,
      query.before,
      query.limit,
    )) {
      routes.push(await presentRoute(db, row, server.clock.now()));
    }
    return routes;
  },
};
