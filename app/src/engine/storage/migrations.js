/** Append only: a phone's `user_version` counts the steps that it has run. */
export const MIGRATIONS = [
  `CREATE TABLE documents (
     user_id TEXT NOT NULL,
     name TEXT NOT NULL,
     json TEXT NOT NULL,
     PRIMARY KEY (user_id, name)
   ) WITHOUT ROWID;

   CREATE TABLE routes (
     id TEXT PRIMARY KEY,
     user_id TEXT NOT NULL,
     synced INTEGER NOT NULL,
     json TEXT NOT NULL
   );

   CREATE TABLE points (
     route_id TEXT NOT NULL REFERENCES routes ON DELETE CASCADE,
     seq INTEGER NOT NULL,
     segment INTEGER NOT NULL,
     lat REAL NOT NULL,
     lon REAL NOT NULL,
     accuracy_m REAL,
     altitude_m REAL,
     timestamp REAL NOT NULL,
     uploaded INTEGER NOT NULL,
     PRIMARY KEY (route_id, seq)
   ) WITHOUT ROWID;

   CREATE INDEX points_to_upload ON points (route_id, seq) WHERE uploaded = 0;`,
];
