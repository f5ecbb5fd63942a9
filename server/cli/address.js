import { isIPv6 } from "node:net";

const EVERY_INTERFACE = ["0.0.0.0", "::"];

/** Where a program on this machine reaches a server that listens on `host` and `port`. */
export function addressOf({ host, port }) {
  if (EVERY_INTERFACE.includes(host)) return `http://127.0.0.1:${port}`;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}
