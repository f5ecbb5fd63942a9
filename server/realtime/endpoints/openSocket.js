import { unavailable } from "../../http/errors.js";
import { CLOSE, dropOnError } from "../socket.js";

export default {
  method: "GET",
  url: "/ws",
  websocket: true,
  schema: {},
  async preHandler({ raw, server, ws }, reply) {
    // A socket that can hear nothing must not look like a quiet one.
    if (!server.realtime.isListening())
      throw unavailable("The live feed is reconnecting");
    // A socket lasts for hours. Its HTTP reply, and the plugin's error listener
    // below, would hold the whole request in memory for as long. A HEAD is never
    // upgraded, and needs its reply.
    if (ws && raw.method === "GET") reply.raw.detachSocket(raw.socket);
  },
  handler(socket, { server, session }) {
    socket.removeAllListeners("error").on("error", dropOnError);
    if (server.server.listening) server.realtime.sockets.add(socket, session);
    else socket.close(CLOSE.goingAway);
  },
};
