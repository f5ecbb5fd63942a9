import { SetupError } from "../SetupError.js";

const TIMEOUT_MS = 10_000;

/** `call(method, path, body)` on the server at `address`; throws unless it succeeds. */
export const createApiClient =
  (address, token) => async (method, path, body) => {
    const response = await fetch(address + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { "content-type": "application/json" }),
      },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    }).catch(() => {
      throw new SetupError(
        `Nothing answers at ${address}. Start "mountain-rescue serve --demo", with the same HOST and PORT.`,
      );
    });
    const reply = await response.json().catch(() => null);
    if (response.ok) return reply;
    const cause = reply?.message ?? response.statusText;
    throw Object.assign(
      new SetupError(
        `${method} ${address}${path}: ${response.status} ${cause}`,
      ),
      { code: reply?.code },
    );
  };
