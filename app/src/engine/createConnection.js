import { createApi } from "./connection/createApi.js";
import { createCredentials } from "./connection/createCredentials.js";
import { createSession } from "./connection/createSession.js";
import { createSocket } from "./connection/createSocket.js";

/**
 * The session, HTTP and the socket: all that the portal and the console need.
 * Takes `{clock, network, secrets, client, decodeToken, newId, log}`.
 */
export function createConnection({ network, ...parts }) {
  const { clock } = parts;
  const credentials = createCredentials(parts);
  const currentToken = () => credentials.getState().signIn?.token ?? null;
  let serverAheadMs = 0;

  const api = createApi({
    clock,
    network,
    currentToken,
    onReply(reply) {
      if (reply.serverTime) serverAheadMs = reply.serverTime - clock.now();
      onReply(reply);
    },
  });
  const { session, recheck, onReply } = createSession({
    ...parts,
    api,
    credentials,
  });
  const owner = createSocket({ clock, network, onSessionDoubt: recheck });
  credentials.subscribe(() => owner.setToken(currentToken()));

  return {
    session,
    api,
    socket: owner.socket,
    serverNow: () => clock.now() + serverAheadMs,
    async wake() {
      owner.wake();
      await credentials.sync();
      await recheck();
    },
  };
}
