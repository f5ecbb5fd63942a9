import initSqlJs from "sql.js";

let loading;

/** A real, empty SQLite in memory, behind the part of expo-sqlite's async API that the engine uses. */
export async function openTestDatabase() {
  const { Database } = await (loading ??= initSqlJs());
  const db = new Database();

  async function getAllAsync(source, params = []) {
    const statement = db.prepare(source, params);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    getAllAsync,
    getFirstAsync: async (...query) => (await getAllAsync(...query))[0] ?? null,
    execAsync: async (source) => void db.exec(source),
    closeAsync: async () => db.close(),

    async runAsync(source, params = []) {
      db.run(source, params);
      return { changes: db.getRowsModified() };
    },

    async withTransactionAsync(task) {
      db.exec("BEGIN");
      try {
        await task();
        db.exec("COMMIT");
      } catch (error) {
        db.exec("ROLLBACK");
        throw error;
      }
    },
  };
}
