import { object, string } from "@mountain-rescue/core/schemas/parts";

import { oneRow } from "../../database/sql.js";
import { unavailable } from "../../http/errors.js";

const probe = oneRow(
  "SELECT current_setting('transaction_read_only') = 'off' AS writable",
);

// Every phone polls this. Sharing the probe under way keeps the alarms' connections free.
const probes = new WeakMap();
function sharedProbe(db) {
  if (!probes.has(db))
    probes.set(
      db,
      probe(db).finally(() => probes.delete(db)),
    );
  return probes.get(db);
}

export default {
  method: "GET",
  url: "/health",
  config: { public: true, urgent: true },
  schema: {
    summary: "200 when an alarm could be stored, else 503",
    response: { 200: object({ status: string }) },
  },
  async handler({ db }) {
    if (!(await sharedProbe(db)).writable)
      throw unavailable("The database is read-only");
    return { status: "ok" };
  },
};
