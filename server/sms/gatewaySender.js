import { SECOND } from "@mountain-rescue/core/time";

// Shorter than the phone's own wait, so that it hears of the failure.
const TIMEOUT_MS = 8 * SECOND;

/** Sends through an HTTP GET address with `{to}` and `{text}` in it. Any 2xx is success. */
export const createGatewaySender = (template) => ({
  async send(to, text) {
    const url = new URL(
      template.replace(/\{(to|text)\}/g, (_, name) =>
        encodeURIComponent({ to, text }[name]),
      ),
    );
    // fetch takes no user name or password in an address.
    const credentials = decodeURIComponent(`${url.username}:${url.password}`);
    const headers = url.username
      ? {
          authorization: `Basic ${Buffer.from(credentials).toString("base64")}`,
        }
      : {};
    url.username = url.password = "";

    const response = await fetch(url, {
      headers,
      // A redirect is usually to a sign-in page, whose 200 would pass for success.
      redirect: "manual",
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok)
      throw new Error(`The SMS gateway answered ${response.status}`);
  },
});
