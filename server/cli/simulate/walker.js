import { randomUUID } from "node:crypto";

import { POINTS_PER_REQUEST_MAX } from "@mountain-rescue/core/limits";
import { shouldRecord } from "@mountain-rescue/core/track/sampling";

const FIX_EVERY_MS = 5000;
const FIRST_BATTERY_PCT = 60;
const BATTERY_PCT_PER_MS = 1 / 120_000;

const iso = (ms) => new Date(ms).toISOString();

/** What one phone does through the API: it records `walk`, and raises an alarm. */
export async function startWalker(call, walk) {
  const startedAt = Date.now() - walk.walkedMs;
  const routeId = randomUUID();
  const route = `/routes/${routeId}`;
  let nextFixAt = startedAt;
  let lastPoint = null;
  let alarm = null;
  let alarmSeq = 0;

  const here = () => walk.fixAt(Date.now() - startedAt);
  const batteryPct = () =>
    Math.max(
      1,
      Math.round(
        FIRST_BATTERY_PCT -
          (Date.now() - startedAt - walk.walkedMs) * BATTERY_PCT_PER_MS,
      ),
    );

  async function uploadTrail() {
    const points = [];
    for (; nextFixAt <= Date.now(); nextFixAt += FIX_EVERY_MS) {
      const fix = {
        ...walk.fixAt(nextFixAt - startedAt),
        timestamp: nextFixAt,
      };
      if (!shouldRecord(lastPoint, fix)) continue;
      lastPoint = { ...fix, seq: (lastPoint?.seq ?? -1) + 1, segment: 0 };
      points.push({ ...lastPoint, timestamp: iso(nextFixAt) });
    }
    while (points.length > 0) {
      const batch = points.splice(0, POINTS_PER_REQUEST_MAX);
      await call("POST", `${route}/points`, { points: batch });
    }
  }

  await call("POST", "/routes", {
    id: routeId,
    name: "Simulated walk",
    startedAt: iso(startedAt),
  });
  await call("PATCH", route, { shared: true });
  await uploadTrail();

  return {
    uploadTrail,
    async raiseAlarm(details) {
      alarm = await call("POST", "/alarms", {
        id: randomUUID(),
        ...here(),
        ...details,
        batteryPct: batteryPct(),
        language: "it",
      });
      return alarm;
    },
    /** Resolves to the alarm as it now stands. */
    sendPosition: () =>
      call("POST", `/alarms/${alarm.id}/positions`, {
        positions: [{ seq: alarmSeq++, ...here(), ageS: 0 }],
        batteryPct: batteryPct(),
      }),
    endRoute: () => call("PATCH", route, { endedAt: iso(Date.now()) }),
  };
}
