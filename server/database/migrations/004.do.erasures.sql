-- The sweep asks every few seconds who still waits to be erased.
CREATE INDEX users_to_erase ON users (id)
  WHERE deletion_requested_at IS NOT NULL AND erased_at IS NULL;
