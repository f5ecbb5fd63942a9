import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("../..", import.meta.url));

/** Runs a program from the repository's root, on this terminal. Rejects if it fails. */
export async function run(program, args, options) {
  const child = spawn(program, args, {
    cwd: ROOT,
    stdio: "inherit",
    ...options,
  });
  const [code] = await once(child, "close");
  if (code !== 0) throw new Error(`Failed: ${program} ${args.join(" ")}`);
}

/** Runs a script's work, and shows a failure as its message alone. */
export async function main(work) {
  try {
    await work();
  } catch (error) {
    console.error(`\n${error.message}`);
    process.exitCode = 1;
  }
}
