/** One account's small JSON values. `write` never rejects: nothing may depend on it. */
export const createDocuments = ({ withSql, userId, log }) => ({
  async read(name) {
    const row = await withSql((sql) =>
      sql.getFirstAsync(
        "SELECT json FROM documents WHERE user_id = ? AND name = ?",
        [userId, name],
      ),
    );
    return row && JSON.parse(row.json);
  },

  write: (name, value) =>
    withSql((sql) =>
      sql.runAsync("INSERT OR REPLACE INTO documents VALUES (?, ?, ?)", [
        userId,
        name,
        JSON.stringify(value),
      ]),
    ).catch(({ message }) => log.error("A write failed", { name, message })),
});
