import { MINUTE } from "@mountain-rescue/core/time";

import { oneRow, statement } from "../database/sql.js";
import { hash } from "./hash.js";
import { redactorsFor } from "./redact.js";

const findLiveCase = oneRow(`
  SELECT FROM alarms WHERE user_id = $1 AND (ended_at IS NULL OR stand_down_pending)`);

const blankUser = statement(`
  UPDATE users SET phone = NULL, first_name = NULL, last_name = NULL, birth_date = NULL,
    emergency_contact_phone = NULL, medical_notes = NULL, device_id = NULL,
    role = 'user', erased_at = $2
  WHERE id = $1`);

// Routes are locked in the order that ingest locks them, so the two never deadlock.
const deleteBelongings = statement(
  `
  WITH sessions AS (DELETE FROM sessions WHERE user_id = $1),
    codes AS (DELETE FROM sign_in_codes WHERE phone_hash = $2),
    presses AS (DELETE FROM alarm_presses WHERE user_id = $1),
    positions AS (
      DELETE FROM alarm_positions WHERE alarm_id IN (SELECT id FROM alarms WHERE user_id = $1))
  DELETE FROM routes
  WHERE id IN (SELECT id FROM routes WHERE user_id = $1 ORDER BY id FOR UPDATE)`,
  // Years of routes are millions of points.
  { query_timeout: 5 * MINUTE },
);

const selectFreeText = statement(`
  SELECT e.alarm_id, e.id, e.note, e.forwarded_to, a.user_id = $1 AS own
  FROM alarm_events e JOIN alarms a ON a.id = e.alarm_id
  WHERE e.note IS NOT NULL OR e.forwarded_to IS NOT NULL`);

const updateFreeText = statement(`
  WITH event AS (
    UPDATE alarm_events SET note = $3, forwarded_to = $4 WHERE alarm_id = $1 AND id = $2)
  UPDATE alarms SET forwarded_to = $4 WHERE id = $1 AND forwarded_to = $5`);

async function redactNotes(connection, user) {
  const { inOthersCases, inOwnCases } = redactorsFor(user);
  for (const event of await selectFreeText(connection, user.id)) {
    const redact = event.own ? inOwnCases : inOthersCases;
    const [note, body] = [redact(event.note), redact(event.forwarded_to)];
    if (note === event.note && body === event.forwarded_to) continue;
    await updateFreeText(
      connection,
      event.alarm_id,
      event.id,
      note,
      body,
      event.forwarded_to,
    );
  }
}

/**
 * Erases a user whose row is locked, unless rescuers still need to know who they are.
 * Says whether it did. Alarms and their events stay, for legal retention.
 */
export async function eraseUnlessInCase(connection, user, now) {
  if (await findLiveCase(connection, user.id)) return false;
  await blankUser(connection, user.id, new Date(now));
  await deleteBelongings(connection, user.id, hash(user.phone));
  await redactNotes(connection, user);
  return true;
}
