import { list } from "@mountain-rescue/core/schemas/parts";
import { sharedRoute } from "@mountain-rescue/core/schemas/routes";

import { sharedRoutes } from "../watching.js";

export default {
  method: "GET",
  url: "/shared-routes",
  config: { access: "operator" },
  schema: {
    summary: "List the routes being shared now",
    response: { 200: list(sharedRoute) },
  },
  handler: ({ db, server }) => sharedRoutes(db, server.clock.now()),
};
