import { randomInt } from "node:crypto";

import { SIGN_IN_CODE_LENGTH } from "@mountain-rescue/core/limits";
import { HOUR, MINUTE } from "@mountain-rescue/core/time";

import { oneRow, statement } from "../database/sql.js";
import { hash } from "./hash.js";

const VALID_MS = 5 * MINUTE;
const TRIES_MAX = 5;

const hashCode = (phone, code) => hash(`${phone} ${code}`);

const insertCode = statement(`
  INSERT INTO sign_in_codes (phone_hash, code_hash, address_hash, created_at)
  VALUES ($1, $2, $3, $4)`);
const lockCodes = statement(`
  SELECT id, code_hash = $2 AS matches, created_at > $3 AS fresh, tries
  FROM sign_in_codes WHERE phone_hash = $1 AND NOT used ORDER BY id FOR UPDATE`);
const markUsed = statement(
  "UPDATE sign_in_codes SET used = true WHERE id = ANY ($1)",
);
const countTry = statement(
  "UPDATE sign_in_codes SET tries = tries + 1 WHERE id = ANY ($1)",
);
const deleteUntried = statement(
  "DELETE FROM sign_in_codes WHERE phone_hash = $1 AND code_hash = $2 AND tries = 0",
);
const deleteOlder = statement(
  "DELETE FROM sign_in_codes WHERE created_at <= $1",
);
const countRequests = oneRow(`
  SELECT count(*) FILTER (WHERE phone_hash = $1) AS "forNumber",
    count(*) FILTER (WHERE address_hash = $2) AS "fromAddress",
    count(*) AS "inTotal"
  FROM sign_in_codes WHERE address_hash IS NOT NULL AND created_at > $3`);

/** A new code. With no `address` it is the command line's, and counts against no limit. */
export async function issueCode(db, phone, now, address) {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    "0",
  );
  const addressHash = address === undefined ? null : hash(address);
  await insertCode(
    db,
    hash(phone),
    hashCode(phone, code),
    addressHash,
    new Date(now),
  );
  return code;
}

/** Takes back a code that could not be sent, so that it uses up no allowance. */
export const withdrawCode = (db, phone, code) =>
  deleteUntried(db, hash(phone), hashCode(phone, code));

/** Uses the code up and gives null, or counts a try and says why it failed. */
export async function redeemCode(connection, phone, code, now) {
  const validSince = new Date(now - VALID_MS);
  const codes = await lockCodes(
    connection,
    hash(phone),
    hashCode(phone, code),
    validSince,
  );
  const live = codes.filter(({ fresh, tries }) => fresh && tries < TRIES_MAX);
  const idsOf = (rows) => rows.map(({ id }) => id);

  if (live.some(({ matches }) => matches)) {
    await markUsed(connection, idsOf(codes));
    return null;
  }
  await countTry(connection, idsOf(live));
  if (codes.some(({ matches, fresh }) => matches && !fresh))
    return "code_expired";
  if (live.length > 0 || codes.length === 0) return "wrong_code";
  return codes.some(({ fresh }) => fresh) ? "too_many_tries" : "code_expired";
}

export const requestsInLastHour = (db, phone, address, now) =>
  countRequests(db, hash(phone), hash(address), new Date(now - HOUR));

export const forgetOldCodes = (db, now) =>
  deleteOlder(db, new Date(now - HOUR));
