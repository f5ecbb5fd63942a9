import { openTestDatabase } from "~/engine/testing/sqlite";

import { hardware } from "./hardware";

/** Real SQLite. Like a file, a database is still there after the app is killed. */
export function openDatabaseAsync(name) {
  if (!hardware.databases.has(name)) {
    hardware.databases.set(name, openTestDatabase());
  }
  return hardware.databases.get(name);
}
