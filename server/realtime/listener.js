import { SECOND } from "@mountain-rescue/core/time";
import pg from "pg";

import { connectionSettings } from "../database/pool.js";

const RECONNECT_MS = SECOND / 2;
const PROBE_MS = 5 * SECOND;

/** Holds one connection that LISTENs, and keeps replacing it until `stop()`. */
export async function startListener(url, { channels, onNotice, onLost }) {
  let current = null;
  let stopped = false;
  let timer;

  async function connect() {
    const client = new pg.Client(connectionSettings(url));
    client.on("error", () => lose(client));
    client.on("notification", ({ channel, payload }) =>
      onNotice(channel, payload),
    );
    try {
      await client.connect();
      await client.query(channels.map((name) => `LISTEN ${name}`).join(";"));
    } catch (error) {
      client.end();
      throw error;
    }
    if (stopped) return client.end();
    current = client;
    // A connection that died in silence looks like a quiet night until it is used.
    timer = setInterval(
      () => client.query("SELECT").catch(() => lose(client)),
      PROBE_MS,
    );
  }

  function reconnectSoon() {
    if (!stopped)
      timer = setTimeout(() => connect().catch(reconnectSoon), RECONNECT_MS);
  }

  function lose(client) {
    if (client !== current) return;
    current = null;
    clearInterval(timer);
    client.end();
    onLost();
    reconnectSoon();
  }

  await connect();
  return {
    isListening: () => current !== null,
    async stop() {
      stopped = true;
      clearInterval(timer);
      await current?.end();
    },
  };
}
