import { rescueBody } from "@mountain-rescue/core/schemas/alarms";
import { list } from "@mountain-rescue/core/schemas/parts";

export default {
  method: "GET",
  url: "/rescue-bodies",
  config: { access: "operator" },
  schema: {
    summary: "List every rescue body",
    response: { 200: list(rescueBody) },
  },
  handler: async ({ server }) => server.settings.rescueBodies,
};
