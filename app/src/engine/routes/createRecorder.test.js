import assert from "node:assert/strict";
import { test } from "node:test";

import { DAY, HOUR, MINUTE, SECOND } from "@mountain-rescue/core/time";

import { FAULTS } from "../testing/link.js";
import { scriptedPhone } from "../testing/scriptedPhone.js";

/** A phone that has just begun to record, out of coverage. */
async function recording() {
  const phone = await scriptedPhone();
  phone.link.fault = FAULTS.offline;
  await phone.engine.recorder.start("Today");
  return Object.assign(phone, {
    state: () => phone.engine.recorder.getState(),
    points: (id = phone.route().id) => phone.engine.routes.points(id),
    async walk(...fixes) {
      for (const fix of fixes) {
        phone.clock.skip(10 * SECOND);
        await phone.fix(typeof fix === "number" ? { lat: fix, lon: 11 } : fix);
      }
    },
  });
}
const still = (count) => Array(count).fill({});
const metres = (phone) => phone.route().distanceM.toFixed(1);

test("records every 10 s or 20 m, and tells listeners of each point", async () => {
  const phone = await recording();
  const heard = [];
  phone.engine.recorder.onPoint(({ seq }) => heard.push(seq));
  for (const lat of [46, 46, 46, 46, 46, 46, 46.0002, 46.0003]) {
    await phone.fix({ lat });
    phone.clock.skip(2 * SECOND);
  }
  assert.deepEqual(heard, [0, 1, 2]);
  assert.equal(phone.demands.route, true);
});

test("a fix at 0,0 is no point", async () => {
  const phone = await recording();
  await phone.walk(46, { lat: 0, lon: 0 }, 46.001);
  assert.equal(metres(phone), "111.2");
});

test("no distance or time crosses a pause", async () => {
  const phone = await recording();
  await phone.walk(46, 46.001);
  await phone.engine.recorder.pause();
  assert.deepEqual(
    [phone.route().status, phone.demands.route],
    ["paused", false],
  );
  await phone.walk(46.005);
  phone.clock.skip(HOUR);
  await phone.engine.recorder.resume();
  await phone.walk(46.01, 46.011);

  assert.equal(metres(phone), "222.4");
  assert.equal(phone.route().durationS, 20);
  assert.equal(phone.state().elapsedMs, 20 * SECOND);
  assert.deepEqual(
    (await phone.points()).map((p) => p.segment),
    [0, 0, 1, 1],
  );
});

test("a gap in the signal is counted, and the person is told of it once", async () => {
  const phone = await recording();
  await phone.walk(46);
  await phone.clock.advance(12 * MINUTE);
  assert.equal(phone.state().silent, true);
  await phone.walk(46.0045);
  assert.equal(metres(phone), "500.4");
  assert.equal(phone.state().silent, false);
  assert.deepEqual(phone.notices, ["recordingSilent"]);
});

test("a steady climb is counted, and a missing altitude is not a descent", async () => {
  const phone = await recording();
  const climb = Array.from({ length: 361 }, (_, step) => 1000 + step);
  await phone.walk(
    ...[...climb, null, 1361].map((altitudeM) => ({ altitudeM })),
  );
  assert.equal(phone.route().ascentM, 360);
  assert.equal((await phone.points()).at(-2).altitudeM, null);
});

test("a killed app loses no point, and the numbering continues", async () => {
  const phone = await recording();
  await phone.walk(...still(30));
  await phone.restart();
  assert.equal(phone.demands.route, true);
  await phone.walk({});
  const seqs = (await phone.points()).map(({ seq }) => seq);
  assert.deepEqual(seqs, [...Array(31).keys()]);
});

test("after a flat battery the route waits to be continued, without a line across the gap", async () => {
  const phone = await recording();
  await phone.walk(46, 46.001);
  await phone.kill();
  phone.clock.skip(3 * HOUR);
  await phone.launch();
  assert.deepEqual(
    [phone.state().interrupted, phone.route().status],
    [true, "paused"],
  );

  await phone.engine.recorder.resume();
  await phone.walk(46.5);
  assert.deepEqual(
    [phone.state().interrupted, metres(phone)],
    [false, "111.2"],
  );
});

test("the 12-hour cap saves the route, with the points that arrive late for it", async () => {
  const phone = await recording();
  const { id, startedAt } = phone.route();
  await phone.engine.recorder.setShared(true);
  phone.clock.skip(12 * HOUR + MINUTE);
  const fixAt = (ms) => ({ lat: 46, lon: 11, timestamp: startedAt + ms });
  await phone.engine.acceptFixes([
    fixAt(12 * HOUR - MINUTE),
    fixAt(12 * HOUR + MINUTE),
  ]);

  const [saved] = phone.routes();
  assert.deepEqual(
    [saved.capped, saved.shared, saved.pointCount],
    [true, false, 1],
  );
  assert.equal(saved.endedAt, startedAt + 12 * HOUR);
  assert.deepEqual([phone.route(), phone.state().cappedRouteId], [null, id]);
  assert.equal(
    phone.notices.filter((kind) => kind === "routeCapped").length,
    1,
  );
  assert.equal(phone.demands.route, false);
});

for (const byMs of [-2 * HOUR, 900 * DAY]) {
  test(`the route runs evenly when the clock is set by ${byMs / HOUR} h`, async () => {
    const phone = await recording();
    await phone.walk(...still(3));
    phone.clock.set(byMs);
    await phone.walk(...still(3));
    assert.deepEqual(
      [phone.route().pointCount, phone.route().durationS],
      [6, 50],
    );
    assert.equal(phone.clock.now() - phone.state().runningSince, MINUTE);
  });
}

test("points that could not be stored are shown as a fault, and stored later", async () => {
  const phone = await recording();
  phone.faults.sqlite = (_, source) => {
    if (/INTO routes/.test(source)) throw new Error("Disk full");
  };
  await phone.walk(...still(3));
  assert.deepEqual(
    [phone.state().storageFailed, phone.route().pointCount],
    [true, 0],
  );

  phone.faults.sqlite = null;
  await phone.walk({});
  assert.equal(phone.state().storageFailed, false);
  assert.equal((await phone.points()).length, 4);
});

test("a bad name is refused and the route is kept", async () => {
  const phone = await recording();
  await assert.rejects(phone.engine.recorder.stop(" "), { code: "required" });
  await assert.rejects(phone.engine.recorder.stop("x".repeat(81)), {
    code: "too_long",
  });
  assert.equal(phone.route().status, "recording");
});

test("a double tap on Start makes one route", async () => {
  const phone = await recording();
  const { recorder } = phone.engine;
  await Promise.all([recorder.start("Again"), recorder.start("Again")]);
  await recorder.stop("Test");
  assert.deepEqual([phone.route(), phone.routes().length], [null, 1]);
});

test("the 20,000th point costs what the 10th did, and leaves the list alone", async () => {
  const phone = await recording();
  async function statementsForOnePoint() {
    const statements = [];
    phone.faults.sqlite = (_, source) => void statements.push(String(source));
    phone.link.fault = FAULTS.silence;
    phone.clock.skip(10 * SECOND);
    phone.fix();
    await phone.link.settle();
    return [...statements];
  }
  await phone.walk(...still(9));
  const list = phone.routes();
  const early = await statementsForOnePoint();

  const from = phone.clock.now();
  phone.clock.skip(20_000 * 2 * SECOND);
  phone.engine.acceptFixes(
    Array.from({ length: 19_989 }, (_, step) => ({
      ...{ lat: 46 + step / 4000, lon: 11 },
      timestamp: from + (step + 1) * 2 * SECOND,
    })),
  );
  await phone.link.settle();
  assert.deepEqual(await statementsForOnePoint(), early);
  assert.equal(phone.route().pointCount, 20_000);
  assert.equal(phone.routes(), list);
});
