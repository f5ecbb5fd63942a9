import { boolean, object } from "@mountain-rescue/core/schemas/parts";

import { statement } from "../../database/sql.js";
import { eraseUnlessInCase } from "../erase.js";
import { withUserLocked } from "../users.js";

const noteRequest = statement(`
  UPDATE users SET deletion_requested_at = coalesce(deletion_requested_at, $2) WHERE id = $1`);

export default {
  method: "POST",
  url: "/me/deletion",
  schema: {
    summary: "Erase one's own data: at once, or when a case under way ends",
    response: { 200: object({ deferred: boolean }) },
  },
  handler: ({ db, server, session }) =>
    withUserLocked(db, session.userId, async (connection, user) => {
      const now = server.clock.now();
      await noteRequest(connection, user.id, new Date(now));
      return { deferred: !(await eraseUnlessInCase(connection, user, now)) };
    }),
};
