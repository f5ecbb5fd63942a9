import { alarm as alarmSchema } from "@mountain-rescue/core/schemas/alarms";

import { eraseAfterCase } from "../../accounts/deferredErasure.js";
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
  async handler({ db, params: { id }, server, session }) {
    const { alarm, foreign, user } = await withUserLocked(
      db,
      session.userId,
      async (connection, user) => ({
        user,
        ...(await cancelPress(connection, user.id, id, server.clock.now())),
      }),
    );
    if (!alarm && foreign) throw notFound();
    if (!alarm) return { id, status: "cancelled" };
    if (alarm.status === "closed") {
      throw new Refusal(
        409,
        "alarm_ended",
        "An operator has already closed this alarm",
      );
    }
    if (user.deletionRequestedAt) await eraseAfterCase(server, user.id);
    return forUser(alarm, server.clock.now());
  },
};
