import assert from "node:assert/strict";
import { after, test } from "node:test";

import { MINUTE, SECOND } from "@mountain-rescue/core/time";

import { createQueueFeed } from "../../app/src/engine/console/createQueueFeed.js";
import { grantOperator } from "../../server/accounts/operators.js";
import { startMortalServer } from "./support/mortalServer.js";
import { joinPhone } from "./support/phones.js";

const PHONES = 8;
// Which reply of a round sets off the kill, so that it finds requests at different stages.
const KILL_AT_REPLY = [1, 6, 11];

const server = await startMortalServer();
after(() => server.stop());
const column = async (sql, ...values) =>
  (await server.db.query({ text: sql, values, rowMode: "array" })).rows.flat();

/** Walkers who record, and raise and cancel alarms in turn. All that the server confirms is noted. */
async function startCrowd() {
  const crowd = {
    phones: [],
    raised: new Set(),
    confirmed: new Set(),
    onReply: null,
  };
  async function noteConfirmed({ path }, send) {
    const reply = await send();
    if (reply.status === 200) {
      const { id, status, acknowledged = [] } = JSON.parse(reply.text);
      const [, kind, routeId] = path.split("/");
      if (kind === "alarms") crowd.confirmed.add(id);
      if (status === "cancelled") crowd.confirmed.add(`${id} cancelled`);
      for (const seq of acknowledged) crowd.confirmed.add(`${routeId} ${seq}`);
    }
    crowd.onReply?.();
    return reply;
  }
  for (let count = 0; count < PHONES; count += 1) {
    const phone = await joinPhone(server);
    await phone.engine.recorder.start("Walk");
    phone.link.fault = noteConfirmed;
    crowd.phones.push(phone);
  }

  async function act(phone, index) {
    const walking = phone.walk(7);
    const { phase = "ended" } = phone.alarm() ?? {};
    if (phase === "ended") {
      const pressing = phone.press();
      crowd.raised.add(phone.alarm().id);
      await pressing;
    } else if (phase === "open" && index > 0) await phone.cancel();
    await walking;
  }
  crowd.round = () => Promise.all(crowd.phones.map(act));
  return crowd;
}

async function assertNothingConfirmedIsLost({ confirmed }) {
  const stored = new Set(
    await column(`
      SELECT id::text FROM alarms
      UNION ALL SELECT id || ' cancelled' FROM alarm_presses WHERE alarm_id IS NULL
      UNION ALL SELECT id || ' ' || status FROM alarms
      UNION ALL SELECT route_id || ' ' || seq FROM route_points`),
  );
  assert.deepEqual(
    [...confirmed].filter((fact) => !stored.has(fact)),
    [],
  );
}

for (const [name, aimAt] of Object.entries(server.victims)) {
  test(`kill -9 of ${name} loses and doubles nothing, and the console catches up`, async (t) => {
    const crowd = await startCrowd();
    const number = server.newPhone();
    await grantOperator(server.db, number);
    const desk = await joinPhone(server, {
      number,
      client: "portal",
      liveSocket: true,
    });
    const feed = createQueueFeed(desk);
    t.after(desk.kill);
    feed.start();

    for (const killAtReply of KILL_AT_REPLY) {
      await crowd.round();
      const victim = await aimAt();
      let replies = 0;
      crowd.onReply = () => ++replies === killAtReply && victim.kill();
      await crowd.round();
      crowd.onReply = null;
      await crowd.round();
      await desk.clock.advance(30 * SECOND);
      assert.equal(feed.getState().dead, true);

      await victim.revive();
      await server.recovered();
      await assertNothingConfirmedIsLost(crowd);
      await Promise.all(crowd.phones.map(({ clock }) => clock.advance(MINUTE)));
      await desk.clock.advance(10 * SECOND);
      const open = await column("SELECT id FROM alarms WHERE ended_at IS NULL");
      assert.equal(feed.getState().dead, false);
      assert.deepEqual(
        feed
          .getState()
          .open.map(({ id }) => id)
          .sort(),
        open.sort(),
      );
    }

    const stored = (
      await Promise.all(crowd.phones.map((phone) => phone.stored()))
    ).flat();
    assert.deepEqual(new Set(stored.map(({ id }) => id)), crowd.raised);
    assert.ok(stored.every((alarm) => alarm.press_count === 1));
    for (const phone of crowd.phones) {
      const { id, pointCount } = phone.route();
      const seqs = await column(
        "SELECT seq FROM route_points WHERE route_id = $1 ORDER BY seq",
        id,
      );
      assert.deepEqual(seqs, [...Array(pointCount).keys()]);
      assert.equal(
        (await phone.connection.api.get(`/routes/${id}`)).pointCount,
        pointCount,
      );
      assert.equal(await phone.engine.hasUnsent(), false);
    }
  });
}
