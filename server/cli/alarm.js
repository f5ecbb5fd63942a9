import { exportAlarm, listAlarms } from "../alarms/archive.js";
import { withDatabase } from "./database.js";
import { SetupError } from "./SetupError.js";

const printJson = (value) => console.log(JSON.stringify(value, null, 2));

export async function printAlarms(options) {
  printJson(await withDatabase(options, listAlarms));
}

export async function printAlarm(id, options) {
  const alarm = await withDatabase(options, (db) => exportAlarm(db, id));
  if (!alarm) {
    throw new SetupError(`No alarm has the id "${id}". See: alarm list`);
  }
  printJson(alarm);
}
