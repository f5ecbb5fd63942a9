import { SECOND } from "@mountain-rescue/core/time";
import WebSocket from "ws";

import { systemClock } from "../../../app/src/engine/systemClock.js";
import { createTestPhone } from "../../../app/src/engine/testing/phone.js";
import { createTransport } from "../../../app/src/network/transport.js";
import { signIn } from "./phones.js";

export const BACKLOG = 4300;
const EVERY_MS = 10 * SECOND;

/** A phone on real time, whose day began 12 hours ago, and the order of its answered uploads and alarms. */
export async function phoneWithBacklog(server, url) {
  let behindMs = BACKLOG * EVERY_MS;
  const clock = {
    ...systemClock,
    now: () => systemClock.now() - behindMs,
    uptime: () => systemClock.uptime() - behindMs,
  };
  const transport = createTransport(url, WebSocket);
  const trace = { isOffline: false, started: [], answered: [] };
  async function request(sent) {
    const isTraced = sent.path === "/alarms" || sent.path.endsWith("/points");
    if (isTraced && trace.isOffline) throw new TypeError("No coverage");
    if (isTraced) trace.started.push(sent);
    const reply = await transport.request(sent);
    if (isTraced) trace.answered.push(sent);
    return reply;
  }
  const network = { ...transport, request };
  const phone = await signIn(server, await createTestPhone({ clock, network }));

  trace.isOffline = true;
  await phone.engine.recorder.start("A long day");
  const from = clock.now();
  behindMs = 0;
  await phone.engine.acceptFixes(
    Array.from({ length: BACKLOG }, (_, seq) => ({
      ...{ lat: 46 + seq / 30_000, lon: 11.8, accuracyM: 8, altitudeM: 2200 },
      timestamp: from + (seq + 1) * EVERY_MS,
    })),
  );
  return [phone, trace];
}
