import ky from "ky";

const bearer = (token) => (token ? { authorization: `Bearer ${token}` } : {});

/** The engine's `network`. It only carries: deadlines and retries are the engine's. */
export const createTransport = (baseUrl, Socket = globalThis.WebSocket) => ({
  async request({ method, path, token, body, signal }) {
    const response = await ky(baseUrl + path, {
      method,
      headers: bearer(token),
      json: body,
      signal,
      retry: 0,
      timeout: false,
      throwHttpErrors: false,
    });
    const { status, headers } = response;
    return { status, headers, text: await response.text() };
  },

  // Browsers ignore the header, so the token also travels as a subprotocol.
  openSocket: (token) =>
    new Socket(`${baseUrl.replace(/^http/, "ws")}/ws`, ["bearer", token], {
      headers: bearer(token),
    }),
});
