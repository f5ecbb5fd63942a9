import path from "node:path";

import { buildWeb } from "../build/buildWeb.js";
import { filesUnder } from "../build/files.js";
import { ROOT, run } from "../setup/run.js";
import { CHROMIUM, GPX_CHECKERS, POSTGRESQL } from "../setup/systemPackages.js";
import { CORES, WORKERS } from "./workers.js";

const checkers = process.env.REFERENCE_DATA ? [GPX_CHECKERS] : [];

const tool = (name, args, options) =>
  run(path.join(ROOT, "node_modules/.bin", name), args, options);

function nodeTest(folders, args) {
  const files = folders
    .flatMap((folder) => filesUnder(path.join(ROOT, folder), /^node_modules$/))
    .filter((file) => file.endsWith(".test.js"));
  const options = ["--test-reporter=spec", `--test-concurrency=${WORKERS}`];
  return run(process.execPath, ["--test", ...options, ...args, ...files]).catch(
    () => {
      throw new Error(`Tests failed in ${folders.join(", ")}`);
    },
  );
}

/** Runs every step, then fails if any did. */
async function each(...steps) {
  const failures = [];
  for (const step of steps) {
    await step().catch(({ message }) => failures.push(message));
  }
  if (failures.length > 0) throw new Error(failures.join("\n"));
}

export const PARTS = [
  {
    name: "unit",
    needs: [POSTGRESQL, ...checkers],
    run: (args) =>
      each(
        () => nodeTest(["core", "server", "scripts", "app/src/engine"], args),
        () =>
          tool("jest", [`--maxWorkers=${CORES}`], {
            cwd: path.join(ROOT, "app"),
          }),
      ),
  },
  {
    name: "system",
    needs: [POSTGRESQL, ...checkers],
    run: (args) => nodeTest(["tests/system"], args),
  },
  {
    name: "e2e",
    needs: [POSTGRESQL, CHROMIUM, ...checkers],
    run: (args) => buildWeb().then(() => tool("playwright", ["test", ...args])),
  },
  {
    name: "lint",
    needs: [],
    // It uses one core, and the next part mostly waits for npm.
    besideNext: true,
    run: () => run("npm", ["run", "-s", "lint"]),
  },
  {
    name: "release",
    needs: [POSTGRESQL],
    run: (args) => nodeTest(["tests/release"], args),
  },
];
