import { randomUUID } from "node:crypto";

import { pretendFix } from "@mountain-rescue/core/track/pretendWalk";
import { MINUTE, SECOND } from "@mountain-rescue/core/time";

import { expect } from "./support/fixtures.js";
import { DOLOMITES } from "./support/openApp.js";

export const TRENTINO = "Soccorso Alpino e Speleologico Trentino";

async function post(client, path, body) {
  const reply = await client.request("POST", path, body);
  expect(reply.status, reply.body?.message).toBe(200);
  return reply.body;
}

/** A new person, or `caller`, raises an alarm through the API. */
export async function raise(server, { caller, profile, ...details } = {}) {
  caller ??= await server.signIn({ profile });
  const press = () =>
    post(caller, "/alarms", {
      id: randomUUID(),
      ...DOLOMITES,
      called112: true,
      tags: ["injured"],
      peopleCount: 2,
      ...details,
    });
  const { id } = await press();
  return {
    id,
    caller,
    pressAgain: press,
    cancel: () => post(caller, `/alarms/${id}/cancel`, {}),
    moveBy: (operator, move) => post(operator, `/alarms/${id}/events`, move),
    status: async () =>
      (await caller.request("GET", `/alarms/${id}`)).body.status,
  };
}

/** A new person who has been recording a route for 40 minutes, and where they are. */
export async function walk(server, { profile, shared = false } = {}) {
  const caller = await server.signIn({ profile });
  const id = randomUUID();
  const began = Date.now() - 40 * MINUTE;
  const points = Array.from({ length: 240 }, (_, seq) => ({
    ...pretendFix(seq * 10 * SECOND),
    seq,
    timestamp: new Date(began + seq * 10 * SECOND),
  }));
  await post(caller, "/routes", {
    id,
    name: "Viel del Pan",
    startedAt: new Date(began),
  });
  await post(caller, `/routes/${id}/points`, { points });
  const share = (on) =>
    caller.request("PATCH", `/routes/${id}`, { shared: on });
  await share(shared);
  return { caller, share, position: pretendFix(40 * MINUTE) };
}

/** Listens to the page's real audio. Gives `expectRinging(true or false)`. */
export async function listen(page) {
  await page.evaluate(() => {
    const { prototype } = globalThis.AudioBufferSourceNode;
    const { start, stop } = prototype;
    const loops = (globalThis.loops = new Set());
    prototype.start = function () {
      if (this.loop) loops.add(this);
      start.call(this);
    };
    prototype.stop = function () {
      loops.delete(this);
      stop.call(this);
    };
  });
  const isRinging = () =>
    [...globalThis.loops].some(({ context }) => context.state === "running");
  return (expected) =>
    expect.poll(() => page.evaluate(isRinging), "ringing").toBe(expected);
}

export const clipboardOf = (page) =>
  page.evaluate(() => navigator.clipboard.readText());
