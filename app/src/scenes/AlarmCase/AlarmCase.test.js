import {
  fireEvent,
  fireEventAsync,
  screen,
  waitFor,
} from "@testing-library/react-native";

import { TRENTINO, alarmOf, renderConsole } from "../../../testing/consoleDesk";
import { phone } from "../../../testing/phone";

const MINE = { operatorId: "marco" };
const MOVES = /^case-(acknowledge|verify|forward|close|takeover|standDown)$/;

const press = async (testID) =>
  fireEventAsync.press(await screen.findByTestId(testID));

async function openCase(fields) {
  const desk = renderConsole({ open: [alarmOf(fields)] });
  await press("queue-row");
  await screen.findByTestId("case-caller");
  return desk;
}

test.each([
  [{ status: "received" }, ["acknowledge"]],
  [{ status: "acknowledged", ...MINE }, ["verify", "close"]],
  [{ status: "verified", ...MINE }, ["forward", "verify", "close"]],
  [{ status: "forwarded", ...MINE }, ["close", "verify", "forward"]],
  [
    { status: "forwarded", pressedAgain: true, ...MINE },
    ["acknowledge", "verify", "forward"],
  ],
  [{ status: "verified", operatorId: "sara" }, ["takeover"]],
])("%j offers %j, the next step first", async (fields, moves) => {
  await openCase(fields);
  expect(screen.getAllByTestId(MOVES).map(({ props }) => props.testID)).toEqual(
    moves.map((type) => `case-${type}`),
  );
});

test("the caller and the suggested body are each one tap from the dialler", async () => {
  await openCase({ status: "verified", ...MINE });
  await press("case-call");
  await press("case-forward");
  await press("body-call");
  await waitFor(() =>
    expect(phone.opened).toEqual([
      "tel:+393471234567",
      `tel:${TRENTINO.phone}`,
    ]),
  );
});

test("a retry keeps its id, and an edited note takes a new one", async () => {
  const { post } = await openCase({ status: "verified", ...MINE });
  post.mockRejectedValue({ code: "unreachable" });
  async function send(note) {
    fireEvent.changeText(screen.getByTestId("dialog-note"), note);
    await press("dialog-confirm");
    await screen.findByText(/cannot be reached/);
    return post.mock.lastCall[1];
  }

  await press("case-forward");
  const first = await send("Team of four");
  expect(first).toMatchObject({
    type: "forward",
    forwardedTo: TRENTINO.name,
    note: "Team of four",
  });
  expect(await send("Team of four")).toEqual(first);
  expect((await send("Team of five")).id).not.toBe(first.id);
  fireEvent.changeText(screen.getByTestId("dialog-note"), "");
});

test("closing needs a reason that fits, and Other needs a note", async () => {
  const { post } = await openCase({ status: "acknowledged", ...MINE });
  await press("case-close");
  expect(screen.queryByTestId("close-reason-rescued")).toBeNull();
  await press("dialog-confirm");
  await screen.findByText("Choose a reason.");
  await press("close-reason-other");
  await press("dialog-confirm");
  await screen.findByText("This choice needs a note.");
  expect(post).not.toHaveBeenCalled();
});

test("a dialog tells of a new alarm, a new press, a takeover and a cancel behind it", async () => {
  const { serve } = await openCase({ status: "verified", ...MINE });
  await press("case-forward");
  const changed = (version, fields) =>
    alarmOf({ status: "verified", ...MINE, version, ...fields });
  const luca = alarmOf({
    id: "second",
    attention: "unacknowledged",
    caller: { firstName: "Luca", lastName: "Neri" },
  });
  const cancelled = changed(4, { status: "cancelled", attention: "standDown" });

  for (const [replies, words] of [
    [{ open: [changed(1), luca] }, /New alarm: Luca Neri/],
    [
      { open: [changed(2, { attention: "pressedAgain" })] },
      /has pressed again/,
    ],
    [
      { open: [changed(3, { operatorId: "sara", operatorName: "Sara" })] },
      /Sara has this case/,
    ],
    [{ open: [], standDown: [cancelled] }, /Cancelled by the caller/],
  ]) {
    await serve(replies);
    await waitFor(() =>
      expect(screen.getByTestId("forward-dialog")).toHaveTextContent(words),
    );
  }
});

test("typed coordinates outlast their dialog, until they are confirmed", async () => {
  await openCase({ status: "acknowledged", ...MINE });
  async function reopen() {
    await press("case-verify");
    await press("verify-corrected");
    return screen.getByTestId("verify-coordinates");
  }
  fireEvent.changeText(await reopen(), "46.5405 12.1357");
  await press("dialog-dismiss");
  expect(await reopen()).toHaveDisplayValue("46.5405 12.1357");
  await press("dialog-confirm");
  expect(await reopen()).toHaveDisplayValue("");
});

test("a body suggested for the old position is not offered for a corrected one", async () => {
  const verified = { status: "verified", ...MINE };
  const { serve } = await openCase(verified);
  const confirmed = {
    lat: 46.5405,
    lon: 12.1357,
    timestamp: alarmOf().createdAt,
  };
  await serve({
    open: [alarmOf({ ...verified, version: 2, confirmed })],
    "/alarms/first": new Promise(() => {}),
  });
  await press("case-forward");
  expect(await screen.findByTestId("body-choice")).not.toBeChecked();
});

test("an alarm without a position shows where its track ends", async () => {
  renderConsole({
    open: [alarmOf({ lat: null, positionAt: null, latest: null })],
    "/alarms/first/track": [alarmOf().latest],
  });
  await press("queue-row");
  expect(await screen.findByTestId("case-position")).toHaveTextContent(
    /Last point of the track.*46.49830, 11.81060/,
  );
  expect(screen.getByTestId("case-map")).toBeOnTheScreen();
});

test("a slow track still lands while its frames keep coming", async () => {
  const { serve } = await openCase();
  await screen.findByText(/No track/);
  const frame = { event: "track:point", data: { alarmId: "first" } };
  let resolve;
  const promise = new Promise((answer) => (resolve = answer));
  await serve({ "/alarms/first/track": promise }, frame);
  await serve({ "/alarms/first/track": new Promise(() => {}) }, frame);
  resolve([alarmOf().latest]);
  await screen.findByText(/Live track: 1 point/);
});
