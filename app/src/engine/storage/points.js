const COLUMNS = `seq, segment, lat, lon,
  accuracy_m AS accuracyM, altitude_m AS altitudeM, timestamp`;

// One statement for any number of points: each call crosses to native code.
export const insertPoints = (sql, routeId, points, { uploaded }) =>
  sql.runAsync(
    `INSERT OR IGNORE INTO points
     SELECT ?, value ->> 'seq', value ->> 'segment', value ->> 'lat',
       value ->> 'lon', value ->> 'accuracyM', value ->> 'altitudeM',
       value ->> 'timestamp', ?
     FROM json_each(?)`,
    [routeId, Number(uploaded), JSON.stringify(points)],
  );

export const selectPoints = (sql, routeId) =>
  sql.getAllAsync(
    `SELECT ${COLUMNS} FROM points WHERE route_id = ? ORDER BY seq`,
    [routeId],
  );

export const selectPending = (sql, routeId, { limit, newestFirst }) =>
  sql.getAllAsync(
    `SELECT ${COLUMNS} FROM points INDEXED BY points_to_upload
     WHERE route_id = ? AND uploaded = 0
     ORDER BY seq ${newestFirst ? "DESC" : "ASC"} LIMIT ?`,
    [routeId, limit],
  );

/** Gives the number of points that were still pending. */
export async function markUploaded(sql, routeId, seqs) {
  const { changes } = await sql.runAsync(
    `UPDATE points SET uploaded = 1
     WHERE route_id = ? AND uploaded = 0
       AND seq IN (SELECT value FROM json_each(?))`,
    [routeId, JSON.stringify(seqs)],
  );
  return changes;
}

/** Gives the number of points in the route. */
export async function markAllPending(sql, routeId) {
  const { changes } = await sql.runAsync(
    "UPDATE points SET uploaded = 0 WHERE route_id = ?",
    [routeId],
  );
  return changes;
}

export const deletePoints = (sql, routeId) =>
  sql.runAsync("DELETE FROM points WHERE route_id = ?", [routeId]);
