import { execFile } from "node:child_process";
import { rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";

import { findPostgresFolders } from "../cluster/programs.js";
import { createPool } from "../database/pool.js";
import { readSettings } from "../settings.js";
import { withDatabaseUrl } from "./database.js";
import { causeOf, SetupError } from "./SetupError.js";
import { watchForStop } from "./stopSignal.js";

const execute = promisify(execFile);
// `new URL` refuses the usual address of a socket: postgresql://user@/name?host=…
const PASSWORD = /^(\w+:\/\/[^:/?]*):([^/?]*)@/;
// The driver ends the user's name at the last @, and PostgreSQL's programs at the first.
const AT_IN_USER = /@(?=[^/?]*@)/g;

export async function backUp(file, options) {
  // A backup that fails must not replace the last good one.
  const draft = `${file}.part`;
  await attempt(`No backup was made in ${file}`, options, async (url) => {
    if (await isEmpty(url)) {
      throw new Error("the database is empty: check DATABASE_URL or DATA_DIR.");
    }
    try {
      await writeFile(draft, "", { mode: 0o600 });
      // Light compression leaves the processor to the running service.
      const args = ["--format=custom", "--compress=1", "--file", draft];
      await runClient("pg_dump", url, args);
      await rename(draft, file);
    } finally {
      await rm(draft, { force: true });
    }
  });
  console.log(`Saved ${file}`);
}

export async function restore(file, options) {
  await attempt(`Nothing was restored from ${file}`, options, async (url) => {
    if (!(await isEmpty(url))) {
      throw new Error(
        "the database is not empty: choose a new DATABASE_URL or DATA_DIR.",
      );
    }
    // pg_restore reports success for some damaged files, having loaded nothing.
    const { stdout } = await runClient("pg_restore", url, ["--list", file]);
    if (!/ TABLE DATA \S+ alarms /.test(stdout)) {
      throw new Error("it is damaged, or not a backup of this service.");
    }
    const args = ["--single-transaction", "--no-owner", "--no-acl", file];
    await runClient("pg_restore", url, args);
  });
  console.log(`Restored ${file}`);
}

async function attempt(outcomeOnFailure, { demo }, work) {
  const settings = readSettings(process.env, { demo });
  watchForStop();
  await withDatabaseUrl(settings, work).catch((error) => {
    throw new SetupError(`${outcomeOnFailure}: ${causeOf(error)}`);
  });
}

async function isEmpty(url) {
  const db = createPool(url, { max: 1 });
  const { rows } = await db
    .query("SELECT to_regclass('alarms') IS NULL AS empty")
    .finally(() => db.end());
  return rows[0].empty;
}

function runClient(program, databaseUrl, args) {
  const [folder = ""] = findPostgresFolders();
  // Other users of the machine can read a program's arguments.
  const password = databaseUrl.match(PASSWORD)?.[2];
  const url = databaseUrl.replace(PASSWORD, "$1@").replace(AT_IN_USER, "%40");
  return execute(path.join(folder, program), ["-d", url, ...args], {
    env: {
      ...process.env,
      ...(password && { PGPASSWORD: decodeURIComponent(password) }),
    },
  }).catch((error) => {
    if (error.code !== "ENOENT") throw error;
    throw new Error(`${program} is missing: install PostgreSQL's client.`);
  });
}
