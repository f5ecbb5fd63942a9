import { unavailable } from "../../http/errors.js";
import { CLOSE } from "../socket.js";

export default {
  method: "GET",
  url: "/ws",
  websocket: true,
  schema: {},
  // A socket that can hear nothing must not look like a quiet one.
  async preHandler({ server }) {
    if (!server.realtime.isListening())
      throw unavailable("The live feed is reconnecting");
  },
  handler(socket, { server, session }) {
    if (server.server.listening) server.realtime.sockets.add(socket, session);
    else socket.close(CLOSE.goingAway);
  },
};
