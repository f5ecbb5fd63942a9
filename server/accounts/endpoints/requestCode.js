import { codeRequest } from "@mountain-rescue/core/schemas/accounts";
import { noContent } from "@mountain-rescue/core/schemas/parts";

import { oneRow, transaction } from "../../database/sql.js";
import { loggable, rateLimited, Refusal } from "../../http/errors.js";
import { codeText } from "../../sms/texts.js";
import { issueCode, requestsInLastHour, withdrawCode } from "../codes.js";
import { readPhone } from "../readPhone.js";

const LIMIT_PER_NUMBER = 5;

const takeTurn = oneRow(
  "SELECT pg_advisory_xact_lock(hashtext('sign-in codes'))",
);
const findOperator = oneRow(
  "SELECT FROM users WHERE phone = $1 AND role = 'operator'",
);

async function checkLimits(connection, settings, phone, address, now) {
  await takeTurn(connection);
  const recent = await requestsInLastHour(connection, phone, address, now);
  const flooded =
    recent.fromAddress >= settings.smsLimitPerAddress ||
    recent.inTotal >= settings.smsLimitTotal;
  // A flood of requests must not keep the next shift from signing in.
  if (
    recent.forNumber >= LIMIT_PER_NUMBER ||
    (flooded && !(await findOperator(connection, phone)))
  ) {
    throw rateLimited(
      "Too many codes were requested. Try again within an hour",
    );
  }
}

export default {
  method: "POST",
  url: "/auth/sms/request",
  config: { public: true },
  schema: {
    summary: "Send a sign-in code by SMS",
    body: codeRequest,
    response: { 204: noContent },
  },
  async handler({ body, db, ip = "", log, server }, reply) {
    const phone = readPhone(body.phone);
    const now = server.clock.now();
    const code = await transaction(db, async (connection) => {
      await checkLimits(connection, server.settings, phone, ip, now);
      return issueCode(connection, phone, now, ip);
    });
    try {
      await server.sms.send(phone, codeText(code, body.language));
    } catch (error) {
      server.metrics.smsFailures.inc({ purpose: "code" });
      log.error(loggable(error), "a sign-in code could not be sent");
      await withdrawCode(db, phone, code);
      throw new Refusal(
        503,
        "sms_failed",
        "The SMS could not be sent. Try again",
      );
    }
    return reply.code(204).send();
  },
};
