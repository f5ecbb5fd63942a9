import { SECOND } from "@mountain-rescue/core/time";
import { Counter, Gauge, Histogram, Registry } from "prom-client";

import { oneRow } from "../database/sql.js";
import { countConsolesOnline } from "../paging/consoles.js";

const countOpen = oneRow("SELECT count(*) FROM alarms WHERE ended_at IS NULL");
const countWaiting = oneRow(
  "SELECT count(*) FROM alarms WHERE attention_at <= $1",
);
const findOldestUnacknowledged = oneRow(`
  SELECT min(created_at) AS at FROM alarms
  WHERE ended_at IS NULL AND status IN ('sent', 'received')`);

/** Gauges read from the database are the whole service's. The rest are this process's. */
export function createMetrics(app) {
  const { clock, db } = app;
  const registry = new Registry();
  const metric = (Kind, name, help, options) =>
    new Kind({
      name: `mountain_rescue_${name}`,
      help,
      registers: [registry],
      ...options,
    });
  const gauge = (name, help, read) =>
    metric(Gauge, name, help, {
      async collect() {
        this.set(await read(clock.now()));
      },
    });

  gauge(
    "consoles_online",
    "Consoles that read the queue in the last 30 seconds",
    (now) => countConsolesOnline(db, now),
  );
  gauge("alarms_open", "Open alarms", async () => (await countOpen(db)).count);
  gauge(
    "alarms_needing_attention",
    "Alarms that wait for an operator",
    async (now) => (await countWaiting(db, new Date(now))).count,
  );
  gauge(
    "oldest_unacknowledged_alarm_seconds",
    "Age of the oldest unacknowledged alarm, or 0",
    async (now) =>
      (now - ((await findOldestUnacknowledged(db)).at ?? now)) / SECOND,
  );
  gauge("sockets_open", "Open sockets", () => app.realtime.sockets.count());
  gauge("ingest_queued_points", "Points that wait to be stored", () =>
    app.ingest.queuedPoints(),
  );

  return {
    registry,
    timeToAcknowledge: metric(
      Histogram,
      "time_to_acknowledge_seconds",
      "From an alarm's arrival to its acknowledgement",
      {
        buckets: [5, 10, 20, 30, 60, 120, 300, 600],
      },
    ),
    pointsStored: metric(Counter, "ingest_points_total", "Points acknowledged"),
    batchesShed: metric(
      Counter,
      "ingest_shed_batches_total",
      "Batches turned away because the queue was full",
    ),
    smsFailures: metric(
      Counter,
      "sms_failures_total",
      "Messages that the gateway did not accept",
      {
        labelNames: ["purpose"],
      },
    ),
  };
}
