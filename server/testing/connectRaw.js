import net from "node:net";

import { SECOND } from "@mountain-rescue/core/time";

/** A bare connection to a test server, which fails naming `what` if it is left open. */
export function connectRaw(url, what) {
  const connection = net.connect(new URL(url).port, "127.0.0.1");
  return connection.setTimeout(10 * SECOND, () =>
    connection.destroy(new Error(`${what} was left open`)),
  );
}
