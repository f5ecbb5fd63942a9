import { readRouteName } from "@mountain-rescue/core/track/routeName";
import { addPoint, emptyFigures } from "@mountain-rescue/core/track/figures";

import { oneRow, select, statement } from "../database/sql.js";
import { invalid, notFound, Refusal } from "../http/errors.js";
import { readText, readTime } from "../http/input.js";
import { pointPages } from "./pointPages.js";

export const ROUTE = select("routes", [
  "id",
  "userId",
  "name",
  "status",
  "startedAt",
  "endedAt",
  "sharedUntil",
  "deletedAt",
  "pointCount",
  "figuredPoints",
  "distanceM",
  "ascentM",
  "durationS",
]);

const SELECT_OWN = `SELECT ${ROUTE} FROM routes WHERE id = $1 AND user_id = $2`;
const selectOwn = oneRow(SELECT_OWN);
const selectOwnLocked = oneRow(`${SELECT_OWN} FOR NO KEY UPDATE`);

const updateFigures = statement(`
  UPDATE routes SET figured_points = $2, distance_m = $3, ascent_m = $4, duration_s = $5
  WHERE id = $1 AND figured_points < $2 AND deleted_at IS NULL`);

export const routeDeleted = () =>
  new Refusal(410, "route_deleted", "This route was deleted");

function existing(route) {
  if (!route) throw notFound();
  if (route.deletedAt) throw routeDeleted();
  return route;
}

export const findOwnRoute = async (db, id, userId) =>
  existing(await selectOwn(db, id, userId));

export const lockOwnRoute = async (connection, id, userId) =>
  existing(await selectOwnLocked(connection, id, userId));

/** A route's points for a download, in which a deletion must not pass for its end. */
export async function* downloadPages(db, route) {
  yield* pointPages(db, route.id);
  await findOwnRoute(db, route.id, route.userId);
}

async function currentFigures(db, route) {
  if (route.figuredPoints === route.pointCount) return route;
  let figures = emptyFigures();
  for await (const points of pointPages(db, route.id))
    figures = points.reduce(addPoint, figures);
  const { pointCount, distanceM, ascentM, durationS } = figures;
  await updateFigures(db, route.id, pointCount, distanceM, ascentM, durationS);
  return { pointCount, distanceM, ascentM, durationS };
}

/**
 * The Route to reply with. Figures are worked out when read, not when points arrive,
 * so a backlog that comes late and out of order costs one pass and not one a batch.
 */
export const presentRoute = async (db, route, now) => ({
  ...route,
  ...(await currentFigures(db, route)),
  shared: route.sharedUntil > now,
});

export function readName(text) {
  const { value, problem } = readRouteName(readText(text));
  if (problem) throw invalid("name", "must have 1 to 80 characters", problem);
  return value;
}

export function readDate(field, text) {
  const time = readTime(text);
  if (time === null)
    throw invalid(field, "is not a time like 2027-01-06T10:00:00Z");
  return new Date(time);
}
