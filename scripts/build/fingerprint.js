import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";

import { filesUnder } from "./files.js";

const SOURCE_DIRS = ["app", "core", "scripts/build"];
const NOT_SOURCE = /^(\.|(node_modules|android|ios|testing)$)|\.test\.js$/;

/** A hash of everything under `root` that the web and phone bundles are made from. */
export function sourceFingerprint(root) {
  const hash = createHash("sha256");
  const files = [
    path.join(root, "package-lock.json"),
    ...SOURCE_DIRS.flatMap((dir) =>
      filesUnder(path.join(root, dir), NOT_SOURCE),
    ),
  ];
  for (const file of files) {
    hash.update(`${path.relative(root, file)}\0`).update(readFileSync(file));
  }
  return hash.digest("hex");
}
