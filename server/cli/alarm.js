import { pipeline } from "node:stream/promises";

import { exportAlarm, listAlarms } from "../alarms/archive.js";
import { withDatabase } from "./database.js";
import { SetupError } from "./SetupError.js";

const jsonOf = (value) => JSON.stringify(value, null, 2);

export const printAlarms = (options) =>
  withDatabase(options, (db) =>
    pipeline(jsonPieces(db), process.stdout).catch((error) => {
      // A reader such as `head` may stop early.
      if (error.code !== "EPIPE") throw error;
    }),
  );

/** One JSON array, a page at a time, since years of cases do not fit in one string. */
async function* jsonPieces(db) {
  let page = await listAlarms(db);
  if (page.length === 0) return yield "[]\n";
  for (let opening = "["; page.length > 0; opening = ",") {
    yield opening + jsonOf(page).slice("[".length, -"\n]".length);
    page = await listAlarms(db, page.at(-1).id);
  }
  yield "\n]\n";
}

export async function printAlarm(id, options) {
  const alarm = await withDatabase(options, (db) => exportAlarm(db, id));
  if (!alarm) {
    throw new SetupError(`No alarm has the id "${id}". See: alarm list`);
  }
  console.log(jsonOf(alarm));
}
