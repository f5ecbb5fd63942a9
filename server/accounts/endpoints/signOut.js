import { noContent } from "@mountain-rescue/core/schemas/parts";

import { statement } from "../../database/sql.js";
import { withUserLocked } from "../users.js";

const endSession = statement(`
  WITH ended AS (DELETE FROM sessions WHERE id = $1 RETURNING user_id, client)
  UPDATE users SET device_id = NULL
  FROM ended WHERE users.id = ended.user_id AND ended.client = 'device'`);

export default {
  method: "POST",
  url: "/auth/sign-out",
  schema: { summary: "End this session", response: { 204: noContent } },
  async handler({ db, session }, reply) {
    await withUserLocked(db, session.userId, (connection) =>
      endSession(connection, session.id),
    );
    return reply.code(204).send();
  },
};
