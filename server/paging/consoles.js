import { SECOND } from "@mountain-rescue/core/time";

import { oneRow, statement } from "../database/sql.js";

const ONLINE_MS = 30 * SECOND;
const onlineSince = (now) => new Date(now - ONLINE_MS);

const upsertPoll = statement(`
  INSERT INTO console_polls VALUES ($1, $2)
  ON CONFLICT (session_id) DO UPDATE SET at = excluded.at`);

const countPolls = oneRow(`
  SELECT count(*) FROM console_polls p
  JOIN sessions s ON s.id = p.session_id
  JOIN users u ON u.id = s.user_id AND u.role = 'operator'
  WHERE p.at >= $1`);

const deletePolls = statement("DELETE FROM console_polls WHERE at < $1");

/** A console is online while it reads the queue. An open socket proves nothing. */
export const notePoll = (db, sessionId, now) =>
  upsertPoll(db, sessionId, new Date(now));

export const countConsolesOnline = async (db, now) =>
  (await countPolls(db, onlineSince(now))).count;

export const forgetOldPolls = (db, now) => deletePolls(db, onlineSince(now));
