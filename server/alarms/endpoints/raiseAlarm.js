import { randomUUID } from "node:crypto";

import {
  alarm,
  press as pressSchema,
} from "@mountain-rescue/core/schemas/alarms";

import { stillSignedIn } from "../../accounts/users.js";
import { oneRow, transaction } from "../../database/sql.js";
import { cancelPress } from "../cancelPress.js";
import { cancelled, pressedAgain, raised, repeated } from "../changes.js";
import { lookUpPress } from "../findAlarms.js";
import { forUser } from "../present.js";
import { readPress } from "../readPress.js";
import { saveAlarm } from "../saveAlarm.js";

const lockSender = oneRow(`
  SELECT FROM users u JOIN sessions s ON s.user_id = u.id
  WHERE u.id = $1 AND u.erased_at IS NULL AND s.id = $2 FOR NO KEY UPDATE OF u`);

async function storeRepeat(connection, known, body, now) {
  // A copy that the network held back says the press was later than it was. Its
  // position is older by as much, and must not pass for the latest.
  const { pressedAt, statesItsAge } = readPress(body, now);
  const delayMs =
    statesItsAge && known.pressedAt
      ? Math.max(0, pressedAt - known.pressedAt)
      : 0;
  const changed = repeated(known.alarm, readPress(body, now - delayMs), now);
  return changed === known.alarm ? changed : saveAlarm(connection, changed);
}

async function store(connection, userId, body, now) {
  const press = readPress(body, now);
  let known = await lookUpPress(connection, userId, press.id);
  if (known.alarm) return storeRepeat(connection, known, body, now);

  for (const id of press.replaces)
    await cancelPress(connection, userId, id, now);
  if (press.replaces.length > 0)
    known = await lookUpPress(connection, userId, press.id);

  if (known.open && !known.cancelledEarly) {
    return saveAlarm(connection, pressedAgain(known.open, press, now), press);
  }
  const fresh = raised(
    known.foreign ? randomUUID() : press.id,
    userId,
    press,
    now,
  );
  return saveAlarm(
    connection,
    known.cancelledEarly ? cancelled(fresh, now) : fresh,
    press,
  );
}

export default {
  method: "POST",
  url: "/alarms",
  config: { access: "device", urgent: true, checksOwnSession: true },
  schema: {
    summary: "Raise an alarm",
    body: pressSchema,
    response: { 200: alarm },
  },
  // The schema documents the body and refuses none: readPress keeps what it can use.
  attachValidation: true,
  async handler({ body, db, server: { clock, rightOfWay }, session }) {
    const storing = transaction(db, async (connection) => {
      stillSignedIn(await lockSender(connection, session.userId, session.id));
      return store(connection, session.userId, body, clock.now());
    });
    return forUser(await rightOfWay.during(storing), clock.now());
  },
};
