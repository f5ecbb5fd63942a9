import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate } from "node:timers/promises";

import { openTestDatabase } from "../testing/sqlite.js";
import { createDatabase } from "./createDatabase.js";

const insert = (name) => (sql) =>
  sql.runAsync("INSERT INTO documents VALUES ('anna', ?, '{}')", [name]);
const names = (sql) => sql.getAllAsync("SELECT name FROM documents");

test("a write does not join, or fall with, another task's transaction", async () => {
  const withSql = createDatabase(openTestDatabase);
  const doomed = withSql((sql) =>
    sql.withTransactionAsync(async () => {
      await insert("doomed")(sql);
      await setImmediate();
      throw new Error("Disk full");
    }),
  );
  withSql(insert("alarm"));
  await assert.rejects(doomed);
  assert.deepEqual(await withSql(names), [{ name: "alarm" }]);
});

test("a file that fails to open is opened at the next use, and then only once", async () => {
  let opens = 0;
  const withSql = createDatabase(async () => {
    if (++opens === 1) throw new Error("Locked");
    return openTestDatabase();
  });
  await assert.rejects(withSql(names));
  await Promise.all([withSql(insert("alarm")), withSql(names)]);
  assert.equal(opens, 2);
});

test("migrations run once, and keep what is stored", async () => {
  const file = await openTestDatabase();
  await createDatabase(async () => file)(insert("alarm"));
  const afterRestart = await createDatabase(async () => file)(names);
  assert.deepEqual(afterRestart, [{ name: "alarm" }]);
});
