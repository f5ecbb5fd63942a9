import { list } from "@mountain-rescue/core/schemas/parts";
import { point } from "@mountain-rescue/core/schemas/routes";

import { findOwnRoute, pointsOf } from "../routes.js";

export default {
  method: "GET",
  url: "/routes/:id/points",
  schema: {
    summary: "Read all points of one's own route, by seq",
    response: { 200: list(point) },
  },
  async handler({ db, params, session }) {
    const route = await findOwnRoute(db, params.id, session.userId);
    const points = await pointsOf(db, route.id);
    return points.map((row) => ({
      ...row,
      timestamp: new Date(row.timestamp),
    }));
  },
};
