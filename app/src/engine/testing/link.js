import { setImmediate } from "node:timers/promises";

export const reply = (
  status,
  body,
  headers = { "x-mountain-rescue": "1" },
) => ({
  status,
  headers: new Headers(headers),
  text: typeof body === "string" ? body : JSON.stringify(body),
});

/** What a link can do to a request. `send()` lets it through. */
export const FAULTS = {
  none: (_, send) => send(),
  offline: () => Promise.reject(new TypeError("Network request failed")),
  silence: () => new Promise(() => {}),
  replyLost: (_, send) => send().then(FAULTS.offline),
  captivePortal: async () => reply(200, "<html>Welcome!</html>", {}),
};

/** A socket that a test opens, feeds and closes by hand. */
const handSocket = () => ({
  sent: [],
  isClosed: false,
  send(text) {
    this.sent.push(JSON.parse(text));
  },
  close() {
    this.isClosed = true;
  },
  receive(frame) {
    this.onmessage({ data: JSON.stringify(frame) });
  },
});

/**
 * A `network` in front of another, which logs requests and passes each through
 * `link.fault`. Without `openSocket` behind it, its sockets are worked by hand.
 */
export function createLink({ request, openSocket = handSocket }) {
  const inFlight = new Set();
  const link = {
    fault: FAULTS.none,
    requests: [],
    sockets: [],

    /** Lets a request through. Once under way, an abort cannot call it back. */
    send({ signal, ...sent }) {
      const outcome = request(sent);
      const done = outcome.catch(() => {}).then(() => inFlight.delete(done));
      inFlight.add(done);
      return outcome;
    },

    async request(sent) {
      link.requests.push(sent);
      return link.fault(sent, () => link.send(sent));
    },

    openSocket(token) {
      link.sockets.push(openSocket(token));
      return link.sockets.at(-1);
    },

    /** The requests so far whose "METHOD /path" matches. */
    matching: (pattern) =>
      link.requests.filter(({ method, path }) =>
        pattern.test(`${method} ${path}`),
      ),

    async settle() {
      do {
        await Promise.all(inFlight);
        await setImmediate();
      } while (inFlight.size > 0);
    },
  };
  return link;
}
