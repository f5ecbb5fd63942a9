import { float8Array } from "../database/float8Array.js";
import { statement } from "../database/sql.js";

const POINT_FIELDS = [
  "seq",
  "segment",
  "recordedMs",
  "placedMs",
  "lat",
  "lon",
  "accuracyM",
  "altitudeM",
];

// One statement and one commit for many phones' batches. It checks each session,
// locks the routes in a fixed order, and announces only what an operator may watch,
// at most 500 seqs to a notice so that it stays under 8,000 bytes. The
// OFFSET 0 fences keep that check one index look-up a route.
const store = statement(`
  WITH sender AS MATERIALIZED (
    SELECT b.n::integer, b.route_id, (SELECT user_id FROM sessions WHERE id = b.session_id) AS user_id
    FROM unnest($2::uuid[], $3::uuid[]) WITH ORDINALITY AS b (session_id, route_id, n)
  ), batch AS MATERIALIZED (
    SELECT s.n, s.route_id, CASE
        WHEN s.user_id IS NULL THEN 'signedOut'
        WHEN r.deleted IS NULL THEN 'unknown'
        WHEN r.deleted THEN 'deleted'
        ELSE 'stored' END AS outcome
    FROM (SELECT * FROM sender ORDER BY route_id) s
    LEFT JOIN LATERAL (
      SELECT deleted_at IS NOT NULL AS deleted FROM routes
      WHERE id = s.route_id AND user_id = s.user_id FOR NO KEY UPDATE) r ON true
  ), target AS MATERIALIZED (
    SELECT array_agg(CASE WHEN outcome = 'stored' THEN route_id END ORDER BY n) AS routes FROM batch
  ), stored AS (
    INSERT INTO route_points
    SELECT routes[n], seq, segment, recorded_ms, placed_ms, lat, lon, accuracy_m, altitude_m
    FROM target, unnest($4::float8[]::integer[], $5::float8[], $6::float8[], $7::float8[], $8::float8[],
        $9::float8[], $10::float8[], $11::float8[], $12::float8[])
      AS p (n, seq, segment, recorded_ms, placed_ms, lat, lon, accuracy_m, altitude_m)
    WHERE routes[n] IS NOT NULL
    ON CONFLICT DO NOTHING RETURNING route_id, seq, placed_ms
  ), grown AS (
    UPDATE routes r
    SET point_count = point_count + s.count, last_point_ms = greatest(last_point_ms, s.last_ms)
    FROM (SELECT route_id, count(*), max(placed_ms) AS last_ms, array_agg(seq) AS seqs
      FROM stored GROUP BY route_id) s
    WHERE r.id = s.route_id
    RETURNING r.id, s.seqs
  ), announced AS (
    SELECT pg_notify('points', json_build_object('routeId', id, 'seqs', seqs[start:start + 499])::text)
    FROM (SELECT * FROM grown g
      WHERE EXISTS (SELECT FROM watchable_routes($1) w WHERE w.route_id = g.id OFFSET 0) OFFSET 0) g,
      generate_series(1, cardinality(seqs), 500) AS start
  )
  SELECT string_agg(outcome, ' ' ORDER BY n) AS outcomes, (SELECT count(*) FROM announced) FROM batch`);

/** Stores `[{sessionId, routeId, points}]`, and gives each batch's outcome in order. */
export async function storeBatches(db, batches, now) {
  const points = [];
  const batchNumbers = [];
  for (const [index, batch] of batches.entries()) {
    for (const point of batch.points) {
      points.push(point);
      batchNumbers.push(index + 1);
    }
  }
  const [{ outcomes }] = await store(
    db,
    new Date(now),
    batches.map(({ sessionId }) => sessionId),
    batches.map(({ routeId }) => routeId),
    float8Array(batchNumbers),
    ...POINT_FIELDS.map((field) =>
      float8Array(points.map((point) => point[field])),
    ),
  );
  return outcomes.split(" ");
}
