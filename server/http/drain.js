import { SECOND } from "@mountain-rescue/core/time";

const IDLE_CHECK_MS = 50;
const DRAIN_LIMIT_MS = 10 * SECOND;

/** On a stop, requests under way get their reply, and no kept-alive connection holds it up. */
export function drainOnClose(app) {
  let idleCheck, limit;
  app.addHook("preClose", async () => {
    idleCheck = setInterval(
      () => app.server.closeIdleConnections(),
      IDLE_CHECK_MS,
    );
    limit = setTimeout(() => app.server.closeAllConnections(), DRAIN_LIMIT_MS);
  });
  app.addHook("onClose", async () => {
    clearInterval(idleCheck);
    clearTimeout(limit);
  });
}
