import { MIGRATIONS } from "./migrations.js";

// FULL, because a battery may die just after a press. Deleted rows are zeroed.
const SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;`;

async function prepare(sql) {
  await sql.execAsync(SETTINGS);
  const { user_version: done } = await sql.getFirstAsync("PRAGMA user_version");
  if (done >= MIGRATIONS.length) return;
  await sql.withTransactionAsync(async () => {
    for (const step of MIGRATIONS.slice(done)) await sql.execAsync(step);
    await sql.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}

/**
 * Gives `withSql(task)`: one handle behind one serial queue, because
 * expo-sqlite lets unrelated queries join an open transaction. The file is
 * opened at first use, and again at the next use if that failed.
 */
export function createDatabase(openDatabase) {
  let sql = null;
  let isPrepared = false;
  let queue = Promise.resolve();

  return function withSql(task) {
    const result = queue.then(async () => {
      sql ??= await openDatabase();
      if (!isPrepared) await prepare(sql);
      isPrepared = true;
      return task(sql);
    });
    queue = result.catch(() => {});
    return result;
  };
}
