import { existsSync, readdirSync } from "node:fs";
import { readFile, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";

import { ROOT } from "../setup/run.js";
import { expoExport } from "./expoExport.js";
import { sourceFingerprint } from "./fingerprint.js";
import { precompress } from "./precompress.js";

const STAMP = "source.sha256";

/** Builds the web app into WEB_DIR or dist/, unless that holds this source already. */
export async function buildWeb() {
  const webDir = path.resolve(process.env.WEB_DIR || path.join(ROOT, "dist"));
  const fingerprint = sourceFingerprint(ROOT);
  const built = await readFile(path.join(webDir, STAMP), "utf8").catch(
    () => null,
  );
  if (built === fingerprint) return;
  if (!built && existsSync(webDir) && readdirSync(webDir).length > 0) {
    throw new Error(
      `WEB_DIR: ${webDir} holds files that are not a web build, and building would replace them.`,
    );
  }

  // Not on standard output, where `npm pack` gives the tarball's name.
  console.error("Building the web app, which takes about a minute at first…");
  const draft = `${webDir}.new-${process.pid}`;
  try {
    await expoExport(["--platform", "web", "--output-dir", draft]);
    await precompress(draft);
    await writeFile(path.join(draft, STAMP), fingerprint);
    await swapIn(draft, webDir);
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}

/** A running server sees the old build or the new one, never a part of either. */
async function swapIn(draft, webDir) {
  const old = `${webDir}.old-${process.pid}`;
  if (existsSync(webDir)) await rename(webDir, old);
  await rename(draft, webDir);
  await rm(old, { recursive: true, force: true });
}
