CREATE TABLE alarms (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  status text NOT NULL CHECK (status IN
    ('sent', 'received', 'acknowledged', 'verified', 'forwarded', 'closed', 'cancelled')),
  version integer NOT NULL,
  -- Positions are {lat, lon, accuracyM, altitudeM, timestamp}.
  at_press jsonb,
  latest jsonb,
  confirmed jsonb,
  outside_italy boolean,
  near_border boolean NOT NULL,
  called112 boolean NOT NULL,
  tags text[] NOT NULL,
  people_count integer NOT NULL,
  battery_pct integer,
  language text,
  operator_id uuid REFERENCES users,
  forwarded_to text,
  close_reason text,
  press_count integer NOT NULL,
  pressed_again boolean NOT NULL,
  stand_down_pending boolean NOT NULL,
  -- From when it needs an operator. In the future for a case that is being worked.
  attention_at timestamptz,
  pressed_at timestamptz NOT NULL,
  last_pressed_at timestamptz NOT NULL,
  last_contact_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  ended_at timestamptz,
  arrival bigint GENERATED ALWAYS AS IDENTITY,
  CHECK ((ended_at IS NOT NULL) = (status IN ('closed', 'cancelled')))
);
CREATE UNIQUE INDEX one_open_alarm_per_user ON alarms (user_id) WHERE ended_at IS NULL;
CREATE INDEX alarms_by_user ON alarms (user_id);
CREATE INDEX alarms_by_end ON alarms (ended_at);
CREATE INDEX alarms_by_attention ON alarms (attention_at) WHERE attention_at IS NOT NULL;
CREATE INDEX alarms_to_stand_down ON alarms (created_at) WHERE stand_down_pending;

-- Every id that a phone has used. A second press is another name for the open
-- alarm. A row with no alarm is a cancel that overtook its own send.
CREATE TABLE alarm_presses (
  user_id uuid NOT NULL REFERENCES users,
  id uuid NOT NULL,
  alarm_id uuid REFERENCES alarms,
  pressed_at timestamptz,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE alarm_events (
  alarm_id uuid NOT NULL REFERENCES alarms,
  id uuid NOT NULL,
  version integer NOT NULL,
  type text NOT NULL,
  by_user_id uuid NOT NULL REFERENCES users,
  note text,
  position jsonb,
  forwarded_to text,
  close_reason text,
  at timestamptz NOT NULL,
  PRIMARY KEY (alarm_id, id)
);

-- Each press numbers its positions afresh: it may come from another phone.
CREATE TABLE alarm_positions (
  alarm_id uuid NOT NULL REFERENCES alarms,
  press integer NOT NULL,
  seq bigint NOT NULL,
  lat float8 NOT NULL,
  lon float8 NOT NULL,
  accuracy_m float8,
  altitude_m float8,
  at timestamptz NOT NULL,
  PRIMARY KEY (alarm_id, press, seq)
);

CREATE TABLE case_reads (
  alarm_id uuid NOT NULL REFERENCES alarms,
  operator_id uuid NOT NULL REFERENCES users,
  at timestamptz NOT NULL
);
CREATE INDEX case_reads_by_alarm ON case_reads (alarm_id, operator_id, at);

-- Unlogged, so that reading the queue never waits for the disk. A crash empties
-- it, which reads as "no console online" and errs towards paging.
CREATE UNLOGGED TABLE console_polls (
  session_id uuid PRIMARY KEY,
  at timestamptz NOT NULL
);

-- One row for each on-call number. Whoever holds its lock sends the SMS.
CREATE TABLE pagers (
  phone_hash bytea PRIMARY KEY,
  paged_at timestamptz,
  paged_for text[] NOT NULL DEFAULT '{}',
  failed_at timestamptz
);
