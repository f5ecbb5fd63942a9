import { SECOND } from "@mountain-rescue/core/time";

import openSocket from "../realtime/endpoints/openSocket.js";

const IDLE_LIMIT_MS = SECOND;

/**
 * Node stops watching a connection that asks for an upgrade. One that is answered
 * with a page or a 404 would stay open for good, and hold up a stop.
 */
export function closeStrayUpgrades(app) {
  function limit({ url }, socket) {
    if (url.split("?")[0] !== openSocket.url)
      socket.setTimeout(IDLE_LIMIT_MS, socket.destroy);
  }
  app.server.on("upgrade", limit);
  // The socket plugin stops listening here. Left alone, this listener would be
  // handed every late handshake, and answer none.
  app.addHook("preClose", async () => {
    app.server.off("upgrade", limit);
  });
}
