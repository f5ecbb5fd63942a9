import { findSession } from "../accounts/sessions.js";
import { notFound, notPermitted, signedOut } from "./errors.js";
import { readUuid } from "./input.js";

export const isOperator = (session) => session.role === "operator";

const MAY_ENTER = {
  user: () => true,
  device: (session) => session.client === "device",
  operator: isOperator,
};

export function bearerToken({ headers }) {
  const inHeader = /^Bearer +(\S+)$/i.exec(headers.authorization);
  // Browsers cannot set a header on a socket, so they offer it as a subprotocol.
  return (inHeader ??
    /^bearer, *(\S+)$/.exec(headers["sec-websocket-protocol"]))?.[1];
}

/**
 * Runs before every endpoint, as its `config` says:
 * - `public`: needs no token
 * - `access`: "user" (the default), "device" or "operator"
 * - `urgent`: uses the database connections that are kept for alarms
 * - `checksOwnSession`: looks the session up inside its own statement
 */
export async function authenticate(request) {
  const { alarmDb, clock, db, tokens } = request.server;
  const { config } = request.routeOptions;
  request.db = config.urgent ? alarmDb : db;
  if (config.public) return;

  const now = clock.now();
  const claimed = tokens.read(bearerToken(request), now);
  request.session =
    claimed && !config.checksOwnSession
      ? await findSession(request.db, claimed, now)
      : claimed;
  if (!request.session) throw signedOut();
  if (!MAY_ENTER[config.access ?? "user"](request.session))
    throw notPermitted();

  if ("id" in request.params) {
    request.params.id = readUuid(request.params.id);
    if (!request.params.id) throw notFound();
  }
}
