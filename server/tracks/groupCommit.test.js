import assert from "node:assert/strict";
import { test } from "node:test";

import { createGroupCommit } from "./groupCommit.js";

const batch = (name, size = 1) => ({ name, points: Array(size) });
const outcomes = async (adding) =>
  (await Promise.allSettled(adding)).map(
    ({ value, reason }) => value ?? reason.message,
  );

function createQueue(check = () => {}) {
  const groups = [];
  const queue = createGroupCommit({
    async write(batches) {
      const names = batches.map(({ name }) => name);
      groups.push(names.join(""));
      await null;
      check(names);
      return names;
    },
    mayBeOneBatch: ({ message }) => message === "bad batch",
  });
  return {
    groups,
    queue,
    addAll: (names) => [...names].map((name) => queue.add(batch(name))),
  };
}

test("two writes go at once, and the next takes all that has queued", async () => {
  const { groups, addAll } = createQueue();
  assert.deepEqual(await outcomes(addAll("abcde")), [..."abcde"]);
  assert.deepEqual(groups, ["a", "b", "cde"]);
});

test("one bad batch does not fail its neighbours", async () => {
  const { addAll } = createQueue((names) =>
    assert.ok(!names.includes("d"), "bad batch"),
  );
  assert.deepEqual(await outcomes(addAll("abcde")), [
    "a",
    "b",
    "c",
    "bad batch",
    "e",
  ]);
});

test("an outage fails the whole queue at once", async () => {
  const { groups, addAll, queue } = createQueue(() => assert.fail("away"));
  assert.deepEqual(await outcomes(addAll("abcd")), Array(4).fill("away"));
  assert.deepEqual(groups, ["a", "b"]);
  assert.equal(queue.queuedPoints(), 0);
});

test("the queue is bounded, and empties again", async () => {
  const { queue } = createQueue();
  const adding = [];
  while (!queue.isFull()) adding.push(queue.add(batch("a", 1000)));
  assert.equal(queue.queuedPoints(), 100_000);
  await Promise.all(adding);
  assert.equal(queue.isFull(), false);
});
