import { chmod, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import pg from "pg";

import { startPrivateCluster } from "../cluster/privateCluster.js";

/** A PostgreSQL cluster of its own. `pause()` stops it, and `resume()` brings it back. */
export async function startTestDatabase() {
  const dataDir = await mkdtemp(path.join(tmpdir(), "mountain-rescue-test-"));
  await chmod(dataDir, 0o755); // Under root, PostgreSQL runs as another user.
  let cluster = await startPrivateCluster(dataDir);
  let added = 0;
  return {
    url: cluster.url,
    /** The address of another empty database, at a tenth of a cluster's cost. */
    async addDatabase() {
      const name = `test${++added}`;
      const db = new pg.Pool({ connectionString: cluster.url });
      await db.query(`CREATE DATABASE ${name}`).finally(() => db.end());
      return Object.assign(new URL(cluster.url), { pathname: name }).href;
    },
    pause: () => cluster.stop(),
    async resume() {
      cluster = await startPrivateCluster(dataDir);
    },
    async stop() {
      await cluster.stop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
