import { once } from "node:events";
import { Readable } from "node:stream";

import { loggable } from "./errors.js";

/**
 * A reply's body, once its first piece is ready: a failure until then gets its status
 * code. A later one can only cut the connection, which Fastify does without a word.
 */
export async function streamOf(pieces, log) {
  const stream = Readable.from(pieces);
  await once(stream, "readable");
  return stream.on("error", (error) =>
    log.warn(loggable(error), "a reply was cut short"),
  );
}
