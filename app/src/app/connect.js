import { jwtDecode } from "jwt-decode";
import uuid from "react-native-uuid";

import { createConnection } from "~/engine/createConnection";
import { systemClock } from "~/engine/systemClock";
import { createLogger } from "~/lib/logger";
import apiUrl from "~/network/apiUrl";
import { createTransport } from "~/network/transport";
import secrets from "~/storage/secrets";

export const newId = () => uuid.v4();

/** The session, API and socket of a "device" or of the "portal". */
export const connect = (client) =>
  createConnection({
    client,
    clock: systemClock,
    network: createTransport(apiUrl),
    secrets,
    newId,
    decodeToken: jwtDecode,
    log: createLogger("connection"),
  });
