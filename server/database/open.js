import { migrate } from "./migrate.js";
import { createPool } from "./pool.js";

/** A connection pool on a migrated database. */
export async function openDatabase(url) {
  await migrate(url);
  return createPool(url, { max: 6 });
}
