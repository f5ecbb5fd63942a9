import { MINUTE } from "@mountain-rescue/core/time";

import { oneRow, statement } from "../database/sql.js";
import { hash } from "./hash.js";
import { redactNotes } from "./redactNotes.js";

/** The cases in which rescuers still need to know who the caller is. */
export const LIVE_CASES =
  "alarms WHERE (ended_at IS NULL OR stand_down_pending)";

const findLiveCase = oneRow(`SELECT FROM ${LIVE_CASES} AND user_id = $1`);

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
