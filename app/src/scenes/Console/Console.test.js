import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from "@testing-library/react-native";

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

test("a 403 replaces the case with Not permitted", async () => {
  const { serve } = renderConsole({ open: [alarmOf()] });
  await fireEventAsync.press(await screen.findByTestId("queue-row"));
  await screen.findByText("Asthma");
  await serve({ refusal: { status: 403, code: "not_permitted" } });
  expect(await screen.findByText("Not permitted")).toBeOnTheScreen();
  expect(screen.queryByText("Asthma")).toBeNull();
});
