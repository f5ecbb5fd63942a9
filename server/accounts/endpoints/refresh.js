import { session as signedIn } from "@mountain-rescue/core/schemas/accounts";

import { renewSession } from "../sessions.js";
import { findUser } from "../users.js";

export default {
  method: "POST",
  url: "/auth/refresh",
  schema: {
    summary: "Renew the session, with today's role",
    response: { 200: signedIn },
  },
  async handler({ db, server, session }) {
    const now = server.clock.now();
    const renewed = await renewSession(db, session, now);
    return {
      token: server.tokens.issue(renewed, now),
      user: await findUser(db, session.userId),
    };
  },
};
