import { deletePoints, insertPoints, selectPoints } from "../storage/points.js";
import { createObservable } from "../support/observable.js";
import { singleFlight } from "../support/singleFlight.js";
import { downloadPoints, downloadRoutes } from "./download.js";
import {
  isSynced,
  newestFirst,
  routeOf,
  validName,
  withUnsent,
} from "./record.js";
import { handleMissing } from "./uploadSteps.js";

export const NO_ROUTES_LOADED = { list: null, failed: false };

// Absent on a new phone, after a sign-out, and after a reinstall, which an
// iPhone's keychain survives. The routes are then fetched without being asked.
const INSTALL_MARKER = "installed";

const isSettled = (record) => isSynced(record) && !record.live;

/** A route's end is uploaded last, so only a restored backup can have lost it. */
const wasRolledBack = (local, remote) =>
  Boolean(local?.hasPoints && local.endedAt && !remote.endedAt) &&
  isSettled(local);

function merged(local, remote) {
  if (!local) return remote;
  if (!isSettled(local) || wasRolledBack(local, remote)) return local;
  const isBehind =
    remote.figures.pointCount > local.figures.pointCount ||
    remote.endedAt !== local.endedAt;
  if (isBehind) return remote;
  return remote.name === local.name ? local : { ...local, name: remote.name };
}

/** The saved routes, which work offline. The one being recorded is the recorder's. */
export function createRouteList(parts) {
  const { connection, store, uploader, documents, log } = parts;
  const { api } = connection;
  const [observable, update] = createObservable(NO_ROUTES_LOADED);
  // An unchanged route stays the same object, so that its row is not drawn again.
  const shown = new WeakMap();
  let isRestored = false;

  function show(record) {
    if (!isSynced(record)) return routeOf(record, uploader.getState().failed);
    if (!shown.has(record)) shown.set(record, routeOf(record));
    return shown.get(record);
  }

  function publish(failed = observable.getState().failed) {
    const saved = store.all().filter(({ live, deleted }) => !live && !deleted);
    // Until the server has been asked, "no routes" would be a guess.
    const isKnown = saved.length > 0 || (isRestored && store.isLoaded());
    update({
      list: isKnown ? saved.sort(newestFirst).map(show) : null,
      failed,
    });
  }

  async function pull(options) {
    await store.load();
    const hasChanged = store.watchChanges();
    const remote = await downloadRoutes(api, options);
    await store.transact(() =>
      remote
        .filter(({ id }) => !hasChanged(id))
        .map((record) => [record.id, merged(store.get(record.id), record)])
        .filter(([id, record]) => record !== store.get(id)),
    );

    for (const record of remote) {
      const { id } = record;
      if (hasChanged(id) || !wasRolledBack(store.get(id), record)) continue;
      await handleMissing(store, id, { status: 404 });
    }

    const listed = new Set(remote.map(({ id }) => id));
    for (const { id } of store.all().filter(isSettled)) {
      if (listed.has(id) || hasChanged(id)) continue;
      await api.get(`/routes/${id}`, options).catch((error) => {
        if (error.status !== 404 && error.status !== 410) throw error;
        return handleMissing(store, id, error);
      });
    }
  }

  const refresh = singleFlight(async () => {
    try {
      await pull({ signal: uploader.linkSignal() });
      if (!isRestored) documents.write(INSTALL_MARKER, true);
      isRestored = true;
      publish(false);
    } catch ({ code, status }) {
      log.info("The routes were not refreshed", { code, status });
      publish(true);
    }
    if (store.hasUnsynced()) uploader.flush();
  });

  async function edit(id, change) {
    await store.update(id, change);
    uploader.flush();
  }

  const keepPoints = (id, points) =>
    store.update(id, async (record, sql) => {
      if (record.endedAt === null || record.deleted) return record;
      await insertPoints(sql, id, points, { uploaded: true });
      return { ...record, hasPoints: true };
    });

  store.subscribe(({ listChanged }) => listChanged && publish());
  uploader.subscribe(() => publish());

  return {
    ...observable,
    refresh,
    restore: async () => isRestored || refresh(),

    async load() {
      isRestored = Boolean(await documents.read(INSTALL_MARKER));
      await store.load();
    },

    async points(id) {
      const stored = await store.read((sql) => selectPoints(sql, id));
      if (store.get(id)?.hasPoints) return stored;

      const options = { signal: parts.signal };
      const points = await downloadPoints(api, id, options);
      // The screen neither waits for the copy nor fails with it.
      keepPoints(id, points).catch(({ message }) =>
        log.warn("The route was not kept for use offline", { message }),
      );
      return points;
    },

    async rename(id, text) {
      const name = validName(text);
      await edit(id, (record) => withUnsent({ ...record, name }, "name"));
    },

    /** The points go at once. The record stays, hidden, until the server has been told. */
    remove: (id) =>
      edit(id, async (record, sql) => {
        await deletePoints(sql, id);
        return { ...record, deleted: true, live: null, pendingPoints: 0 };
      }),
  };
}
