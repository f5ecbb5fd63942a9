import { alarm as alarmSchema } from "@mountain-rescue/core/schemas/alarms";

import { eraseUnlessInCase } from "../../accounts/erase.js";
import { withUserLocked } from "../../accounts/users.js";
import { notFound, Refusal } from "../../http/errors.js";
import { cancelPress } from "../cancelPress.js";
import { forUser } from "../present.js";

export default {
  method: "POST",
  url: "/alarms/:id/cancel",
  config: { urgent: true },
  schema: {
    summary: "Cancel one's own alarm, even before it arrives",
    response: { 200: alarmSchema },
  },
  handler: ({ db, params, server, session }) =>
    withUserLocked(db, session.userId, async (connection, user) => {
      const now = server.clock.now();
      const { alarm, foreign } = await cancelPress(
        connection,
        user.id,
        params.id,
        now,
      );
      if (!alarm && foreign) throw notFound();
      if (!alarm) return { id: params.id, status: "cancelled" };
      if (alarm.status === "closed") {
        throw new Refusal(
          409,
          "alarm_ended",
          "An operator has already closed this alarm",
        );
      }
      if (user.deletionRequestedAt)
        await eraseUnlessInCase(connection, user, now);
      return forUser(alarm, now);
    }),
};
