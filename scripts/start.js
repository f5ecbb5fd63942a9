import { buildWeb } from "./build/buildWeb.js";
import { ensurePackages } from "./setup/packages.js";
import { main } from "./setup/run.js";
import { ensureSystemPackages, POSTGRESQL } from "./setup/systemPackages.js";

await main(async () => {
  if (!process.env.DATABASE_URL) await ensureSystemPackages([POSTGRESQL]);
  await ensurePackages();
  await buildWeb();
  // Imported late, as it needs the packages; in this process, so signals reach it.
  const { runCommandLine } = await import("../server/cli/program.js");
  await runCommandLine(["serve", "--demo", ...process.argv.slice(2)]);
});
