-- Keeps a demo and a real service from ever sharing a database.
CREATE TABLE database_purpose (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  demo boolean NOT NULL
);

-- Signs tokens unless JWT_SECRET is set, so a redeployment signs nobody out.
CREATE TABLE signing_key (secret text NOT NULL);
INSERT INTO signing_key VALUES (concat(gen_random_uuid(), gen_random_uuid(), gen_random_uuid()));

-- An erased account stays as an empty row, which its alarms still refer to.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  phone text UNIQUE,
  first_name text,
  last_name text,
  birth_date date,
  emergency_contact_phone text,
  medical_notes text,
  role text NOT NULL DEFAULT 'user' CHECK (role IN ('user', 'operator')),
  device_id text,
  created_at timestamptz NOT NULL DEFAULT now(),
  deletion_requested_at timestamptz,
  erased_at timestamptz
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  client text NOT NULL CHECK (client IN ('device', 'portal')),
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);
CREATE INDEX sessions_by_expiry ON sessions (expires_at);
CREATE UNIQUE INDEX one_device_per_user ON sessions (user_id) WHERE client = 'device';

-- Whatever ends a session or changes a role, every server process hears of it.
CREATE FUNCTION announce_access_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('access', json_build_object('userId', to_jsonb(OLD) ->> TG_ARGV[0])::text);
  RETURN NULL;
END $$;
CREATE TRIGGER session_ended AFTER DELETE ON sessions
  FOR EACH ROW EXECUTE FUNCTION announce_access_change('user_id');
CREATE TRIGGER role_changed AFTER UPDATE OF role ON users
  FOR EACH ROW WHEN (OLD.role <> NEW.role) EXECUTE FUNCTION announce_access_change('id');

-- One row for each code. Kept for an hour, since the rows are also the rate limits.
CREATE TABLE sign_in_codes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  phone_hash bytea NOT NULL,
  code_hash bytea NOT NULL,
  address_hash bytea, -- null for a code made on the command line
  tries integer NOT NULL DEFAULT 0,
  used boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX sign_in_codes_by_phone ON sign_in_codes (phone_hash);
