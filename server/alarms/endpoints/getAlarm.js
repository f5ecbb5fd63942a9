import { profileFields } from "@mountain-rescue/core/schemas/accounts";
import { alarm as alarmSchema } from "@mountain-rescue/core/schemas/alarms";

import { oneRow, select } from "../../database/sql.js";
import { isOperator } from "../../http/authenticate.js";
import { notFound } from "../../http/errors.js";
import { logCaseRead } from "../caseReads.js";
import { findCase, lookUpPress } from "../findAlarms.js";
import { forOperator, forUser } from "../present.js";
import { bestPosition } from "../saveAlarm.js";

const findProfile = oneRow(
  `SELECT ${select("u", ["phone", ...Object.keys(profileFields)])} FROM users u WHERE id = $1`,
);

export default {
  method: "GET",
  url: "/alarms/:id",
  config: { urgent: true },
  schema: {
    summary:
      "Read one's own alarm or, as an operator, a case. That read is logged",
    response: { 200: alarmSchema },
  },
  async handler({ db, params, server, session }) {
    const now = server.clock.now();
    const found = isOperator(session) && (await findCase(db, params.id));
    if (!found) {
      const { alarm } = await lookUpPress(db, session.userId, params.id);
      if (!alarm) throw notFound();
      return forUser(alarm, now);
    }

    await logCaseRead(db, found.id, session.userId, now);
    const position = bestPosition(found);
    return {
      ...forOperator(found, now),
      ...(!found.endedAt && { caller: await findProfile(db, found.userId) }),
      suggestedBodies: position ? server.suggestBodies(position) : [],
    };
  },
};
