import path from "node:path";

import { ROOT } from "../setup/run.js";
import { buildIfStale } from "./buildIfStale.js";
import { expoExport } from "./expoExport.js";
import { precompress } from "./precompress.js";

/** Builds the web app into WEB_DIR or dist/. */
export function buildWeb() {
  const webDir = path.resolve(process.env.WEB_DIR || path.join(ROOT, "dist"));
  return buildIfStale(webDir, async (draft) => {
    // Not on standard output, where `npm pack` gives the tarball's name.
    console.error("Building the web app, which takes about a minute at first…");
    await expoExport(["--platform", "web", "--output-dir", draft]);
    await precompress(draft);
  });
}
