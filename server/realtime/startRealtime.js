import { loggable } from "../http/errors.js";
import { createDeliveries } from "./deliveries.js";
import { startListener } from "./listener.js";
import { CLOSE } from "./socket.js";
import { createSockets } from "./sockets.js";

/** Carries PostgreSQL's notices, from any process, to this one's sockets. */
export async function startRealtime(app) {
  const sockets = createSockets(app.clock);
  const deliveries = createDeliveries(app, sockets);
  // Each channel keeps its order, and a backlog of points never holds up an alarm.
  const lanes = {};

  const listener = await startListener(app.settings.databaseUrl, {
    channels: Object.keys(deliveries),
    onNotice(channel, payload) {
      lanes[channel] = Promise.resolve(lanes[channel])
        .then(() => deliveries[channel](JSON.parse(payload)))
        .catch((error) => {
          app.log.warn(loggable(error), "a notice could not be delivered");
          sockets.closeAll(CLOSE.tryAgain);
        });
    },
    onLost() {
      app.log.warn("lost the database's notices; reconnecting");
      sockets.closeAll(CLOSE.tryAgain);
    },
  });
  app.addHook("onClose", async () => {
    await listener.stop();
    await Promise.all(Object.values(lanes));
  });

  return { sockets, isListening: listener.isListening };
}
