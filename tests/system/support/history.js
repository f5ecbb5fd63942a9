import assert from "node:assert/strict";

import { MINUTE } from "@mountain-rescue/core/time";

import { FAULTS } from "../../../app/src/engine/testing/link.js";
import { DETAILS, joinPhone } from "./phones.js";

const UNSENT_PHASES = ["sending", "retrying", "stalled", "askFirst"];

/** Gives each request the next of `fates`. What is delayed waits in the list returned. */
function breakLink(link, fates) {
  const delayed = [];
  const delay = (task) =>
    new Promise((resolve, reject) =>
      delayed.push(() => task().then(resolve, reject)),
    );
  const all = {
    ...FAULTS,
    requestDelayed: (_, send) => delay(send),
    replyDelayed: (_, send) => send().then((reply) => delay(async () => reply)),
    repeated: (_, send) => (delay(send), send()),
    failedButDelayed: (_, send) => (delay(send), FAULTS.offline()),
  };
  let count = 0;
  link.fault = (...args) => all[fates[count++ % fates.length]](...args);
  return delayed;
}

/**
 * Plays one history and checks it. The model is what the person did: episodes
 * of one or more holds, each of which they either cancelled or did not.
 */
export async function playHistory(
  centre,
  { fates, steps, stragglersComeLast },
) {
  const { server, tryMove } = centre;
  const phone = await joinPhone(server);
  const delayed = breakLink(phone.link, fates);
  const episodes = [];
  const versions = new Map();
  let fallen = null;
  let holds = 0;

  const phase = () => phone.alarm()?.phase;
  const isLive = () => phase() === "open" || UNSENT_PHASES.includes(phase());
  function noteVersion() {
    const { id, version } = phone.alarm() ?? {};
    if (version < versions.get(id))
      fallen = `${versions.get(id)} to ${version}`;
    versions.set(id, version);
  }
  const watchVersions = () => phone.engine.alarm.subscribe(noteVersion);

  const ACTIONS = {
    async press() {
      if (!isLive()) episodes.push({ holds: [], isCancelled: false });
      const episode = episodes.at(-1);
      // A hold made while another is unsent may travel under that one's id.
      const shared = UNSENT_PHASES.includes(phase())
        ? episode.holds.at(-1).ids
        : [];
      const peopleCount = (holds++ % 20) + 1;
      const pressing = phone.press({ ...DETAILS, peopleCount });
      episode.holds.push({ ids: [phone.lastId, ...shared], peopleCount });
      await pressing;
    },
    async cancel() {
      if (isLive()) episodes.at(-1).isCancelled = true;
      await phone.cancel();
    },
    retry: phone.retry,
    dismiss: () => phone.engine.alarm.dismiss(),
    reconnect: () => phone.pump("reconnected"),
    fix: (accuracyM) => phone.fix({ accuracyM }),
    wait: phone.clock.advance,
    sleep: (ms) => (phone.clock.skip(ms), phone.pump("task")),
    setClock: phone.clock.set,
    deliverOne: (index) =>
      void delayed.splice(index % delayed.length, 1)[0]?.(),
    deliverAll: () => delayed.splice(0).forEach((deliver) => deliver()),
    async restart() {
      await phone.kill();
      const launching = phone.launch();
      watchVersions();
      await launching;
    },
    async operate(types) {
      const alarm = (await phone.stored()).at(-1);
      for (const type of alarm ? types : []) await tryMove(alarm.id, type);
    },
  };

  async function checkAlways() {
    await phone.link.settle();
    const stored = await phone.stored();
    const shown = phone.alarm();
    assert.ok(
      stored.filter((alarm) => !alarm.ended_at).length <= 1,
      "two are open",
    );
    assert.equal(fallen, null, "the version shown fell");
    if (shown?.version > 0) {
      const { version } = stored.find(({ id }) => id === shown.id);
      assert.ok(shown.version <= version, "the phone shows more than is known");
    }
  }

  try {
    watchVersions();
    for (const [action, argument] of steps) {
      await ACTIONS[action](argument);
      await checkAlways();
    }

    phone.link.fault = FAULTS.none;
    if (!stragglersComeLast) ACTIONS.deliverAll();
    await phone.retry();
    await phone.clock.advance(MINUTE / 2);
    ACTIONS.deliverAll();
    await phone.link.settle();
    await phone.pump("foreground");
    await checkAlways();
    await checkOutcome(server, phone, episodes);
  } finally {
    await phone.kill();
    await phone.link.settle();
    await phone.sql.closeAsync();
  }
}

async function checkOutcome(server, phone, episodes) {
  const { rows: presses } = await server.db.query(
    `SELECT p.id AS press_id, a.* FROM alarm_presses p
     JOIN alarms a ON a.id = p.alarm_id WHERE p.user_id = $1`,
    [phone.user.id],
  );
  const stored = await phone.stored();
  const alarmOf = ({ ids }) =>
    ids
      .map((id) => presses.find(({ press_id }) => press_id === id))
      .find(Boolean);

  for (const { holds, isCancelled } of episodes) {
    for (const alarm of holds.map(alarmOf)) {
      if (isCancelled)
        assert.ok(!alarm || alarm.ended_at, "a cancelled alarm is open");
      else assert.ok(alarm && alarm.status !== "cancelled", "a press was lost");
    }
    if (isCancelled) continue;
    const last = holds.at(-1);
    assert.equal(
      alarmOf(last).people_count,
      last.peopleCount,
      "details were lost",
    );
  }

  const made = episodes.flatMap(({ holds }) => holds.map(({ ids }) => ids[0]));
  const heard = stored.reduce((sum, alarm) => sum + alarm.press_count, 0);
  assert.ok(
    presses.every(({ press_id }) => made.includes(press_id)),
    "a press was invented",
  );
  assert.equal(heard, presses.length, "a press was doubled");

  const open = stored.find((alarm) => !alarm.ended_at);
  const shown = phone.alarm()?.phase === "open" ? phone.alarm() : undefined;
  assert.deepEqual([shown?.id, shown?.status], [open?.id, open?.status]);
  assert.equal(await phone.engine.hasUnsent(), false);
  assert.equal(phone.demands.alarm, Boolean(open));
}
