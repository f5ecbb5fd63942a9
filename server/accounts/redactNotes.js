import { statement } from "../database/sql.js";
import { redactorsFor } from "./redact.js";

// Every note ever written is read. A page at a time, no alarm waits behind them.
const PAGE = 500;
const FIRST_ID = "00000000-0000-0000-0000-000000000000";

const selectFreeText = statement(`
  SELECT alarm_id, id, note, forwarded_to,
    alarm_id IN (SELECT id FROM alarms WHERE user_id = $1) AS own
  FROM alarm_events
  WHERE (alarm_id, id) > ($2, $3) AND (note IS NOT NULL OR forwarded_to IS NOT NULL)
  ORDER BY alarm_id, id LIMIT ${PAGE}`);

const updateFreeText = statement(`
  WITH event AS (
    UPDATE alarm_events SET note = $3, forwarded_to = $4 WHERE alarm_id = $1 AND id = $2)
  UPDATE alarms SET forwarded_to = $4 WHERE id = $1 AND forwarded_to = $5`);

async function redactEvent(connection, event, redact) {
  const [note, body] = [redact(event.note), redact(event.forwarded_to)];
  if (note === event.note && body === event.forwarded_to) return;
  await updateFreeText(
    connection,
    event.alarm_id,
    event.id,
    note,
    body,
    event.forwarded_to,
  );
}

/** Blanks a person in what operators wrote, on anyone's case. */
export async function redactNotes(connection, user) {
  const { inOthersCases, inOwnCases } = redactorsFor(user);
  let last = { alarm_id: FIRST_ID, id: FIRST_ID };
  while (last) {
    const page = await selectFreeText(
      connection,
      user.id,
      last.alarm_id,
      last.id,
    );
    for (const event of page)
      await redactEvent(
        connection,
        event,
        event.own ? inOwnCases : inOthersCases,
      );
    last = page[PAGE - 1];
  }
}
