import { MINUTE, SECOND } from "@mountain-rescue/core/time";

import { hash } from "../accounts/hash.js";
import { oneRow, statement, transaction } from "../database/sql.js";
import { loggable } from "../http/errors.js";
import { pageText } from "../sms/texts.js";
import { countConsolesOnline } from "./consoles.js";

const REPEAT_MS = 5 * MINUTE;
const RETRY_MS = 10 * SECOND;
const PAGERS_AT_ONCE = 3; // Each holds a database connection while the gateway answers.

// A need is an alarm and the moment its wait began, so a second press pages anew.
const findNeeds = statement(`
  SELECT id || ' ' || extract(epoch FROM attention_at) AS need
  FROM alarms WHERE attention_at <= $1`);

const addPager = statement(`
  INSERT INTO pagers (phone_hash) SELECT $1
  WHERE NOT EXISTS (SELECT FROM pagers WHERE phone_hash = $1)
  ON CONFLICT DO NOTHING`);

const claimPager = oneRow(`
  SELECT FROM pagers
  WHERE phone_hash = $1
    AND (paged_at <= $3 OR NOT paged_for @> $2)
    AND (failed_at IS NULL OR failed_at <= $4)
  FOR UPDATE SKIP LOCKED`);

const notePaged = statement(`
  UPDATE pagers SET paged_for = $2, paged_at = $3, failed_at = NULL WHERE phone_hash = $1`);

const noteFailed = statement(
  "UPDATE pagers SET failed_at = $2 WHERE phone_hash = $1",
);

/**
 * The lock is the pager's, never the alarm's, so a slow gateway holds up no case.
 * The SMS goes before the commit: a crash between the two repeats it, and never loses it.
 */
async function page({ db, log, metrics, sms }, phone, needs, now) {
  const pager = hash(phone);
  await addPager(db, pager);
  await transaction(db, async (connection) => {
    const due = [new Date(now - REPEAT_MS), new Date(now - RETRY_MS)];
    if (!(await claimPager(connection, pager, needs, ...due))) return;
    try {
      await sms.send(phone, pageText(needs.length));
    } catch (error) {
      metrics.smsFailures.inc({ purpose: "page" });
      log.error(loggable(error), "an on-call number could not be paged");
      return noteFailed(connection, pager, new Date(now));
    }
    await notePaged(connection, pager, needs, new Date(now));
  });
}

/** Texts each on-call number about the alarms that have waited too long for an operator. */
export async function pageOnCall(app) {
  const { clock, db, log, settings } = app;
  const now = clock.now();
  const patience = (await countConsolesOnline(db, now))
    ? settings.escalateAfterS * SECOND
    : 0;
  const needs = (await findNeeds(db, new Date(now - patience))).map(
    (row) => row.need,
  );
  if (needs.length === 0) return;

  const phones = settings.onCallPhones.values();
  const pageRest = async () => {
    for (const phone of phones) {
      await page(app, phone, needs, now).catch((error) =>
        log.warn(loggable(error), "a page was interrupted"),
      );
    }
  };
  await Promise.all(Array.from({ length: PAGERS_AT_ONCE }, pageRest));
}
