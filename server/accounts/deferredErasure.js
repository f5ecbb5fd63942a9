import { statement, transaction } from "../database/sql.js";
import { loggable } from "../http/errors.js";
import { eraseUnlessInCase, LIVE_CASES } from "./erase.js";
import { lockUser } from "./users.js";

const selectDue = statement(`
  SELECT id FROM users
  WHERE deletion_requested_at IS NOT NULL AND erased_at IS NULL
    AND NOT EXISTS (SELECT FROM ${LIVE_CASES} AND user_id = users.id)`);

/**
 * Erases a person who asked for it during a case. It follows the commit that ended the
 * case, so it can neither delay nor undo that. If it fails, the sweep tries again.
 */
export const eraseAfterCase = ({ clock, db, log }, userId) =>
  transaction(db, async (connection) => {
    const user = await lockUser(connection, userId);
    if (user) await eraseUnlessInCase(connection, user, clock.now());
  }).catch((error) => log.warn(loggable(error), "an erasure was interrupted"));

export async function eraseThoseDue(app) {
  for (const { id } of await selectDue(app.db)) await eraseAfterCase(app, id);
}
