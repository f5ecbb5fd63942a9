import { Buffer } from "node:buffer";

import { HOUR, SECOND } from "@mountain-rescue/core/time";

import { createTestClock } from "./clock.js";
import { createLink, reply } from "./link.js";
import { createTestPhone } from "./phone.js";

const encode = (value) =>
  Buffer.from(JSON.stringify(value)).toString("base64url");

export const tokenOf = ({ role = "user", issuedAt }) =>
  [
    encode({ alg: "none" }),
    encode({
      role,
      iat: issuedAt / SECOND,
      exp: (issuedAt + 12 * HOUR) / SECOND,
    }),
    "",
  ].join(".");

/**
 * A signed-in test phone whose requests are answered from `phone.answers`, by
 * "METHOD /path", for replies that the real server would not give on demand.
 */
export async function scriptedPhone({ role = "user", client } = {}) {
  const user = { id: "anna", phone: "+393331234567", role };
  const clock = createTestClock();
  const answers = {
    "POST /auth/sms/verify": () =>
      reply(200, { user, token: tokenOf({ role, issuedAt: clock.now() }) }),
    "GET /profile": () => reply(200, user),
    "GET /alarms/current": () => reply(204),
    "GET /routes?limit=200": () => reply(200, []),
  };
  const link = createLink({
    request: async (request) =>
      answers[`${request.method} ${request.path}`](request),
  });
  const phone = await createTestPhone({ clock, network: link, client });
  await phone.session.verifyCode(user.phone, "123456");
  await link.settle();
  return Object.assign(phone, { link, answers, user });
}
