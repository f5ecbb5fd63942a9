import { SECOND } from "@mountain-rescue/core/time";

import { forgetOldCodes } from "./accounts/codes.js";
import { forgetExpiredSessions } from "./accounts/sessions.js";
import { loggable } from "./http/errors.js";
import { forgetOldPolls } from "./paging/consoles.js";
import { pageOnCall } from "./paging/pageOnCall.js";

const SWEEP_MS = 2 * SECOND;

async function tidy({ clock, db }) {
  const now = clock.now();
  await forgetOldCodes(db, now);
  await forgetExpiredSessions(db, now);
  await forgetOldPolls(db, now);
}

/** Runs all timed work, in every process. Gives a function that sweeps once more. */
export function startSweeping(app) {
  const report = (error) => app.log.warn(loggable(error), "a sweep failed");
  let sweeping = Promise.resolve();
  const sweep = () =>
    (sweeping = sweeping.then(async () => {
      await pageOnCall(app).catch(report);
      await tidy(app).catch(report);
    }));

  let stopped = false;
  const timer = setTimeout(async () => {
    await sweep();
    if (!stopped) timer.refresh();
  }, SWEEP_MS);
  app.addHook("onClose", () => {
    stopped = true;
    clearTimeout(timer);
    return sweeping;
  });
  return sweep;
}
