import assert from "node:assert/strict";
import { after } from "node:test";

import { startTestServer } from "../../../server/testing/startTestServer.js";

const MOVE_FIELDS = {
  verify: { position: { lat: 46.5, lon: 11.8 } },
  forward: { forwardedTo: "Soccorso Alpino Trentino" },
  close: { closeReason: "self_resolved" },
};

/** A server and an operator, for the length of a test file. */
export async function openCentre() {
  const server = await startTestServer();
  const operator = await server.signInOperator();
  after(() => server.stop());

  const tryMove = (id, type) =>
    operator.request("POST", `/alarms/${id}/events`, {
      type,
      ...MOVE_FIELDS[type],
    });

  return {
    server,
    operator,
    tryMove,
    read: async (path) => (await operator.request("GET", path)).body,
    async move(id, ...types) {
      for (const type of types)
        assert.equal((await tryMove(id, type)).status, 200);
    },
  };
}
