import { readUuid } from "../http/input.js";
import { statement } from "../database/sql.js";
import { ALARM, EVENTS, nameOf, OLDEST_FIRST, PEOPLE } from "./alarmRows.js";
import { forOperator } from "./present.js";

const SELECT_RECORDS = `
  SELECT ${ALARM}, ${PEOPLE}, ${EVENTS},
    (SELECT coalesce(json_agg(r ORDER BY r.at), '[]') FROM (
      SELECT r.operator_id AS "operatorId", ${nameOf("u")} AS "operatorName", r.at
      FROM case_reads r JOIN users u ON u.id = r.operator_id WHERE r.alarm_id = a.id) r) AS reads
  FROM alarms a`;

const PAGE_SIZE = 2000;

const selectOne = statement(`${SELECT_RECORDS} WHERE a.id = $1`);
const selectPage = statement(`${SELECT_RECORDS}
  WHERE $1::uuid IS NULL
    OR (a.created_at, a.arrival) > (SELECT created_at, arrival FROM alarms WHERE id = $1)
  ${OLDEST_FIRST} LIMIT ${PAGE_SIZE}`);

const recordOf = (row) =>
  Object.assign(forOperator(row, Date.now()), {
    reads: row.reads.map((read) => ({ ...read, at: new Date(read.at) })),
  });

/**
 * A page of alarms, oldest first, each with its events and who read its case:
 * the first page, or the one that follows `afterId`. Past the last, it is empty.
 */
export const listAlarms = async (db, afterId = null) =>
  (await selectPage(db, afterId)).map(recordOf);

/** One alarm as `listAlarms` gives it, or null. */
export const exportAlarm = async (db, id) =>
  (await selectOne(db, readUuid(id))).map(recordOf)[0] ?? null;
