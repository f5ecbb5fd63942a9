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
