import assert from "node:assert/strict";
import { test } from "node:test";

import { HOUR, SECOND } from "@mountain-rescue/core/time";

import { NO_ALARM, reduceAlarm } from "./reducer.js";
import { viewOf } from "./view.js";

const DETAILS = { called112: true, tags: ["lost"], peopleCount: 1 };
const iso = (time) => new Date(time).toISOString();

const after = (...events) =>
  events.reduce(
    (state, event) => reduceAlarm(state, { at: 0, ...event }),
    NO_ALARM,
  );
const told = (id, fields) => ({
  serverAheadMs: 0,
  alarm: {
    ...{ id, status: "sent", version: 1, ...DETAILS },
    ...{ pressedAt: iso(0), createdAt: iso(0), events: [] },
    ...fields,
  },
});
const pressed = (id, details = DETAILS) => ({ type: "pressed", id, details });
const accepted = (pressId, id = pressId, fields) => ({
  type: "pressAccepted",
  pressId,
  ...told(id, fields),
});
const reported = (id, fields) => ({ type: "reported", ...told(id, fields) });
const CANCEL = { type: "cancelAsked" };

test("a lower version is ignored", () => {
  const state = after(
    pressed("a"),
    accepted("a"),
    reported("a", { status: "verified", version: 4 }),
    reported("a", { status: "received", version: 2 }),
  );
  assert.equal(state.alarm.status, "verified");
});

test("a reply to a press that was cancelled since changes nothing", () => {
  const before = [pressed("a"), CANCEL, pressed("b")];
  assert.deepEqual(
    after(...before, accepted("a"), reported("a")),
    after(...before),
  );
});

test("a cancel covers every id that may have reached the server", () => {
  const second = [pressed("a"), accepted("a"), pressed("b"), CANCEL];
  assert.deepEqual(after(...second).cancel.ids, ["a", "b"]);

  const { press, cancel } = after(
    ...second,
    pressed("c"),
    CANCEL,
    pressed("d"),
  );
  assert.deepEqual(press.replaces.toSorted(), ["a", "b", "c"]);
  assert.equal(cancel, null);
});

test("a second press outlives the case that it was meant for", () => {
  const view = viewOf(
    after(
      pressed("a"),
      accepted("a"),
      pressed("b"),
      reported("a", { status: "closed", version: 5 }),
    ),
  );
  assert.deepEqual(
    [view.id, view.phase, view.status],
    ["b", "sending", "pending"],
  );
});

test("holding again while unsent keeps the id, and goes separately only if it was missed", () => {
  const worse = { ...DETAILS, tags: ["injured"] };
  const twice = [pressed("a"), pressed("b", worse)];
  assert.equal(after(...twice).press.id, "a");
  assert.equal(after(...twice, accepted("a", "a", worse)).press, null);
  assert.deepEqual(after(...twice, accepted("a")).press.details, worse);

  const closed = accepted("a", "a", { ...worse, status: "closed" });
  assert.equal(after(...twice, closed).alarm.id, "b");
});

test("the timeline is on the phone's clock, and passes through received", () => {
  const serverAheadMs = 3 * HOUR;
  const events = [
    { type: "raised", at: iso(serverAheadMs + SECOND) },
    { type: "acknowledge", at: iso(serverAheadMs + 9 * SECOND) },
    { type: "takeover", at: iso(serverAheadMs + 10 * SECOND) },
  ];
  const reply = accepted("a", "a", { status: "acknowledged", events });
  const { alarm } = after(pressed("a"), {
    ...reply,
    serverAheadMs,
    at: 20 * SECOND,
  });
  assert.deepEqual(alarm.timeline, [
    { status: "pending", at: 0 },
    { status: "sent", at: SECOND },
    { status: "received", at: 9 * SECOND },
    { status: "acknowledged", at: 9 * SECOND },
  ]);
});

test("setting the clock moves every time and nothing else", () => {
  const history = (at) => [
    { ...pressed("a"), at },
    { ...accepted("a", "a", { createdAt: iso(at) }), at },
    { type: "positionTaken", at, fix: { lat: 46, lon: 11, timestamp: at } },
    { ...pressed("b"), at },
  ];
  const set = { type: "clockSet", byMs: -HOUR };
  assert.deepEqual(
    after(...history(5 * HOUR), set),
    after(...history(4 * HOUR)),
  );
});

test("only an ended alarm can be dismissed, and only a live one cancelled", () => {
  const dismissed = { type: "dismissed" };
  assert.equal(after(pressed("a"), dismissed).alarm.id, "a");
  const closed = [pressed("a"), accepted("a", "a", { status: "closed" })];
  assert.equal(after(...closed, CANCEL).cancel, null);
  assert.deepEqual(after(...closed, dismissed), NO_ALARM);
});

test("an old cancel is not sent after a new sign-in", () => {
  const state = after(pressed("a"), accepted("a"), CANCEL, {
    type: "signedInAgain",
  });
  assert.equal(viewOf(state).phase, "open");
});
