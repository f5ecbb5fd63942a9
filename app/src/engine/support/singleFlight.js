/** Wraps a task so that runs never overlap. Calls during a run earn one more run. */
export function singleFlight(task) {
  let running = null;
  let wanted = false;

  async function drain() {
    try {
      while (wanted) {
        wanted = false;
        await task();
      }
    } finally {
      running = null;
    }
  }

  return () => {
    wanted = true;
    // Deferred, so that a task that calls back in finds itself running.
    running ??= Promise.resolve().then(drain);
    return running;
  };
}
