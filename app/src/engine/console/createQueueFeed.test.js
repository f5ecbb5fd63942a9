import assert from "node:assert/strict";
import { test } from "node:test";

import { SECOND } from "@mountain-rescue/core/time";

import { FAULTS, reply } from "../testing/link.js";
import { scriptedPhone } from "../testing/scriptedPhone.js";
import { createQueueFeed } from "./createQueueFeed.js";

const OPEN = "GET /alarms?status=open";
const STAND_DOWN = "GET /alarms?status=standDown";

async function onShift() {
  const desk = await scriptedPhone({ role: "operator" });
  desk.answers[OPEN] = () => reply(200, [{ id: "a" }]);
  desk.answers[STAND_DOWN] = () => reply(200, []);
  const feed = createQueueFeed(desk);
  feed.start();
  await desk.link.settle();
  return { ...desk, feed, fetches: () => desk.link.matching(/=open/).length };
}

test("fetches every 5 s until it is stopped", async () => {
  const { feed, clock, fetches, link } = await onShift();
  await clock.advance(10 * SECOND);
  assert.equal(fetches(), 3);
  assert.equal(feed.getState().lastSuccessAt, clock.now());

  feed.stop();
  link.sockets.at(-1).receive({ event: "alarm:new" });
  await clock.advance(60 * SECOND);
  assert.equal(fetches(), 3);
  assert.equal(feed.getState().open, null);
  assert.equal(feed.getState().dead, false);
});

test("a burst of frames during a fetch earns one more fetch", async () => {
  const { link, fetches } = await onShift();
  link.fault = (_, send) => {
    link.fault = FAULTS.none;
    for (const event of ["alarm:new", "alarm:status", "alarm:status"]) {
      link.sockets[0].receive({ event, data: {} });
    }
    return send();
  };
  link.sockets[0].receive({ event: "alarm:new" });
  await link.settle();
  assert.equal(fetches(), 3);
});

for (const fault of ["silence", "offline", "captivePortal"]) {
  test(`is dead after 30 s of ${fault}, keeps its rows, and recovers`, async () => {
    const { feed, clock, link } = await onShift();
    link.fault = FAULTS[fault];
    await clock.advance(29 * SECOND);
    assert.equal(feed.getState().dead, false);
    await clock.advance(SECOND);
    assert.equal(feed.getState().dead, true);
    assert.deepEqual(feed.getState().open, [{ id: "a" }]);

    link.fault = FAULTS.none;
    await clock.advance(10 * SECOND);
    assert.equal(feed.getState().dead, false);
  });
}

test("an alarm cancelled between the two reads is only a stand-down", async () => {
  const { feed, answers } = await onShift();
  answers[STAND_DOWN] = () => reply(200, [{ id: "a" }]);
  await feed.refresh();
  assert.deepEqual(feed.getState().open, []);
  assert.deepEqual(feed.getState().standDown, [{ id: "a" }]);
});

test("alarms that have not changed stay the same objects", async () => {
  const { feed, answers } = await onShift();
  const { open } = feed.getState();
  await feed.refresh();
  assert.equal(feed.getState().open, open);

  answers[OPEN] = () => reply(200, [{ id: "b" }, { id: "a" }]);
  await feed.refresh();
  assert.equal(feed.getState().open[1], open[0]);
});

test("a 403 takes the rows away", async () => {
  const { feed, answers } = await onShift();
  answers[OPEN] = () => reply(403, { code: "not_permitted" });
  await feed.refresh();
  assert.equal(feed.getState().forbidden, true);
  assert.equal(feed.getState().open, null);
});
