import { statement } from "../database/sql.js";
import { cancelled } from "./changes.js";
import { lookUpPress } from "./findAlarms.js";
import { saveAlarm } from "./saveAlarm.js";

const rememberCancel = statement(
  "INSERT INTO alarm_presses (user_id, id) VALUES ($1, $2) ON CONFLICT DO NOTHING",
);

/**
 * Cancels the alarm that a user, whose row is locked, knows as `id`, and gives
 * `{alarm, foreign}`. An id not seen yet is remembered, for its send may still arrive.
 */
export async function cancelPress(connection, userId, id, now) {
  const { alarm, foreign } = await lookUpPress(connection, userId, id);
  if (!alarm && !foreign) await rememberCancel(connection, userId, id);
  if (!alarm || alarm.endedAt) return { alarm, foreign };
  return { alarm: await saveAlarm(connection, cancelled(alarm, now)) };
}
