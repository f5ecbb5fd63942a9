const erase = (statements) => async (sql, userId) => {
  await sql.withTransactionAsync(async () => {
    for (const statement of statements) await sql.runAsync(statement, [userId]);
  });
  // The log would otherwise keep the deleted rows readable.
  await sql.execAsync("PRAGMA wal_checkpoint(TRUNCATE)");
};

/** After a deletion. */
export const forgetEverything = erase([
  "DELETE FROM routes WHERE user_id = ?",
  "DELETE FROM documents WHERE user_id = ?",
]);

/** After a sign-out: only the alarm and what the server lacks stay on the phone. */
export const forgetWhatIsSent = erase([
  "DELETE FROM routes WHERE user_id = ? AND synced",
  "DELETE FROM documents WHERE user_id = ? AND name <> 'alarm'",
]);
