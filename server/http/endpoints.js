import { readdir } from "node:fs/promises";

const TOPICS = ["accounts", "alarms", "tracks", "realtime", "monitoring"];

/** The default export of each file in a topic's endpoints/ is a Fastify route. */
export async function loadEndpoints() {
  const endpoints = [];
  for (const topic of TOPICS) {
    const folder = new URL(`../${topic}/endpoints/`, import.meta.url);
    for (const file of await readdir(folder)) {
      endpoints.push((await import(new URL(file, folder))).default);
    }
  }
  return endpoints;
}
