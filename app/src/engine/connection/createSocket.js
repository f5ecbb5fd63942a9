import { SECOND } from "@mountain-rescue/core/time";

import { backoffMs } from "../support/backoff.js";
import { createEmitter } from "../support/emitter.js";
import { createTimer } from "../support/timer.js";

// The server pings every 10 s.
const SILENCE_LIMIT_MS = 25 * SECOND;
const PING_OVERDUE_MS = 12 * SECOND;
const RECONNECT = { firstMs: SECOND, maxMs: 30 * SECOND };
const RECHECK_SESSION = 4401;

function readFrame(text) {
  try {
    return JSON.parse(text) ?? {};
  } catch {
    return {};
  }
}

/** The socket's one owner. Besides the server's events it emits "open" and "close". */
export function createSocket({ clock, network, onSessionDoubt }) {
  const frames = createEmitter();
  const watchdog = createTimer(clock, reconnectLater);
  const reconnection = createTimer(clock, connect);
  let token = null;
  let socket = null;
  let isOpen = false;
  let heardAt = 0;
  let failures = 0;

  function heard() {
    heardAt = clock.now();
    watchdog.set(SILENCE_LIMIT_MS);
  }

  // A dead link never finishes closing, so the socket is disowned, not awaited.
  function disconnect() {
    const [old, wasOpen] = [socket, isOpen];
    socket = null;
    isOpen = false;
    watchdog.clear();
    reconnection.clear();
    old?.close();
    if (wasOpen) frames.emit({ event: "close" });
  }

  function reconnectLater() {
    disconnect();
    reconnection.set(backoffMs(++failures, RECONNECT));
  }

  function connect() {
    disconnect();
    if (!token) return;
    const own = network.openSocket(token);
    const whileOwned = (handle) => (event) => own === socket && handle(event);
    socket = own;
    heard();

    own.onopen = whileOwned(() => {
      isOpen = true;
      heard();
      frames.emit({ event: "open" });
    });
    own.onmessage = whileOwned(({ data }) => {
      // Not reset on opening: a server that accepts and drops must not cause a tight loop.
      failures = 0;
      heard();
      const frame = readFrame(data);
      if (frame.event === "ping") own.send(JSON.stringify({ event: "pong" }));
      else frames.emit(frame);
    });
    own.onerror = whileOwned(reconnectLater);
    own.onclose = whileOwned(({ code }) => {
      reconnectLater();
      if (code === RECHECK_SESSION) onSessionDoubt();
    });
  }

  return {
    socket: {
      isOpen: () => isOpen,
      on: (name, listener) =>
        frames.subscribe(({ event, data }) => event === name && listener(data)),
    },
    setToken(next) {
      if (next === token) return;
      token = next;
      failures = 0;
      connect();
    },
    /** Skips the backoff, and replaces a socket that died while timers were stopped. */
    wake() {
      const isOverdue = Math.abs(clock.now() - heardAt) > PING_OVERDUE_MS;
      if (!socket || isOverdue) connect();
    },
  };
}
