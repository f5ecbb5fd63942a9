import { startPrivateCluster } from "../cluster/privateCluster.js";
import { openDatabase } from "../database/open.js";
import { readSettings } from "../settings.js";
import { causeOf, SetupError } from "./SetupError.js";
import { watchForStop } from "./stopSignal.js";

/** Runs `work(url, cluster?)` on DATABASE_URL, or else on the private cluster. */
export async function withDatabaseUrl({ databaseUrl, dataDir, demo }, work) {
  if (databaseUrl) return work(databaseUrl);
  const cluster = await startPrivateCluster(dataDir, demo ? "demo" : undefined);
  try {
    return await work(cluster.url, cluster);
  } finally {
    await cluster.stop();
  }
}

/** Runs `work(db)` on a migrated pool, which is closed afterwards. */
export async function withPool(url, work) {
  const db = await openDatabase(url).catch((error) => {
    throw new SetupError(
      `DATABASE_URL: the database cannot be used: ${causeOf(error)}`,
    );
  });
  try {
    return await work(db);
  } finally {
    await db.end();
  }
}

/** For a short command: a signal lets it finish, so that its cluster is stopped. */
export function withDatabase({ demo }, work) {
  const settings = readSettings(process.env, { demo });
  watchForStop();
  return withDatabaseUrl(settings, (url, cluster) => {
    // Otherwise a forgotten setting would look like a service with no operators.
    if (cluster?.isNew && !demo) {
      console.error(
        `Made a new database in ${settings.dataDir}. If the service already has one, set its DATABASE_URL or DATA_DIR.`,
      );
    }
    return withPool(url, async (db) => {
      if (demo) await claimDatabase(db, settings);
      return work(db);
    });
  });
}

/**
 * A database serves the demo or the real service, whichever came first. Mixed,
 * pretend alarms would ring a real centre, and the demo operator read real ones.
 */
export async function claimDatabase(db, { demo }) {
  const { rows } = await db.query(
    `INSERT INTO database_purpose (demo) VALUES ($1)
     ON CONFLICT (only_row) DO UPDATE SET only_row = true
     RETURNING demo`,
    [demo],
  );
  if (rows[0].demo === demo) return;
  throw new SetupError(
    demo
      ? "DATABASE_URL: this database belongs to a real service. Unset it, and the demo keeps its data apart."
      : "DATABASE_URL: this database holds a demo's data. Give the real service one of its own.",
  );
}
