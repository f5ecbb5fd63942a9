import { ENDED_STATUSES } from "@mountain-rescue/core/alarm/status";

async function erase(sql, statements) {
  await sql.withTransactionAsync(async () => {
    for (const [text, ...values] of statements)
      await sql.runAsync(text, values);
  });
  // The log would otherwise keep the deleted rows readable.
  await sql.execAsync("PRAGMA wal_checkpoint(TRUNCATE)");
}

/** After a deletion. */
export const forgetEverything = (sql, { userId }) =>
  erase(sql, [
    ["DELETE FROM routes WHERE user_id = ?", userId],
    ["DELETE FROM documents WHERE user_id = ?", userId],
  ]);

/**
 * After a sign-out: only an alarm under way and what the server lacks stay on
 * the phone, labelled with the number that they wait for.
 */
export const forgetWhatIsSent = (sql, { userId, phone }) =>
  erase(sql, [
    ["DELETE FROM routes WHERE user_id = ? AND synced", userId],
    [
      `DELETE FROM documents WHERE user_id = ? AND (
         name <> 'alarm' OR json ->> '$.state.alarm' IS NULL OR
         json ->> '$.state.alarm.status' IN (SELECT value FROM json_each(?)))`,
      userId,
      JSON.stringify(ENDED_STATUSES),
    ],
    [
      `INSERT INTO documents SELECT user_id, 'phone', json_quote(?)
       FROM (SELECT user_id FROM routes UNION SELECT user_id FROM documents)
       WHERE user_id = ?`,
      phone,
      userId,
    ],
  ]);

/** A number that comes back under a new id had its account deleted elsewhere. */
export async function forgetDeletedAccounts(sql, { userId, phone }) {
  const deleted = await sql.getAllAsync(
    `SELECT user_id AS userId FROM documents
     WHERE name = 'phone' AND json = json_quote(?) AND user_id <> ?`,
    [phone, userId],
  );
  for (const account of deleted) await forgetEverything(sql, account);
}
