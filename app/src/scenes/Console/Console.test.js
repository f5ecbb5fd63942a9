import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import { alarmOf, renderConsole } from "../../../testing/consoleDesk";
import { phone, setAppState } from "../../../testing/phone";

const NEW = { status: "sent", attention: "unacknowledged" };

test("a new alarm shows what the caller told us, rings, and keeps the screen awake", async () => {
  const { serve } = renderConsole();
  await screen.findByText("No open alarms");
  await serve({
    open: [
      alarmOf({ ...NEW, called112: false, pressedAt: "2027-01-06T09:38:00Z" }),
    ],
  });

  const row = await screen.findByTestId("queue-row");
  for (const words of [
    /Anna Rossi/,
    /\+39 347 123 4567/,
    /3:00/,
    /±8/,
    /Injured/,
    /2 people/,
    /112 not called/,
    /Pressed 25 min ago/,
  ]) {
    expect(row).toHaveTextContent(words);
  }
  await waitFor(() => expect(row).toHaveTextContent(/km NE of .* \(TN\)/));
  await waitFor(() =>
    expect(phone.players[0]).toMatchObject({ playing: true, loop: true }),
  );
  expect(phone.wakeLocks.size).toBe(1);
  expect(screen.getByTestId("header-call-112")).toBeOnTheScreen();

  await serve({ open: [] });
  await waitFor(() => expect(phone.players[0].playing).toBe(false));
});

test("an alarm is reported seen once, and only with the app in front", async () => {
  setAppState("background");
  const { post, serve } = renderConsole({ open: [alarmOf(NEW)] });
  await screen.findByTestId("queue-row");
  expect(post).not.toHaveBeenCalled();

  await act(async () => setAppState("active"));
  await serve({ open: [alarmOf(NEW)] });
  expect(post.mock.calls).toEqual([["/alarms/first/events", { type: "seen" }]]);
});

test("alarms out of view are named in the bar in turn, and only then reported seen", async () => {
  const { post, serve } = renderConsole();
  await screen.findByText("No open alarms");
  const reported = () => post.mock.calls.map(([path]) => path.split("/")[2]);
  const named = (id, fields) =>
    alarmOf({ id, caller: { firstName: id, lastName: "Rossi" }, ...fields });
  await serve({
    open: [
      named("Ada", { status: "acknowledged", attention: "abandoned" }),
      ...["Bea", "Carla", "Dina"].map((id) => named(id, NEW)),
    ],
  });

  const bar = await screen.findByTestId("console-attention");
  expect(bar).toHaveTextContent(
    /New alarm · 3 more waitingBea Rossi · Also new: Dina Rossi/,
  );
  expect(reported()).toEqual(["Bea", "Dina"]);

  await serve({
    open: [
      named("Bea", { ...NEW, status: "received" }),
      named("Carla", NEW),
      named("Dina", { ...NEW, status: "received" }),
    ],
  });
  await waitFor(() => expect(bar).toHaveTextContent(/Also new: Carla/));
  expect(reported()).toEqual(["Bea", "Dina", "Carla"]);
});

test("a toast stays above the red bar", async () => {
  renderConsole({ open: [alarmOf(NEW)] });
  const bar = await screen.findByTestId("console-attention");
  await fireEventAsync(bar, "layout", {
    nativeEvent: { layout: { height: 150 } },
  });
  await fireEventAsync.press(screen.getByTestId("queue-start-shift"));

  let wrapper = await screen.findByTestId("toast");
  while (!wrapper.props.wrapperStyle) wrapper = wrapper.parent;
  expect(StyleSheet.flatten(wrapper.props.wrapperStyle).bottom).toBe(150);
});

test("an alarm that cannot be drawn leaves its row, the others and the ringing", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const broken = alarmOf({ ...NEW, id: "broken", caller: { phone: "+391" } });
  renderConsole({ open: [broken, alarmOf()] });
  const rows = await screen.findAllByTestId("queue-row");
  expect(rows[0]).toHaveTextContent(/\+391/);
  expect(rows[1]).toHaveTextContent(/Anna Rossi/);
  await fireEventAsync.press(rows[0]);
  await screen.findByText("Back to the queue");
  expect(phone.players[0].playing).toBe(true);
});

test("a report that failed is made again", async () => {
  const { post, serve } = renderConsole();
  await screen.findByText("No open alarms");
  post.mockRejectedValue({ code: "unreachable" });
  await serve({ open: [alarmOf(NEW)] });
  post.mockClear();
  await serve({ open: [alarmOf(NEW)] });
  expect(post).toHaveBeenCalled();
});

test("an alarm without a position or a name still has its row", async () => {
  renderConsole({
    open: [
      alarmOf({ lat: null, latest: null, caller: { phone: "+393471234567" } }),
    ],
  });
  const row = await screen.findByTestId("queue-row");
  expect(row).toHaveTextContent(/Name not given/);
  expect(row).toHaveTextContent(/Position unknown/);
});

test("a row makes its place no fresher or more exact than it is", async () => {
  const { latest } = alarmOf();
  renderConsole({
    open: [
      alarmOf({ latest: { ...latest, timestamp: "2027-01-06T09:20:00Z" } }),
      alarmOf({ id: "typed", confirmed: { ...latest, accuracyM: null } }),
    ],
  });
  const [old, typed] = await screen.findAllByTestId("queue-row");
  expect(old).toHaveTextContent(/Old position/);
  expect(typed).toHaveTextContent(/accuracy unknown/);
});

test("an ended case is listed by when it ended, and says who was told", async () => {
  const closed = alarmOf({
    status: "closed",
    forwardedTo: "Aiut Alpin",
    endedAt: "2027-01-06T08:15:00Z",
    updatedAt: "2027-01-06T09:45:00Z",
  });
  renderConsole({ ended: [closed], "/alarms/first": closed });
  const row = await screen.findByTestId("ended-row");
  expect(row).toHaveTextContent(/:15/);
  await fireEventAsync.press(row);
  await screen.findByText(/Arrived at .* Forwarded to Aiut Alpin/);
});

test("a 403 replaces the case with Not permitted", async () => {
  const { serve } = renderConsole({ open: [alarmOf()] });
  await fireEventAsync.press(await screen.findByTestId("queue-row"));
  await screen.findByText("Asthma");
  await serve({ refusal: { status: 403, code: "not_permitted" } });
  expect(await screen.findByText("Not permitted")).toBeOnTheScreen();
  expect(screen.queryByText("Asthma")).toBeNull();
});
