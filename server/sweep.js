import { SECOND } from "@mountain-rescue/core/time";

import { forgetOldCodes } from "./accounts/codes.js";
import { eraseThoseDue } from "./accounts/deferredErasure.js";
import { forgetExpiredSessions } from "./accounts/sessions.js";
import { loggable } from "./http/errors.js";
import { forgetOldPolls } from "./paging/consoles.js";
import { pageOnCall } from "./paging/pageOnCall.js";

const SWEEP_MS = 2 * SECOND;

async function tidy(app) {
  const now = app.clock.now();
  await forgetOldCodes(app.db, now);
  await forgetExpiredSessions(app.db, now);
  await forgetOldPolls(app.db, now);
  await eraseThoseDue(app);
}

/** Repeats `job`, never two runs at once. Gives a function that runs it once more. */
function repeat(app, job) {
  const report = (error) => app.log.warn(loggable(error), "a sweep failed");
  let running = Promise.resolve();
  const run = () => (running = running.then(() => job(app).catch(report)));

  let stopped = false;
  const timer = setTimeout(async () => {
    await run();
    if (!stopped) timer.refresh();
  }, SWEEP_MS);
  app.addHook("onClose", () => {
    stopped = true;
    clearTimeout(timer);
    return running;
  });
  return run;
}

/** Runs all timed work, in every process. Gives a function that sweeps once more. */
export function startSweeping(app) {
  // Apart, so that a long erasure never holds up a page.
  const runs = [pageOnCall, tidy].map((job) => repeat(app, job));
  return () => Promise.all(runs.map((run) => run()));
}
