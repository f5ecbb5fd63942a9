import { fileURLToPath } from "node:url";

import Postgrator from "postgrator";

import { createPool } from "./pool.js";
import { transaction } from "./sql.js";

const migrationPattern = fileURLToPath(
  new URL("migrations/*.sql", import.meta.url),
);

/** All or nothing, and one process at a time, however many start together. */
export async function migrate(url) {
  const pool = createPool(url, {
    query_timeout: 0,
    parameters: { lock_timeout: 0 },
  });
  try {
    await transaction(pool, async (connection) => {
      await connection.query(
        "SELECT pg_advisory_xact_lock(hashtext('migrations'))",
      );
      await new Postgrator({
        migrationPattern,
        driver: "pg",
        execQuery: (sql) => connection.query(sql),
      }).migrate();
    });
  } finally {
    await pool.end();
  }
}
