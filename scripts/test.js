import { buildWeb } from "./build/buildWeb.js";
import { ensurePackages } from "./setup/packages.js";
import { main } from "./setup/run.js";
import { ensureSystemPackages } from "./setup/systemPackages.js";
import { PARTS } from "./test/parts.js";

// Usage: node scripts/test.js [part] [arguments for that part's runner]
const [only, ...args] = process.argv.slice(2);

await main(async () => {
  const parts = PARTS.filter(({ name }) => !only || name === only);
  if (parts.length === 0) {
    const names = PARTS.map(({ name }) => name).join(", ");
    throw new Error(`"${only}" is not a part of the tests: ${names}.`);
  }
  await ensureSystemPackages([...new Set(parts.flatMap(({ needs }) => needs))]);
  await ensurePackages();

  // One after another: each runner fills the cores, and a failure hides no other.
  const results = [];
  for (const part of parts) {
    console.log(`\n=== ${part.name} ===`);
    const began = Date.now();
    const failure = await runPart(part).catch((error) => error);
    if (failure) console.error(failure.message);
    const seconds = Math.round((Date.now() - began) / 1000);
    results.push({ name: part.name, failure, seconds });
  }

  console.log();
  for (const { name, failure, seconds } of results) {
    console.log(`${failure ? "FAILED" : "passed"}  ${name} (${seconds} s)`);
  }
  if (results.some(({ failure }) => failure)) process.exitCode = 1;
});

async function runPart(part) {
  if (part.usesWebBuild) await buildWeb();
  await part.run(args);
}
