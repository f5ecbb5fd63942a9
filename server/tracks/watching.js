import { oneRow, statement } from "../database/sql.js";

// All that operators see of anyone's whereabouts, over HTTP or a socket, is read
// here. Route points pass through the migrations' watchable_routes.

const PLACE = `p.lat, p.lon, p.accuracy_m AS "accuracyM", p.altitude_m AS "altitudeM"`;
const ROUTE_POINT = `${PLACE}, p.placed_ms AS ms, p.route_id AS "routeId", p.segment`;
const ALARM_POSITION = `${PLACE}, (extract(epoch FROM p.at) * 1000)::bigint AS ms`;

const WATCHABLE_POINTS = `
  watchable_routes($1) w
  JOIN routes r ON r.id = w.route_id AND r.last_point_ms >= w.since_ms
  JOIN route_points p ON p.route_id = r.id AND p.placed_ms >= w.since_ms`;
const WATCHABLE_POSITIONS = `
  alarm_positions p JOIN alarms a
  ON a.id = p.alarm_id AND a.ended_at IS NULL AND p.at >= a.pressed_at - interval '2 hours'`;

const selectAlarmTrack = statement(`
  SELECT ${ROUTE_POINT}, p.seq FROM ${WATCHABLE_POINTS} WHERE w.alarm_id = $2
  UNION ALL
  SELECT ${ALARM_POSITION}, NULL, NULL, p.seq FROM ${WATCHABLE_POSITIONS} WHERE a.id = $2
  ORDER BY ms, seq`);

const selectSharedTrack = statement(`
  SELECT ${ROUTE_POINT} FROM ${WATCHABLE_POINTS}
  WHERE w.route_id = $2 AND w.alarm_id IS NULL ORDER BY ms, p.seq`);

const selectShared = oneRow(
  "SELECT FROM watchable_routes($1) WHERE route_id = $2 AND alarm_id IS NULL",
);

const selectSharedRoutes = statement(`
  SELECT r.id, r.name, r.started_at AS "startedAt",
    json_build_object('firstName', u.first_name, 'lastName', u.last_name, 'phone', u.phone) AS caller,
    (SELECT to_json(newest) FROM (
      SELECT ${ROUTE_POINT} FROM route_points p WHERE p.route_id = r.id ORDER BY p.seq DESC LIMIT 1
    ) newest WHERE newest.ms >= w.since_ms) AS latest
  FROM watchable_routes($1) w JOIN routes r ON r.id = w.route_id JOIN users u ON u.id = r.user_id
  WHERE w.alarm_id IS NULL ORDER BY r.started_at, r.id`);

// A shared route of someone in an alarm is watchable twice, and sent once.
const selectNewPoints = statement(`
  SELECT DISTINCT ON (p.seq) ${ROUTE_POINT}, w.alarm_id AS "alarmId" FROM ${WATCHABLE_POINTS}
  WHERE w.route_id = $2 AND p.seq = ANY ($3) ORDER BY p.seq, w.alarm_id`);

const selectNewPositions = statement(`
  SELECT ${ALARM_POSITION}, a.id AS "alarmId" FROM ${WATCHABLE_POSITIONS}
  WHERE a.id = $1 AND p.press = $2 AND p.seq = ANY ($3) ORDER BY p.at`);

const present = (row) => ({
  alarmId: row.alarmId ?? undefined,
  routeId: row.routeId ?? undefined,
  segment: row.segment ?? undefined,
  lat: row.lat,
  lon: row.lon,
  accuracyM: row.accuracyM,
  altitudeM: row.altitudeM,
  timestamp: new Date(row.ms).toISOString(),
});

/** Route points and alarm positions as one track, oldest first. */
export const alarmTrack = async (db, alarmId, now) =>
  (await selectAlarmTrack(db, new Date(now), alarmId)).map(present);

/** Null unless the route is shared now. */
export async function sharedTrack(db, routeId, now) {
  if (!(await selectShared(db, new Date(now), routeId))) return null;
  return (await selectSharedTrack(db, new Date(now), routeId)).map(present);
}

export const sharedRoutes = async (db, now) =>
  (await selectSharedRoutes(db, new Date(now))).map((route) => ({
    ...route,
    latest: route.latest && present(route.latest),
  }));

export const newRoutePoints = async (db, { routeId, seqs }, now) =>
  (await selectNewPoints(db, new Date(now), routeId, seqs)).map(present);

export const newAlarmPositions = async (db, { alarmId, press, seqs }) =>
  (await selectNewPositions(db, alarmId, press, seqs)).map(present);
