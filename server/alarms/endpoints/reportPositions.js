import {
  alarm as alarmSchema,
  positionReport,
} from "@mountain-rescue/core/schemas/alarms";

import { withUserLocked } from "../../accounts/users.js";
import { statement } from "../../database/sql.js";
import { notFound } from "../../http/errors.js";
import { readInteger } from "../../http/input.js";
import { reported } from "../changes.js";
import { lookUpPress } from "../findAlarms.js";
import { forUser } from "../present.js";
import { readAgeMs, readBattery, readPosition } from "../readPress.js";
import { saveAlarm } from "../saveAlarm.js";

// A notice holds at most 8,000 bytes, so it names at most 300 positions.
const insertPositions = statement(`
  WITH stored AS (
    INSERT INTO alarm_positions
    SELECT $1, $2, p.* FROM json_to_recordset($3) AS p (
      seq bigint, lat float8, lon float8, "accuracyM" float8, "altitudeM" float8, timestamp timestamptz)
    ON CONFLICT DO NOTHING RETURNING seq, at
  )
  SELECT json_agg(seq) AS seqs, pg_notify('positions',
    json_build_object('alarmId', $1::uuid, 'press', $2::integer, 'seqs', json_agg(seq))::text)
  FROM (SELECT seq, row_number() OVER (ORDER BY at) / 300 AS part FROM stored) numbered
  GROUP BY part ORDER BY part`);

/** The usable positions by their seq, the first of each. */
function readPositions(sent, now) {
  const positions = new Map();
  for (const fields of sent) {
    const seq = readInteger(fields?.seq, 0, Number.MAX_SAFE_INTEGER);
    const position = readPosition(fields, now - readAgeMs(fields?.ageS));
    if (seq !== null && position && !positions.has(seq))
      positions.set(seq, position);
  }
  return positions;
}

export default {
  method: "POST",
  url: "/alarms/:id/positions",
  config: { access: "device", urgent: true },
  bodyLimit: 512 * 1024,
  schema: {
    summary: "Report positions and battery during an alarm",
    body: positionReport,
    response: { 200: alarmSchema },
  },
  handler: ({ body, db, params, server, session }) =>
    withUserLocked(db, session.userId, async (connection, user) => {
      const now = server.clock.now();
      const { alarm } = await lookUpPress(connection, user.id, params.id);
      if (!alarm) throw notFound();
      if (alarm.endedAt) return forUser(alarm, now);

      const positions = readPositions(body.positions, now);
      const rows = JSON.stringify(
        [...positions].map(([seq, position]) => ({ seq, ...position })),
      );
      const stored = await insertPositions(
        connection,
        alarm.id,
        alarm.pressCount,
        rows,
      );
      const fresh = stored
        .flatMap(({ seqs }) => seqs)
        .map((seq) => positions.get(seq));
      const changed = reported(alarm, fresh, readBattery(body.batteryPct), now);
      return forUser(await saveAlarm(connection, changed), now);
    }),
};
