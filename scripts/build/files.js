import { readdirSync } from "node:fs";
import path from "node:path";

/** Every file under `dir`, in a fixed order, leaving out the names that `skip` matches. */
export function filesUnder(dir, skip) {
  return readdirSync(dir, { withFileTypes: true })
    .filter((entry) => !skip?.test(entry.name))
    .flatMap((entry) => {
      const file = path.join(dir, entry.name);
      return entry.isDirectory() ? filesUnder(file, skip) : [file];
    })
    .sort();
}
