-- A deleted route stays as an empty row, so a late upload cannot bring it back.
CREATE TABLE routes (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  name text NOT NULL,
  status text NOT NULL DEFAULT 'recording',
  started_at timestamptz NOT NULL,
  ended_at timestamptz,
  shared_until timestamptz,
  deleted_at timestamptz,
  point_count integer NOT NULL DEFAULT 0,
  last_point_ms bigint,
  -- The figures are out of date while they cover fewer points than are stored.
  figured_points integer NOT NULL DEFAULT 0,
  distance_m float8 NOT NULL DEFAULT 0,
  ascent_m float8 NOT NULL DEFAULT 0,
  duration_s float8 NOT NULL DEFAULT 0
) WITH (fillfactor = 70); -- Each batch updates its route: spare room keeps that on the page.
CREATE INDEX routes_by_user ON routes (user_id, started_at, id);
CREATE INDEX routes_shared ON routes (shared_until) WHERE shared_until IS NOT NULL;

-- Times are epoch milliseconds: recorded_ms by the phone's clock, placed_ms by ours.
CREATE TABLE route_points (
  route_id uuid NOT NULL REFERENCES routes ON DELETE CASCADE,
  seq integer NOT NULL,
  segment integer NOT NULL,
  recorded_ms bigint NOT NULL,
  placed_ms bigint NOT NULL,
  lat float8 NOT NULL,
  lon float8 NOT NULL,
  accuracy_m float8,
  altitude_m float8,
  PRIMARY KEY (route_id, seq)
);

-- The one rule for what operators may see, over HTTP and sockets alike: which
-- routes, on what grounds, and from when. An open alarm counts its 2 hours back
-- from the press, so the trail does not drain away during a search.
CREATE FUNCTION watchable_routes(at timestamptz)
RETURNS TABLE (route_id uuid, alarm_id uuid, since_ms bigint)
LANGUAGE sql STABLE AS $$
  SELECT r.id, a.id, (extract(epoch FROM a.pressed_at - interval '2 hours') * 1000)::bigint
  FROM routes r JOIN alarms a ON a.user_id = r.user_id AND a.ended_at IS NULL
  UNION ALL
  SELECT r.id, NULL, (extract(epoch FROM at - interval '2 hours') * 1000)::bigint
  FROM routes r WHERE r.shared_until > at
$$;
