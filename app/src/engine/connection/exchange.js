import { SECOND } from "@mountain-rescue/core/time";

import { ApiError } from "./ApiError.js";

const TIMEOUT_MS = 10 * SECOND;

const unreachable = (message) => new ApiError({ code: "unreachable", message });

export const hasTimedOut = (error) => error.message === "timed out";

/** Captive portals and proxies answer too, with any status, but lack our header. */
function readReply({ status, headers, text }) {
  if (!headers.get("x-mountain-rescue")) throw unreachable("not our reply");
  return {
    status,
    body: status === 204 ? null : JSON.parse(text),
    serverTime: Number(headers.get("x-server-time")),
    retryAfterS: Number(headers.get("retry-after")),
  };
}

/** One request and our API's whole reply, within the time limit, or an ApiError. */
export async function exchange({ clock, network }, { signal, ...request }) {
  if (signal?.aborted) throw new ApiError({ code: "aborted" });

  const controller = new AbortController();
  let giveUp;
  const givenUp = new Promise((_, reject) => {
    giveUp = (error) => {
      reject(error);
      controller.abort();
    };
  });
  const onAbort = () => giveUp(new ApiError({ code: "aborted" }));
  const onTimeout = () => giveUp(unreachable("timed out"));
  const timeout = clock.setTimeout(onTimeout, TIMEOUT_MS);
  signal?.addEventListener("abort", onAbort);

  try {
    const reply = network.request({ ...request, signal: controller.signal });
    return readReply(await Promise.race([givenUp, reply]));
  } catch (error) {
    throw error instanceof ApiError ? error : unreachable("no reply");
  } finally {
    clock.clearTimeout(timeout);
    signal?.removeEventListener("abort", onAbort);
  }
}
