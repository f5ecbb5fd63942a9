import { availableParallelism } from "node:os";

export const CORES = Math.min(availableParallelism(), 4);

/** For tests that spend a third of their time waiting for timers and the disk. */
export const WORKERS = CORES + 1;
