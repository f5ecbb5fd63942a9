import { user } from "@mountain-rescue/core/schemas/accounts";

import { findUser } from "../users.js";

export default {
  method: "GET",
  url: "/profile",
  schema: { summary: "Read one's own profile", response: { 200: user } },
  handler: ({ db, session }) => findUser(db, session.userId),
};
