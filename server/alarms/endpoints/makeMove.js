import { refusalOf } from "@mountain-rescue/core/alarm/moves";
import { isUnacknowledged } from "@mountain-rescue/core/alarm/status";
import {
  alarm as alarmSchema,
  move as moveSchema,
} from "@mountain-rescue/core/schemas/alarms";
import { SECOND } from "@mountain-rescue/core/time";

import { eraseAfterCase } from "../../accounts/deferredErasure.js";
import { oneRow, transaction } from "../../database/sql.js";
import { notFound, Refusal } from "../../http/errors.js";
import { moved } from "../changes.js";
import { findCase } from "../findAlarms.js";
import { forOperator } from "../present.js";
import { readMove } from "../readMove.js";
import { saveAlarm } from "../saveAlarm.js";

const MESSAGES = {
  alarm_ended: "The alarm has ended",
  not_acknowledged: "Acknowledge the alarm first",
  already_acknowledged: "The alarm is already acknowledged",
  already_owner: "The case is already yours",
  not_verified: "Verify the position first",
  not_forwarded: "That reason needs a forwarding on record",
  pressed_again: "The caller pressed again. Acknowledge that first",
  no_stand_down_due: "No stand-down is due",
};

// An erased caller's row is locked too, since notes can still be added to their cases.
const lockCaller = oneRow(`
  SELECT u.id, u.deletion_requested_at IS NOT NULL AND u.erased_at IS NULL AS "awaitsErasure"
  FROM users u WHERE u.id = (SELECT user_id FROM alarms WHERE id = $1) FOR NO KEY UPDATE`);

function refusal(code, { operatorName }) {
  if (code !== "owned_by_another")
    return new Refusal(409, code, MESSAGES[code]);
  const ownerName = operatorName ?? "Another operator";
  return new Refusal(409, code, `${ownerName} has this case`, { ownerName });
}

async function apply(connection, id, move, clock) {
  const caller = await lockCaller(connection, id);
  if (!caller) throw notFound();
  const before = await findCase(connection, id);
  if (before.events.some((event) => event.id === move.id))
    return { before, after: before };

  const code = refusalOf(before, move, move.byUserId);
  if (code) throw refusal(code, before);
  const now = clock.now();
  const changed = moved(before, move, now);
  if (changed === before) return { before, after: before };

  await saveAlarm(connection, changed);
  return { before, after: await findCase(connection, id), caller };
}

export default {
  method: "POST",
  url: "/alarms/:id/events",
  config: { access: "operator", urgent: true },
  schema: {
    summary: "Make a move on a case",
    body: moveSchema,
    response: { 200: alarmSchema },
  },
  async handler({ body, db, params, server, session }) {
    const { clock, metrics } = server;
    const move = { ...readMove(body, clock.now()), byUserId: session.userId };
    const { before, after, caller } = await transaction(db, (connection) =>
      apply(connection, params.id, move, clock),
    );
    if (isUnacknowledged(before.status) && after.status === "acknowledged") {
      metrics.timeToAcknowledge.observe(
        (after.updatedAt - after.createdAt) / SECOND,
      );
    }
    if (!after.endedAt || !caller?.awaitsErasure)
      return forOperator(after, clock.now());
    await eraseAfterCase(server, caller.id);
    return forOperator(await findCase(db, params.id), clock.now());
  },
};
