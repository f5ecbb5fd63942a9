import { select } from "../database/sql.js";

/** An alarm's stored fields. */
export const ALARM_FIELDS = [
  "id",
  "userId",
  "status",
  "version",
  "atPress",
  "latest",
  "confirmed",
  "outsideItaly",
  "nearBorder",
  "called112",
  "tags",
  "peopleCount",
  "batteryPct",
  "language",
  "operatorId",
  "forwardedTo",
  "closeReason",
  "pressCount",
  "pressedAgain",
  "standDownPending",
  "attentionAt",
  "pressedAt",
  "lastPressedAt",
  "lastContactAt",
  "createdAt",
  "updatedAt",
  "endedAt",
];

export const nameOf = (users) =>
  `nullif(concat_ws(' ', ${users}.first_name, ${users}.last_name), '')`;

// Columns of a query on `alarms a`.

export const ALARM = select("a", ALARM_FIELDS);

export const PEOPLE = `
  (SELECT ${nameOf("u")} FROM users u WHERE u.id = a.operator_id) AS "operatorName",
  (SELECT json_build_object('firstName', first_name, 'lastName', last_name, 'phone', phone)
    FROM users u WHERE u.id = a.user_id) AS caller`;

export const EVENTS = `
  (SELECT coalesce(json_agg(e ORDER BY e.version), '[]') FROM (
    SELECT ${select("e", ["id", "type", "version", "at", "byUserId", "note", "position", "forwardedTo", "closeReason"])},
      (SELECT ${nameOf("u")} FROM users u WHERE u.id = e.by_user_id) AS "byName"
    FROM alarm_events e WHERE e.alarm_id = a.id) e) AS events`;

export const OLDEST_FIRST = "ORDER BY a.created_at, a.arrival";
