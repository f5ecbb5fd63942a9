import { SECOND } from "@mountain-rescue/core/time";

const PING_MS = 10 * SECOND;
const UNANSWERED_PINGS_MAX = 3;
const UNSENT_BYTES_MAX = 4 * 1024 * 1024;
const PING = JSON.stringify({ event: "ping" });

export const CLOSE = {
  goingAway: 1001,
  // Frames may have been missed: the client reconnects and fetches again.
  tryAgain: 1013,
  // The session or its role changed: the client checks it over HTTP.
  sessionChanged: 4401,
};

export const socketOptions = (app) => ({
  options: {
    maxPayload: 1024,
    clientTracking: false,
    closeTimeout: 2 * SECOND,
    handleProtocols: (offered) => offered.has("bearer") && "bearer",
  },
  errorHandler: (error, socket) => socket.terminate(),
  preClose: async () => app.realtime.sockets.closeAll(CLOSE.goingAway),
});

export function dropOnError() {
  this.terminate();
}

/** A client that has stopped reading is dropped, not buffered for. */
export function send(socket, text) {
  if (socket.bufferedAmount > UNSENT_BYTES_MAX) socket.terminate();
  else socket.send(text);
}

/** Each socket has its own timer, so ten thousand pings never fall in one turn. */
export function keepAlive(socket, session, clock) {
  let unanswered = 0;
  const timer = setInterval(() => {
    if (session.expiresAt <= clock.now()) socket.close(CLOSE.sessionChanged);
    else if (++unanswered > UNANSWERED_PINGS_MAX) socket.terminate();
    else send(socket, PING);
  }, PING_MS);
  socket.on("message", () => (unanswered = 0));
  socket.on("close", () => clearInterval(timer));
}
