import border from "@mountain-rescue/core/data/border.json" with { type: "json" };
import { createBorderCheck } from "@mountain-rescue/core/geo/border";

import { columnOf, statement } from "../database/sql.js";
import { ALARM_FIELDS } from "./alarmRows.js";

const checkBorder = createBorderCheck(border);
const COLUMNS = ALARM_FIELDS.map(columnOf);

// One statement, so one round trip: the alarm, its events, the press that names
// it, and a notice of each event for the sockets of every process.
const save = statement(`
  WITH alarm AS (
    INSERT INTO alarms (${COLUMNS})
    VALUES (${COLUMNS.map((_, index) => `$${index + 5}`)})
    ON CONFLICT (id) DO UPDATE SET ${COLUMNS.slice(2).map((column) => `${column} = excluded.${column}`)}
    WHERE alarms.user_id = excluded.user_id
    RETURNING id, user_id
  ), events AS (
    INSERT INTO alarm_events
    SELECT alarm.id, e.* FROM alarm, json_to_recordset($1) AS e (
      id uuid, version integer, type text, "byUserId" uuid, note text, position jsonb,
      "forwardedTo" text, "closeReason" text, at timestamptz)
  ), press AS (
    INSERT INTO alarm_presses
    SELECT user_id, $2, id, $3 FROM alarm WHERE $2::uuid IS NOT NULL
    ON CONFLICT (user_id, id) DO UPDATE SET alarm_id = excluded.alarm_id, pressed_at = excluded.pressed_at
  )
  SELECT (SELECT count(pg_notify('alarm', notice)) FROM unnest($4::text[]) AS notice) FROM alarm`);

/** The position that rescuers go by. */
export const bestPosition = (alarm) => alarm.confirmed ?? alarm.latest;

function placed(alarm) {
  const position = bestPosition(alarm);
  if (!position) return { ...alarm, outsideItaly: null, nearBorder: false };
  const { inItaly, nearBorder } = checkBorder(position);
  return { ...alarm, outsideItaly: !inItaly, nearBorder };
}

function noticesOf({ id, userId, endedAt }, events) {
  const isNew = events[0]?.type === "raised";
  // An alarm that arrives already cancelled rings nowhere.
  if (isNew && endedAt) return [];
  return events.map(({ status, version }) =>
    JSON.stringify({ id, userId, status, version, isNew }),
  );
}

/** Writes a changed alarm, whose user's row is locked. `press` becomes a name for it. */
export async function saveAlarm(
  connection,
  { unsavedEvents = [], events = [], ...changed },
  press,
) {
  const alarm = placed(changed);
  const [saved] = await save(
    connection,
    JSON.stringify(unsavedEvents),
    press?.id,
    press?.pressedAt,
    noticesOf(alarm, unsavedEvents),
    ...ALARM_FIELDS.map((field) => alarm[field]),
  );
  if (!saved)
    throw new Error("Two people raised an alarm with the same id at once");
  return { ...alarm, events: [...events, ...unsavedEvents] };
}
