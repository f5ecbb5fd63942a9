import assert from "node:assert/strict";
import {
  existsSync,
  mkdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from "node:fs";
import path from "node:path";
import { after, before, describe, test } from "node:test";

import pg from "pg";

import { makeScratchDir } from "../testing/commandLine.js";
import { startPrivateCluster } from "./privateCluster.js";

async function query({ url }, sql) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(sql).finally(() => client.end())).rows;
}
const socketDirOf = ({ url }) => new URL(url).searchParams.get("host");

describe("a private cluster", () => {
  const dataDir = makeScratchDir();
  let cluster;
  before(async () => (cluster = await startPrivateCluster(dataDir)));
  after(async () => {
    await cluster.stop();
    rmSync(dataDir, { recursive: true });
  });

  test("writes through to disk and is closed to other users", async () => {
    const [settings] = await query(
      cluster,
      `SELECT current_setting('fsync') AS fsync,
              current_setting('listen_addresses') AS addresses`,
    );
    assert.deepEqual(settings, { fsync: "on", addresses: "" });
    assert.equal(statSync(socketDirOf(cluster)).mode & 0o077, 0);
  });

  test("is shared with a second user, who cannot stop it", async () => {
    const second = await startPrivateCluster(dataDir);
    assert.equal(second.url, cluster.url);
    await second.stop();
    assert.deepEqual(await query(cluster, "SELECT 1 AS up"), [{ up: 1 }]);
  });

  test("keeps its rows when PostgreSQL is killed", async () => {
    await query(cluster, "CREATE TABLE kept AS SELECT 7 AS value");
    const pidFile = path.join(dataDir, "database/postmaster.pid");
    process.kill(parseInt(readFileSync(pidFile, "utf8")), "SIGKILL");
    cluster = await startPrivateCluster(dataDir);
    assert.deepEqual(await query(cluster, "TABLE kept"), [{ value: 7 }]);
  });
});

test("two starts at once share one cluster, in a long and odd path", async (t) => {
  const dataDir = makeScratchDir();
  const name = `Città, "$HOME" & it's ${"long ".repeat(25)}`;
  const clusters = await Promise.all(
    [1, 2].map(() => startPrivateCluster(dataDir, name)),
  );
  t.after(async () => {
    for (const cluster of clusters) await cluster.stop();
    rmSync(dataDir, { recursive: true });
    assert.equal(existsSync(socketDirOf(clusters[0])), false);
  });
  assert.equal(clusters[0].url, clusters[1].url);
  assert.equal(statSync(socketDirOf(clusters[0])).mode & 0o077, 0);
  assert.deepEqual(await query(clusters[0], "SELECT 1 AS up"), [{ up: 1 }]);
});

test("a folder that cannot be used is refused with the cause", async (t) => {
  const dataDir = makeScratchDir();
  t.after(() => rmSync(dataDir, { recursive: true }));
  mkdirSync(path.join(dataDir, "database"));
  const versionFile = path.join(dataDir, "database/PG_VERSION");
  writeFileSync(versionFile, "8\n");
  await assert.rejects(startPrivateCluster(dataDir), /needs PostgreSQL 8/);
  await assert.rejects(startPrivateCluster(versionFile), /DATA_DIR/);
});
