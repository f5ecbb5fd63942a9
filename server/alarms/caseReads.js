import { MINUTE } from "@mountain-rescue/core/time";

import { statement } from "../database/sql.js";

// A console re-reads the case on show at every change. One line a minute tells the same.
const SAME_READ_MS = MINUTE;

const insertRead = statement(`
  INSERT INTO case_reads SELECT $1, $2, $3
  WHERE NOT EXISTS (
    SELECT FROM case_reads WHERE alarm_id = $1 AND operator_id = $2 AND at > $4)`);

export const logCaseRead = (db, alarmId, operatorId, now) =>
  insertRead(
    db,
    alarmId,
    operatorId,
    new Date(now),
    new Date(now - SAME_READ_MS),
  );
