import { once } from "node:events";
import { mkdtemp, rmdir } from "node:fs/promises";
import { connect } from "node:net";
import path from "node:path";
import { setTimeout as delay } from "node:timers/promises";

import { causeOf, SetupError } from "../cli/SetupError.js";
import { createCluster, isCluster } from "./createCluster.js";
import { openPostgresTools } from "./postgresTools.js";
import { controlPostmaster, POLL_MS, socketIn, urlOf } from "./postmaster.js";

const SOCKET_DIR_MAX_BYTES = 85; // A socket's whole path must fit in 103.
const SPARE_SOCKET_DIR = "/tmp/mountain-rescue-socket-";
const START_TRIES = 30;

/**
 * A PostgreSQL cluster in the folder `name` of `dataDir`, made on first use.
 * One that already runs is reused, and then `stop()` leaves it running.
 */
export async function startPrivateCluster(dataDir, name = "database") {
  const clusterDir = path.resolve(dataDir, name);
  try {
    return await open(clusterDir);
  } catch (error) {
    if (error instanceof SetupError) throw error;
    throw new SetupError(
      `DATA_DIR: the database in ${clusterDir} did not start: ${causeOf(error)}`,
    );
  }
}

async function open(clusterDir) {
  const tools = await openPostgresTools(clusterDir);
  const isNew = !isCluster(clusterDir);
  if (isNew) await createCluster(clusterDir, tools);
  const postmaster = controlPostmaster(clusterDir, tools);

  let startedHere = false;
  let socketDir = await postmaster.findSocketDir();
  for (let tries = 1; !socketDir; tries++) {
    const chosen = await makeSocketDir(clusterDir, tools);
    try {
      await postmaster.start(chosen);
      [socketDir, startedHere] = [chosen, true];
    } catch (error) {
      await removeSpare(chosen);
      // Another process may be starting it, or a crashed one still exiting.
      if (tries === START_TRIES) throw error;
      await delay(POLL_MS);
      socketDir = await postmaster.findSocketDir();
    }
  }

  return {
    url: urlOf(socketDir),
    isNew,
    /** Starts PostgreSQL again, at the same address, if it has gone. */
    async revive() {
      if (await accepts(socketIn(socketDir))) return;
      await postmaster.start(socketDir);
      startedHere = true;
    },
    async stop() {
      if (!startedHere) return;
      startedHere = false;
      await postmaster.stop();
      await removeSpare(socketDir);
    },
  };
}

async function makeSocketDir(clusterDir, tools) {
  const fits = Buffer.byteLength(clusterDir) <= SOCKET_DIR_MAX_BYTES;
  // PostgreSQL reads a comma as the start of another folder.
  if (fits && !clusterDir.includes(",")) return clusterDir;
  const spare = await mkdtemp(SPARE_SOCKET_DIR);
  await tools.own(spare);
  return spare;
}

/** rmdir refuses a folder with anything in it, such as the cluster's own. */
const removeSpare = (socketDir) => rmdir(socketDir).catch(() => {});

function accepts(socketFile) {
  const socket = connect(socketFile);
  return once(socket, "connect")
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}
