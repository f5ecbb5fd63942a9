import { ApiError } from "./ApiError.js";
import { exchange } from "./exchange.js";

/** Calls take `{signal, token}` last. `onReply` hears of each reply that is ours. */
export function createApi({ clock, network, currentToken, onReply }) {
  async function call(method, path, body, options = {}) {
    const { signal, token = currentToken() } = options;
    const request = { method, path, body, token, signal };
    const reply = await exchange({ clock, network }, request);
    onReply({ ...reply, token });
    if (reply.status < 300) return reply.body;

    const { code, message } = reply.body ?? {};
    throw new ApiError({ ...reply, code, message });
  }

  const withBody =
    (method) =>
    (path, body = {}, options) =>
      call(method, path, body, options);
  const withoutBody = (method) => (path, options) =>
    call(method, path, undefined, options);

  return {
    get: withoutBody("GET"),
    delete: withoutBody("DELETE"),
    post: withBody("POST"),
    put: withBody("PUT"),
    patch: withBody("PATCH"),
  };
}
