import { oneRow, statement } from "../database/sql.js";
import { ALARM, EVENTS, PEOPLE } from "./alarmRows.js";

/** By its id, with its people and events. */
export const findCase = oneRow(
  `SELECT ${ALARM}, ${PEOPLE}, ${EVENTS} FROM alarms a WHERE a.id = $1`,
);

const selectForPresses = statement(`
  SELECT p.id AS "pressId", p.pressed_at AS "pressAt", ${ALARM}, ${EVENTS}
  FROM alarm_presses p LEFT JOIN alarms a ON a.id = p.alarm_id
  WHERE p.user_id = $1 AND p.id = $2
  UNION ALL
  SELECT NULL, NULL, ${ALARM}, ${EVENTS}
  FROM alarms a
  WHERE (a.user_id = $1 AND a.ended_at IS NULL) OR a.id = $2`);

/**
 * In one round trip: the user's open alarm, and what `id` means to them.
 * - `alarm`: their alarm of that name, if any, and `pressedAt`, when that press was made
 * - `cancelledEarly`: its cancel came before it
 * - `foreign`: it is the id of someone else's alarm
 */
export async function lookUpPress(db, userId, id) {
  const rows = await selectForPresses(db, userId, id);
  const press = rows.find((row) => row.pressId);
  const byId = rows.find((row) => row.id === id);
  const own = byId?.userId === userId ? byId : null;
  return {
    open: rows.find((row) => row.userId === userId && !row.endedAt) ?? null,
    alarm: press?.id ? press : own,
    pressedAt: press?.pressAt,
    cancelledEarly: Boolean(press && !press.id),
    foreign: Boolean(byId && !own),
  };
}
