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

  // A failure hides no other part.
  const runs = [];
  for (const part of parts) {
    runs.push(runPart(part));
    if (!part.besideNext) await Promise.all(runs);
  }

  const results = await Promise.all(runs);
  console.log();
  for (const { name, failure, seconds } of results) {
    console.log(`${failure ? "FAILED" : "passed"}  ${name} (${seconds} s)`);
  }
  if (results.some(({ failure }) => failure)) process.exitCode = 1;
});

async function runPart({ name, run }) {
  console.log(`\n=== ${name} ===`);
  const began = Date.now();
  const failure = await run(args).catch((error) => error);
  if (failure) console.error(failure.message);
  return { name, failure, seconds: Math.round((Date.now() - began) / 1000) };
}
