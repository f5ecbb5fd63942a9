import { alarm, queueFilter } from "@mountain-rescue/core/schemas/alarms";
import { list } from "@mountain-rescue/core/schemas/parts";
import { DAY } from "@mountain-rescue/core/time";

import { statement } from "../../database/sql.js";
import { notePoll } from "../../paging/consoles.js";
import { ALARM, OLDEST_FIRST, PEOPLE } from "../alarmRows.js";
import { forOperator } from "../present.js";

const where = (condition) =>
  statement(
    `SELECT ${ALARM}, ${PEOPLE} FROM alarms a WHERE ${condition} ${OLDEST_FIRST}`,
  );
const selectOpen = where("a.ended_at IS NULL");
const selectStandDowns = where("a.stand_down_pending");
const selectEnded = where("a.ended_at > $1");

const LISTS = {
  async open(db, now, session) {
    const rows = await selectOpen(db);
    await notePoll(db, session.id, now);
    return rows;
  },
  standDown: (db) => selectStandDowns(db),
  ended: (db, now) => selectEnded(db, new Date(now - DAY)),
};

export default {
  method: "GET",
  url: "/alarms",
  config: { access: "operator", urgent: true },
  schema: {
    summary:
      "List open alarms, stand-downs due, or those ended in the last 24 hours",
    querystring: queueFilter,
    response: { 200: list(alarm) },
  },
  async handler({ db, query, server, session }) {
    const now = server.clock.now();
    const rows = await LISTS[query.status](db, now, session);
    return rows.map((row) => forOperator(row, now));
  },
};
