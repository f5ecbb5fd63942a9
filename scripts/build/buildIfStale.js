import { existsSync, readdirSync } from "node:fs";
import { readFile, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";

import { ROOT } from "../setup/run.js";
import { sourceFingerprint } from "./fingerprint.js";

const STAMP = "source.sha256";

/** Replaces `dir` with what `build(draft)` makes, unless it holds this source already. */
export async function buildIfStale(dir, build) {
  const fingerprint = sourceFingerprint(ROOT);
  const built = await readFile(path.join(dir, STAMP), "utf8").catch(() => null);
  if (built === fingerprint) return;
  if (!built && existsSync(dir) && readdirSync(dir).length > 0) {
    throw new Error(
      `${dir} holds files that are not a build, and building would replace them.`,
    );
  }

  const draft = `${dir}.new-${process.pid}`;
  try {
    await build(draft);
    await writeFile(path.join(draft, STAMP), fingerprint);
    await swapIn(draft, dir);
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}

/** A running server sees the old build or the new one, never a part of either. */
async function swapIn(draft, dir) {
  const old = `${dir}.old-${process.pid}`;
  if (existsSync(dir)) await rename(dir, old);
  await rename(draft, dir);
  await rm(old, { recursive: true, force: true });
}
