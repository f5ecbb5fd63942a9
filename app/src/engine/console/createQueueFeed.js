import { SECOND } from "@mountain-rescue/core/time";

import { createObservable } from "../support/observable.js";
import { singleFlight } from "../support/singleFlight.js";
import { createTimer } from "../support/timer.js";

const POLL_MS = 5 * SECOND;
const DEAD_AFTER_MS = 30 * SECOND;
const PROMPTS = ["open", "alarm:new", "alarm:status"];

const EMPTY = {
  open: null,
  standDown: [],
  ringing: [],
  lastSuccessAt: null,
  dead: false,
  forbidden: false,
};

// Someone whom nobody has answered comes before a case that is in hand.
const URGENCY = ["unacknowledged", "pressedAgain", "standDown", "abandoned"];
const urgencyOf = ({ attention }) => URGENCY.indexOf(attention);

/** Keeps the objects and the list that have not changed, so that they are not redrawn. */
function keepUnchanged(before, alarms) {
  const known = new Map(before?.map((alarm) => [JSON.stringify(alarm), alarm]));
  const list = alarms.map((alarm) => known.get(JSON.stringify(alarm)) ?? alarm);
  const isSame =
    list.length === before?.length &&
    list.every((alarm, index) => alarm === before[index]);
  return isSame ? before : list;
}

/** The console's queue. Frames only prompt a fetch, so a lost frame loses no alarm. */
export function createQueueFeed({ connection: { api, socket }, clock }) {
  const [observable, update] = createObservable(EMPTY);
  const poll = createTimer(clock, () => refresh());
  const watchdog = createTimer(clock, () => update({ dead: true }));
  let shift = null;

  async function fetchQueue(signal) {
    const [open, standDown] = await Promise.all([
      api.get("/alarms?status=open", { signal }),
      api.get("/alarms?status=standDown", { signal }),
    ]);
    // An alarm cancelled between the two reads is in both.
    const cancelled = new Set(standDown.map(({ id }) => id));
    const before = observable.getState();
    const queue = {
      open: keepUnchanged(
        before.open,
        open.filter(({ id }) => !cancelled.has(id)),
      ),
      standDown: keepUnchanged(before.standDown, standDown),
    };
    const ringing = [...queue.open, ...queue.standDown]
      .filter((alarm) => alarm.needsAttention)
      .sort((a, b) => urgencyOf(a) - urgencyOf(b));
    return { ...queue, ringing };
  }

  const refresh = singleFlight(async () => {
    if (!shift) return;
    const { signal } = shift;
    poll.set(POLL_MS);
    try {
      const queue = await fetchQueue(signal);
      if (signal.aborted) return;
      watchdog.set(DEAD_AFTER_MS);
      update({ ...EMPTY, ...queue, lastSuccessAt: clock.now() });
    } catch ({ status }) {
      if (status === 403) update({ ...EMPTY, forbidden: true });
    }
  });

  return {
    ...observable,
    refresh,

    start() {
      if (shift) return;
      shift = new AbortController();
      for (const event of PROMPTS) {
        shift.signal.addEventListener("abort", socket.on(event, refresh));
      }
      watchdog.set(DEAD_AFTER_MS);
      refresh();
    },

    stop() {
      shift?.abort();
      shift = null;
      poll.clear();
      watchdog.clear();
      update(EMPTY);
    },
  };
}
