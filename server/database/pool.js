import { SECOND } from "@mountain-rescue/core/time";
import pg from "pg";

const { DATE, INT8 } = pg.types.builtins;
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, String); // A Date would shift a birthday with the zone.
types.setTypeParser(INT8, Number);

/** Every wait has an end, so a database that hangs gives a 503 like one that is down. */
export const connectionSettings = (url) => ({
  connectionString: url,
  application_name: "mountain-rescue",
  types,
  keepAlive: true,
  connectionTimeoutMillis: 4 * SECOND,
  lock_timeout: 7 * SECOND,
  query_timeout: 8 * SECOND,
  idle_in_transaction_session_timeout: 30 * SECOND,
});

export function createPool(url, settings) {
  const pool = new pg.Pool({ ...connectionSettings(url), ...settings });
  // A lost connection fails its own queries and leaves the pool. Unheard, its
  // error event would also end the process.
  const ignore = () => {};
  pool.on("error", ignore);
  pool.on("connect", (client) => client.on("error", ignore));
  return pool;
}
