import { once } from "node:events";
import net from "node:net";
import { setTimeout as delay } from "node:timers/promises";

const PACKET_BYTES = 1400;

export const ONE_BAR = { bitsPerSecond: 50_000, roundTripMs: 800 };
export const UNSHAPED = { bitsPerSecond: Infinity, roundTripMs: 0 };

/**
 * A loopback TCP proxy that is one slow link for all its connections. They
 * share its rate packet by packet, a new one costs a round trip, and what was
 * written before a close is still carried, as a phone's kernel would.
 * It is unshaped until `shape(ONE_BAR)`.
 */
export async function startShapedProxy(targetUrl) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set();
  const [uplink, downlink] = [{ freeAt: 0 }, { freeAt: 0 }];
  let shape = UNSHAPED;

  async function waitUntil(time) {
    if (time > performance.now()) await delay(time - performance.now());
  }

  function carry(from, to, wire, openAt) {
    let sending = waitUntil(openAt);
    let arriving = sending;

    function send(bytes, deliver) {
      sending = sending.then(async () => {
        const airtimeMs = (bytes * 8000) / shape.bitsPerSecond;
        wire.freeAt = Math.max(wire.freeAt, performance.now()) + airtimeMs;
        const arrivalAt = wire.freeAt + shape.roundTripMs / 2;
        arriving = arriving.then(() => waitUntil(arrivalAt)).then(deliver);
        await waitUntil(wire.freeAt);
      });
    }

    sockets.add(from);
    from.on("data", (chunk) => {
      for (let start = 0; start < chunk.length; start += PACKET_BYTES) {
        const packet = chunk.subarray(start, start + PACKET_BYTES);
        send(packet.length, () => to.write(packet));
      }
    });
    from.on("error", () => {}); // "close" follows.
    from.on("close", () => {
      sockets.delete(from);
      send(0, () => to.end());
    });
  }

  const proxy = net.createServer({ noDelay: true }, (client) => {
    const server = net.connect({ host: hostname, port, noDelay: true });
    carry(client, server, uplink, performance.now() + shape.roundTripMs);
    carry(server, client, downlink, 0);
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    shape: (next) => (shape = next),
    async stop() {
      shape = UNSHAPED;
      sockets.forEach((socket) => socket.destroy());
      await once(proxy.close(), "close");
    },
  };
}
