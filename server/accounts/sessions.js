import { DAY, HOUR } from "@mountain-rescue/core/time";

import { oneRow, statement } from "../database/sql.js";

// An alarm app may go unopened for years, and must still work then.
const LIFETIME_MS = { device: 3653 * DAY, portal: 12 * HOUR };

const selectRoles = statement(`
  SELECT s.id, u.role
  FROM unnest($1::uuid[]) AS wanted (id)
  JOIN sessions s USING (id)
  JOIN users u ON u.id = s.user_id
  WHERE s.expires_at > $2`);

const insertSession = oneRow(
  "INSERT INTO sessions (user_id, client, expires_at) VALUES ($1, $2, $3) RETURNING id",
);
const deleteDeviceSession = statement(
  "DELETE FROM sessions WHERE user_id = $1 AND client = 'device'",
);
const updateExpiry = statement(
  "UPDATE sessions SET expires_at = $2 WHERE id = $1",
);
const deleteExpired = statement("DELETE FROM sessions WHERE expires_at <= $1");

/** The role of each session that still stands, by its id: the check for HTTP and sockets. */
export async function rolesOf(db, sessionIds, now) {
  const rows = await selectRoles(db, sessionIds, new Date(now));
  return new Map(rows.map(({ id, role }) => [id, role]));
}

/** The session that a token claims, with today's role, or null if it has ended. */
export async function findSession(db, claimed, now) {
  const role = (await rolesOf(db, [claimed.id], now)).get(claimed.id);
  return role ? { ...claimed, role } : null;
}

/** A phone's session replaces the last phone's. A portal's stands beside it. */
export async function startSession(connection, user, client, now) {
  if (client === "device") await deleteDeviceSession(connection, user.id);
  const expiresAt = now + LIFETIME_MS[client];
  const { id } = await insertSession(
    connection,
    user.id,
    client,
    new Date(expiresAt),
  );
  return { id, userId: user.id, role: user.role, client, expiresAt };
}

export async function renewSession(db, session, now) {
  const expiresAt = now + LIFETIME_MS[session.client];
  await updateExpiry(db, session.id, new Date(expiresAt));
  return { ...session, expiresAt };
}

export const forgetExpiredSessions = (db, now) =>
  deleteExpired(db, new Date(now));
