import { singleFlight } from "../support/singleFlight.js";
import { createTimer } from "../support/timer.js";
import { createRequests } from "./requests.js";
import { nextDeadline, requestsDue } from "./schedule.js";
import { nextReportAt } from "./sharing.js";

const AT_ONCE = -Infinity;

/**
 * Makes the alarm's requests, one at a time, so that replies cannot overtake
 * each other. It shares no queue with uploads. `onChange` hears when a request
 * starts or ends.
 */
export function createAlarmLane(parts) {
  const { connection, clock, store, readings, signal, log, onChange } = parts;
  const requests = createRequests(parts);
  const timer = createTimer(clock, () => pump());
  let inFlight = null;
  let checkWanted = false;
  let checkTriedAt = AT_ONCE;

  const facts = () => ({
    ...readings(),
    checkWanted,
    checkTriedAt,
    socketIsOpen: connection.socket.isOpen(),
    isBusy: inFlight !== null,
  });
  const interrupt = () => inFlight?.controller.abort();

  function tick() {
    store.dispatch({ type: "timePassed" });
    const { sharing } = store.getState();
    if (sharing && clock.now() >= nextReportAt(sharing, readings())) {
      store.dispatch({ type: "positionTaken", fix: readings().fix });
    }
    const now = clock.now();
    const delayMs = nextDeadline(store.getState(), facts()) - now;
    timer.set(signal.aborted ? Infinity : delayMs);
  }

  async function attempt(name, controller) {
    try {
      await requests[name](controller.signal);
      // Ends the other try, when two were racing.
      controller.abort();
    } catch ({ code, status }) {
      log.info("An alarm request failed", { name, code, status });
      if (name === "check") checkWanted = true;
    }
  }

  function nextRequest() {
    const now = clock.now();
    const due = requestsDue(store.getState(), facts());
    return due.find(([, at]) => at <= now)?.[0];
  }

  const drain = singleFlight(async () => {
    for (let name; !signal.aborted && (name = nextRequest());) {
      if (name === "check") [checkWanted, checkTriedAt] = [false, clock.now()];
      inFlight = { name, controller: new AbortController() };
      onChange();
      const outcome = attempt(name, inFlight.controller);
      tick();
      await outcome;
      inFlight = null;
      tick();
    }
    onChange();
  });

  function pump() {
    tick();
    return drain();
  }

  clock.onSet((byMs) => (checkTriedAt += byMs));
  signal.addEventListener("abort", () => {
    timer.clear();
    interrupt();
  });

  return {
    pump,
    interrupt,
    isSending: () => inFlight !== null && inFlight.name !== "check",

    wantCheck() {
      [checkWanted, checkTriedAt] = [true, AT_ONCE];
    },

    /**
     * A request begun without coverage may hang until it times out, yet may
     * also be about to succeed. So a press is raced by a second try.
     */
    hurry() {
      if (!inFlight || inFlight.isRaced || nextRequest() !== "raise") return;
      if (inFlight.name !== "raise") return interrupt();
      inFlight.isRaced = true;
      attempt("raise", inFlight.controller);
    },
  };
}
