import { list } from "@mountain-rescue/core/schemas/parts";
import { point } from "@mountain-rescue/core/schemas/routes";

import { streamOf } from "../../http/streamOf.js";
import { downloadPages, findOwnRoute } from "../routes.js";

async function* jsonOf(pages) {
  let before = "[";
  for await (const points of pages) {
    for (const one of points)
      one.timestamp = new Date(one.timestamp).toISOString();
    yield before + JSON.stringify(points).slice(1, -1);
    before = ",";
  }
  yield before === "[" ? "[]" : "]";
}

export default {
  method: "GET",
  url: "/routes/:id/points",
  schema: {
    summary: "Read all points of one's own route, by seq",
    response: { 200: list(point) },
  },
  async handler({ db, log, params, session }, reply) {
    const route = await findOwnRoute(db, params.id, session.userId);
    const json = await streamOf(jsonOf(downloadPages(db, route)), log);
    return reply.type("application/json; charset=utf-8").send(json);
  },
};
