import { select, statement } from "../database/sql.js";

const PAGE = 1000;

// A range, not a LIMIT: for a route that its statistics have not met yet, PostgreSQL
// would sort all the remaining points for each page.
const selectPage = statement(`
  SELECT ${select("p", ["seq", "segment", "lat", "lon", "accuracyM", "altitudeM"])}, recorded_ms AS timestamp
  FROM route_points p
  WHERE route_id = $1 AND seq > $2
    AND seq < (SELECT min(seq) + ${PAGE} FROM route_points WHERE route_id = $1 AND seq > $2)
  ORDER BY seq`);

/**
 * A route's points in order, as core takes them. They come a page at a time, since a
 * long route handled in one go would hold up every alarm on this process.
 */
export async function* pointPages(db, routeId) {
  let page = await selectPage(db, routeId, -1);
  while (page.length > 0) {
    yield page;
    page = await selectPage(db, routeId, page.at(-1).seq);
  }
}
