import { rolesOf } from "../accounts/sessions.js";
import { isOperator } from "../http/authenticate.js";
import { CLOSE, keepAlive } from "./socket.js";

const SOCKETS_PER_USER_MAX = 50;

/** This process's open sockets, each as `{socket, session}`. */
export function createSockets(clock) {
  const byUser = new Map();
  const operators = new Set();
  const ofUser = (userId) => byUser.get(userId) ?? [];
  const all = () => [...byUser.values()].flat();

  function remove(peer) {
    const { userId } = peer.session;
    const others = ofUser(userId).filter((other) => other !== peer);
    if (others.length > 0) byUser.set(userId, others);
    else byUser.delete(userId);
    operators.delete(peer);
  }

  return {
    ofUser,
    operators: () => [...operators],
    count: () => all().length,
    closeAll: (code) => all().forEach(({ socket }) => socket.close(code)),

    add(socket, session) {
      const peer = { socket, session };
      const peers = [...ofUser(session.userId), peer];
      byUser.set(session.userId, peers);
      if (isOperator(session)) operators.add(peer);
      if (peers.length > SOCKETS_PER_USER_MAX) peers[0].socket.terminate();
      socket.on("close", () => remove(peer));
      keepAlive(socket, session, clock);
    },

    /** Those whose session and role still stand in the database. The rest are closed. */
    async admitted(db, peers) {
      if (peers.length === 0) return peers;
      const ids = peers.map(({ session }) => session.id);
      const roles = await rolesOf(db, ids, clock.now());
      return peers.filter(({ socket, session }) => {
        const stands = roles.get(session.id) === session.role;
        if (!stands) socket.close(CLOSE.sessionChanged);
        return stands;
      });
    },
  };
}
