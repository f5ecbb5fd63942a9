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
  query_timeout: 8 * SECOND,
});

// Set once connected, since poolers refuse them as start-up parameters.
const PARAMETERS = {
  lock_timeout: 7 * SECOND,
  idle_in_transaction_session_timeout: 30 * SECOND,
  jit: "off", // Compiling a query takes longer than any of ours runs.
};

/** Takes pg's own options, and PostgreSQL's `parameters` for each connection. */
export function createPool(url, { parameters, ...options }) {
  const setUp = Object.entries({ ...PARAMETERS, ...parameters })
    .map(([name, value]) => `SET ${name} = ${value}`)
    .join(";");
  // A lost connection fails its own queries and leaves the pool. Unheard, its
  // error event would also end the process.
  const ignore = () => {};
  return new pg.Pool({
    ...connectionSettings(url),
    ...options,
    onConnect: (client) => client.on("error", ignore).query(setUp),
  }).on("error", ignore);
}
