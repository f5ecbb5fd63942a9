import { alarm } from "@mountain-rescue/core/schemas/alarms";
import { noContent } from "@mountain-rescue/core/schemas/parts";

import { lookUpPress } from "../findAlarms.js";
import { forUser } from "../present.js";

export default {
  method: "GET",
  url: "/alarms/current",
  config: { urgent: true },
  schema: {
    summary: "Read one's own open alarm",
    response: { 200: alarm, 204: noContent },
  },
  async handler({ db, server, session }, reply) {
    const { open } = await lookUpPress(db, session.userId, null);
    return open ? forUser(open, server.clock.now()) : reply.code(204).send();
  },
};
