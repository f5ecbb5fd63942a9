import {
  markAllPending,
  markUploaded,
  selectPending,
} from "../storage/points.js";
import { deleteOnServer } from "./download.js";
import { liveStatusOf, withUnsent } from "./record.js";

const iso = (time) => new Date(time).toISOString();

const WIRE_FIELDS = {
  name: ({ name }) => name,
  shared: ({ shared }) => shared,
  status: (record) => (record.live ? liveStatusOf(record) : "uploaded"),
  endedAt: ({ endedAt }) => iso(endedAt),
};

/** The name of a route's next request. The end goes last, so figures are worked out once. */
export function nextStep(record, { pointsAreDone }) {
  if (record.deleted) return "remove";
  if (!record.created) return "create";
  // No point may travel under a sharing choice that the person has since changed.
  if (record.unsent.includes("shared")) return "share";
  const mayWait = record.live && pointsAreDone;
  if (record.pendingPoints > 0 && !mayWait) return "points";
  return record.unsent.length > 0 ? "describe" : null;
}

/**
 * After a 410 the route was deleted elsewhere, and goes here too. After a 404
 * the server has lost it, as after a restored backup, and it is sent again.
 */
export const handleMissing = (store, id, { status }) =>
  store.update(id, async (record, sql) => {
    if (status === 410 || !record.hasPoints || record.deleted) return null;
    const pendingPoints = await markAllPending(sql, id);
    const fields = record.live ? ["shared"] : ["endedAt"];
    const lost = { ...record, created: false, pendingPoints };
    return withUnsent(lost, "status", ...fields);
  });

export function createUploadSteps({ connection: { api }, clock, store }) {
  async function patch(record, fields, { signal }) {
    const entries = fields.map((field) => [field, WIRE_FIELDS[field](record)]);
    const sent = Object.fromEntries(entries);
    await api.patch(`/routes/${record.id}`, sent, { signal });
    await store.update(record.id, (latest) => {
      const differs = (field) => sent[field] !== WIRE_FIELDS[field](latest);
      return { ...latest, unsent: latest.unsent.filter(differs) };
    });
  }

  return {
    share: (record, options) => patch(record, ["shared"], options),
    describe: (record, options) => patch(record, record.unsent, options),

    async remove({ id }, { signal }) {
      await deleteOnServer(api, id, { signal });
      await store.update(id, () => null);
    },

    async create({ id, name, startedAt }, { signal }) {
      const body = { id, name, startedAt: iso(startedAt) };
      await api.post("/routes", body, { signal });
      await store.update(id, (latest) => ({ ...latest, created: true }));
    },

    /** Gives the size of the batch. A refused point is settled too, so it blocks nothing. */
    async points({ id }, { signal, ...choice }) {
      const batch = await store.read((sql) => selectPending(sql, id, choice));
      // Asked again, because the switch may have moved while SQLite was read.
      const record = store.get(id);
      if (!record || nextStep(record, {}) !== "points") return undefined;

      const body = {
        points: batch.map((p) => ({ ...p, timestamp: iso(p.timestamp) })),
        sentAt: iso(clock.now() + record.aheadMs),
      };
      const reply = await api.post(`/routes/${id}/points`, body, { signal });
      const seqs = [...reply.acknowledged, ...reply.refused.map((p) => p.seq)];
      await store.update(id, async (latest, sql) => {
        const settled = await markUploaded(sql, id, seqs);
        if (settled === 0 && !latest.deleted) throw new Error("No progress");
        return { ...latest, pendingPoints: latest.pendingPoints - settled };
      });
      return batch.length;
    },
  };
}
