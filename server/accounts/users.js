import { user } from "@mountain-rescue/core/schemas/accounts";

import { oneRow, select, transaction } from "../database/sql.js";
import { signedOut } from "../http/errors.js";

export const USER = select("users", Object.keys(user.properties));

const SELECT_USER = `SELECT ${USER} FROM users WHERE id = $1 AND erased_at IS NULL`;
const selectUser = oneRow(SELECT_USER);
// Weaker than FOR UPDATE, so that rows which merely refer to the user need not wait.
export const lockUser = oneRow(`${SELECT_USER} FOR NO KEY UPDATE`);

/** Throws if a look-up of the caller found nobody, as after an erasure. */
export function stillSignedIn(found) {
  if (!found) throw signedOut();
  return found;
}

export const findUser = async (db, id) =>
  stillSignedIn(await selectUser(db, id));

/** A transaction that holds the user's row: `work(connection, user)`. */
export const withUserLocked = (pool, id, work) =>
  transaction(pool, async (connection) =>
    work(connection, stillSignedIn(await lockUser(connection, id))),
  );
