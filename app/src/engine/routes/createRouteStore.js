import { createEmitter } from "../support/emitter.js";
import { isSynced } from "./record.js";

/**
 * One account's route records. SQLite is written first, and memory follows
 * only a commit. Listeners are told `{listChanged}`, which is false when only
 * the route being recorded changed.
 */
export function createRouteStore({ withSql, userId, signal }) {
  const { subscribe, emit } = createEmitter();
  const records = new Map();
  const unsynced = new Set();
  const revisions = new Map();
  let revision = 0;
  let liveId = null;
  let isLoaded = false;

  function remember(id, record) {
    if (record) records.set(id, record);
    else records.delete(id);
    if (record && !isSynced(record)) unsynced.add(id);
    else unsynced.delete(id);
    if (record?.live) liveId = id;
    else if (liveId === id) liveId = null;
    revisions.set(id, ++revision);
  }

  async function loadFrom(sql) {
    const rows = await sql.getAllAsync(
      "SELECT id, json FROM routes WHERE user_id = ?",
      [userId],
    );
    for (const { id, json } of rows) remember(id, JSON.parse(json));
    isLoaded = true;
    emit({ listChanged: true });
  }

  const read = (task) =>
    withSql(async (sql) => {
      // Nothing may be written back after a sign-out has wiped the account.
      if (signal.aborted) throw new Error("Signed out");
      if (!isLoaded) await loadFrom(sql);
      return task(sql);
    });

  const writeRow = (sql, id, record) =>
    record
      ? sql.runAsync(
          `INSERT INTO routes VALUES (?, ?, ?, ?) ON CONFLICT (id)
           DO UPDATE SET synced = excluded.synced, json = excluded.json`,
          [
            id,
            userId,
            +(isSynced(record) && !record.live),
            JSON.stringify(record),
          ],
        )
      : sql.runAsync("DELETE FROM routes WHERE id = ?", [id]);

  /** Runs `task(sql)` in a transaction. It gives `[id, record or null]` pairs to store. */
  const transact = (task) =>
    read(async (sql) => {
      let changes;
      await sql.withTransactionAsync(async () => {
        changes = await task(sql);
        for (const [id, record] of changes) await writeRow(sql, id, record);
      });
      const touchesList = ([id, record]) => id !== liveId || !record?.live;
      const listChanged = changes.some(touchesList);
      for (const [id, record] of changes) remember(id, record);
      if (changes.length > 0) emit({ listChanged });
    });

  return {
    subscribe,
    read,
    transact,
    load: () => read(() => {}),
    isLoaded: () => isLoaded,
    get: (id) => records.get(id),
    live: () => records.get(liveId) ?? null,
    all: () => [...records.values()],
    unsynced: () => [...unsynced].map((id) => records.get(id)),
    hasUnsynced: () => unsynced.size > 0,

    /** `change(record, sql)` gives the new record, or null to drop it. A missing route is left alone. */
    update: (id, change) =>
      transact(async (sql) => {
        const before = records.get(id);
        const after = before && (await change(before, sql));
        return after === before ? [] : [[id, after]];
      }),

    /** Gives a test of whether a route has changed since this call. */
    watchChanges() {
      const since = revision;
      return (id) => revisions.get(id) > since;
    },
  };
}
