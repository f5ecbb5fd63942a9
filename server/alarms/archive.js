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

const selectPage = statement(`${SELECT_RECORDS}
  WHERE a.id = ANY ($1) ${OLDEST_FIRST}`);
const selectIds = statement(`SELECT id FROM alarms a ${OLDEST_FIRST}`);
const PAGE_SIZE = 2000;

const recordsOf = async (db, ids) =>
  (await selectPage(db, ids)).map((row) => ({
    ...forOperator(row, Date.now()),
    reads: row.reads.map((read) => ({ ...read, at: new Date(read.at) })),
  }));

/** Every alarm, oldest first, with its events and who read its case. */
export async function listAlarms(db) {
  const ids = (await selectIds(db)).map(({ id }) => id);
  const records = [];
  // In pages, so that no query of a large archive runs into the time limit.
  for (let start = 0; start < ids.length; start += PAGE_SIZE) {
    records.push(...(await recordsOf(db, ids.slice(start, start + PAGE_SIZE))));
  }
  return records;
}

/** One alarm as `listAlarms` gives it, or null. */
export const exportAlarm = async (db, id) =>
  (await recordsOf(db, [readUuid(id)]))[0] ?? null;
