let statementCount = 0;

/** A prepared statement, as a function `(db, ...values)` that gives its rows. */
export function statement(text, options) {
  const name = `statement${++statementCount}`;
  return async (db, ...values) =>
    (await db.query({ name, text, values, ...options })).rows;
}

/** Like `statement`, giving the first row, or null. */
export function oneRow(text) {
  const run = statement(text);
  return async (...values) => (await run(...values))[0] ?? null;
}

export const columnOf = (field) =>
  field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** `t.first_name AS "firstName", …` for the fields of the table named `t`. */
export const select = (table, fields) =>
  fields.map((field) => `${table}.${columnOf(field)} AS "${field}"`).join(", ");

/** Runs `work(connection)` in one transaction and gives its result once committed. */
export async function transaction(pool, work) {
  const connection = await pool.connect();
  let broken;
  try {
    await connection.query("BEGIN");
    const result = await work(connection);
    await connection.query("COMMIT");
    return result;
  } catch (error) {
    broken =
      isOutage(error) ||
      (await connection.query("ROLLBACK").then(
        () => false,
        () => true,
      ));
    throw error;
  } finally {
    connection.release(broken);
  }
}

// Connection, read-only, sign-in, missing database, deadlock, resources, locks, shutdown, I/O.
const OUTAGE_STATES = /^(08|25|28|3D|40|53|55|57|58)[0-9A-Z]{3}$/;

/** Whether the database is away or overloaded, so the same request may work later. */
export function isOutage(error) {
  if (error.statusCode) return false;
  if (error.severity) return OUTAGE_STATES.test(error.code);
  const isSystemError = /^E(?!RR_)[A-Z_]+$/.test(error.code);
  // The driver's own failures are plain Errors, with no code.
  const isDriverError =
    error.name === "Error" && /connect|timeout/i.test(error.message);
  return isSystemError || isDriverError;
}
