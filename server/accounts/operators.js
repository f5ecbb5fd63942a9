import { oneRow, select, statement } from "../database/sql.js";

const OPERATOR = select("users", ["phone", "firstName", "lastName"]);

const grant = oneRow(`
  INSERT INTO users (phone, first_name, last_name, role) VALUES ($1, $2, $3, 'operator')
  ON CONFLICT (phone) DO UPDATE SET
    role = 'operator',
    first_name = coalesce($2, users.first_name),
    last_name = coalesce($3, users.last_name)
  RETURNING ${OPERATOR}`);

const revoke = oneRow(
  "UPDATE users SET role = 'user' WHERE phone = $1 AND role = 'operator' RETURNING id",
);

/** Creates the account if the number has none. */
export const grantOperator = (db, phone, { firstName, lastName } = {}) =>
  grant(db, phone, firstName, lastName);

/** Whether the number was an operator's. */
export const revokeOperator = async (db, phone) =>
  Boolean(await revoke(db, phone));

export const listOperators = statement(
  `SELECT ${OPERATOR} FROM users WHERE role = 'operator' ORDER BY phone`,
);
