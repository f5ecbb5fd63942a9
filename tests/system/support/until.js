import { setTimeout as delay } from "node:timers/promises";

const LIMIT_MS = 60_000;

/** Resolves to the condition's first truthy value. */
export async function until(condition) {
  for (const giveUpAt = Date.now() + LIMIT_MS; Date.now() < giveUpAt;) {
    const value = await condition();
    if (value) return value;
    await delay(10);
  }
  throw new Error(`Never true: ${condition}`);
}
