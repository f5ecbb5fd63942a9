import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";

import { createClient } from "../testing/createClient.js";
import { startTestDatabase } from "../testing/startTestDatabase.js";
import { startTestServer } from "../testing/startTestServer.js";
import { assertHas, ok } from "../testing/steps.js";
import { createPool } from "./pool.js";

// For each, testing/released/ has a dump of its database and the replies that it gave.
const RELEASES = ["0.1.0"];

const read = (file) =>
  readFile(new URL(`../testing/released/${file}`, import.meta.url), "utf8");

for (const release of RELEASES) {
  test(`what ${release} stored reads the same, with the tokens that it issued`, async (t) => {
    const database = await startTestDatabase();
    let server = null;
    t.after(async () => {
      await server?.stop();
      await database.stop();
    });
    const pool = createPool(database.url, {});
    await pool.query(await read(`${release}.sql`));
    await pool.end();

    const { now, replies } = JSON.parse(await read(`${release}.json`));
    server = await startTestServer({
      databaseUrl: database.url,
      clock: { now: () => now },
    });
    for (const { token, path, body } of replies) {
      const reply = await ok(createClient(server.url, token)("GET", path));
      const [items, expected] = [[reply].flat(), [body].flat()];
      assert.equal(items.length, expected.length, path);
      items.forEach((item, index) => assertHas(item, expected[index]));
    }
  });
}
