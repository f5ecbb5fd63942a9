import { session, verification } from "@mountain-rescue/core/schemas/accounts";

import { oneRow, transaction } from "../../database/sql.js";
import { invalid } from "../../http/errors.js";
import { readText } from "../../http/input.js";
import { redeemCode } from "../codes.js";
import { readPhone } from "../readPhone.js";
import { startSession } from "../sessions.js";
import { USER } from "../users.js";

const PROBLEMS = {
  wrong_code: "is wrong",
  code_expired: "has expired. Ask for a new one",
  too_many_tries: "was tried too many times. Ask for a new one",
};

const upsertUser = oneRow(`
  INSERT INTO users (phone, device_id, created_at) VALUES ($1, $2, $3)
  ON CONFLICT (phone) DO UPDATE SET device_id = coalesce($2, users.device_id)
  RETURNING ${USER}`);

export default {
  method: "POST",
  url: "/auth/sms/verify",
  config: { public: true },
  schema: {
    summary: "Sign in with the code",
    body: verification,
    response: { 200: session },
  },
  async handler({ body, db, server }) {
    const phone = readPhone(body.phone);
    const { client = "device" } = body;
    const deviceId = client === "device" ? readText(body.deviceId) : null;
    if (client === "device" && !deviceId)
      throw invalid("deviceId", "is required");

    const now = server.clock.now();
    const code = body.code.replace(/\s/g, "");
    // A failure is returned, not thrown, so that the counted try is committed.
    const { problem, ...signedIn } = await transaction(
      db,
      async (connection) => {
        const problem = await redeemCode(connection, phone, code, now);
        if (problem) return { problem };
        const user = await upsertUser(
          connection,
          phone,
          deviceId,
          new Date(now),
        );
        const started = await startSession(connection, user, client, now);
        return { user, token: server.tokens.issue(started, now) };
      },
    );
    if (problem) throw invalid("code", PROBLEMS[problem], problem);
    return signedIn;
  },
};
