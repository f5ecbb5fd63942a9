import { SECOND } from "@mountain-rescue/core/time";

import openSocket from "../realtime/endpoints/openSocket.js";

const IDLE_LIMIT_MS = SECOND;

/**
 * Node stops watching a connection that asks for an upgrade. One that is answered
 * with a page or a 404 would stay open for good, and hold up a stop.
 */
export function closeStrayUpgrades(app) {
  app.server.on("upgrade", ({ url }, socket) => {
    if (url.split("?")[0] !== openSocket.url)
      socket.setTimeout(IDLE_LIMIT_MS, socket.destroy);
  });
}
