import { chmod, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { startPrivateCluster } from "../cluster/privateCluster.js";

/** A PostgreSQL cluster of its own. `pause()` stops it, and `resume()` brings it back. */
export async function startTestDatabase() {
  const dataDir = await mkdtemp(path.join(tmpdir(), "mountain-rescue-test-"));
  await chmod(dataDir, 0o755); // Under root, PostgreSQL runs as another user.
  let cluster = await startPrivateCluster(dataDir);
  return {
    url: cluster.url,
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
