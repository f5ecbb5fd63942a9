import { existsSync } from "node:fs";
import path from "node:path";

/** The full path of a program, given its name on the PATH or its own path. */
export const findProgram = (name) =>
  (process.env.PATH ?? "")
    .split(path.delimiter)
    .map((folder) => path.resolve(folder, name))
    .find((file) => existsSync(file));
