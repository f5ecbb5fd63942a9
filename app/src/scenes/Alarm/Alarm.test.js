import { DAY, MINUTE, SECOND } from "@mountain-rescue/core/time";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";

import { useConnectivity } from "~/stores";

import { phone } from "../../../testing/phone";
import { renderApp } from "../../../testing/renderApp";

const fixAt = (lat, lon, ageMs = 0) => ({
  lat,
  lon,
  accuracyM: 8,
  altitudeM: null,
  timestamp: Date.now() - ageMs,
});
const alarmIn = (phase, status = "pending") => ({
  phase,
  status,
  attempts: 3,
  checkedAt: Date.now(),
  lastPressedAt: Date.now(),
  details: { called112: true, tags: [], peopleCount: 1 },
  timeline: [{ status, at: Date.now() }],
});

async function press(testID) {
  const target = await screen.findByTestId(testID);
  await act(async () => fireEvent.press(target));
}

function open(state) {
  const alarm = Object.fromEntries(
    ["holdBegan", "holdReleased", "press", "retry", "cancel", "dismiss"].map(
      (name) => [name, jest.fn()],
    ),
  );
  renderApp({ fix: fixAt(46.4983, 11.8106), ...state, services: { alarm } });
  return alarm;
}

async function openStep2(state) {
  const alarm = open(state);
  await press("home-alarm");
  await press("alarm-called-yes");
  return alarm;
}

const hold = (...states) =>
  act(async () =>
    fireGestureHandler(
      getByGestureTestId("alarm-hold"),
      states.map((state) => ({ state })),
    ),
  );

test("a five-second hold sends what was ticked", async () => {
  const alarm = await openStep2();
  await press("alarm-tag-injured");
  await press("alarm-people-more");
  expect(getByGestureTestId("alarm-hold").config.minDurationMs).toBe(5000);
  await hold(State.BEGAN, State.ACTIVE, State.END);
  expect(alarm.holdBegan).toHaveBeenCalled();
  expect(alarm.press.mock.calls).toEqual([
    [{ called112: true, tags: ["injured"], peopleCount: 2, keepEarlier: true }],
  ]);
});

test("a screen reader sends without holding, after a question", async () => {
  const alarm = await openStep2();
  fireEvent(await screen.findByTestId("alarm-hold"), "accessibilityAction", {
    nativeEvent: { actionName: "activate" },
  });
  expect(alarm.press).not.toHaveBeenCalled();
  await press("dialog-confirm");
  expect(alarm.press).toHaveBeenCalledTimes(1);
});

test("Call 112 now opens the dialler and does not count as a call", async () => {
  open();
  await press("home-alarm");
  await press("alarm-call-112");
  expect(await screen.findByTestId("alarm-got-through")).not.toBeChecked();
  expect(phone.opened).toEqual(["tel:112"]);
});

test("San Marino is abroad", async () => {
  await openStep2({ fix: fixAt(43.9356, 12.4473) });
  expect(await screen.findByText("You are outside Italy")).toBeOnTheScreen();
});

test("an old position shows its age, and is no proof of being abroad", async () => {
  await openStep2({ fix: fixAt(43.9356, 12.4473, 40.5 * MINUTE) });
  expect(await screen.findByText("You may be outside Italy")).toBeOnTheScreen();
  expect(screen.getByText("Last known position, 40 min ago")).toBeOnTheScreen();
});

test("a position that another app supplied says so", async () => {
  await openStep2({ fix: { ...fixAt(46.4983, 11.8106), mocked: true } });
  expect(screen.getByText(/set by another app/)).toBeOnTheScreen();
});

test("a hold that loses its screen is released", async () => {
  const alarm = await openStep2();
  act(() => getByGestureTestId("alarm-hold").handlers.onBegin());
  await press("header-back");
  expect(alarm.holdReleased).toHaveBeenCalled();
  expect(alarm.press).not.toHaveBeenCalled();
});

test("sending again starts from what the centre was told, and may lower it", async () => {
  const details = { called112: true, tags: ["lost"], peopleCount: 3 };
  const alarm = open({ alarm: { ...alarmIn("open", "sent"), details } });
  expect(await screen.findByTestId("alarm-told")).toHaveTextContent(
    /Lost · 3 people/,
  );
  await press("alarm-press-again");
  await press("alarm-people-fewer");
  await hold(State.BEGAN, State.ACTIVE, State.END);
  expect(alarm.press.mock.calls).toEqual([[{ ...details, peopleCount: 2 }]]);
});

test("an alarm that ended days ago shows its date, and lends nothing to the next", async () => {
  const at = Date.now() - 3 * DAY;
  const alarm = open({
    alarm: {
      ...alarmIn("ended", "cancelled"),
      lastPressedAt: at,
      timeline: [{ status: "cancelled", at }],
    },
  });
  expect(await screen.findByText(/^\d\d\/\d\d\/\d{4}/)).toBeOnTheScreen();
  await press("alarm-send-again");
  expect(alarm.dismiss).toHaveBeenCalled();
  expect(screen.queryByTestId("alarm-step-2")).toBeNull();
});

test("an unsent alarm opens at once, keeps the screen on and offers an SMS", async () => {
  open({ alarm: alarmIn("retrying") });
  expect(await screen.findByTestId("alarm-status")).toHaveTextContent(
    "Not sent – no data coverage, keep calling 112",
  );
  await press("alarm-sms");
  expect(JSON.stringify(phone.texts)).toMatch(
    /\+390461123456.*46\.49830, 11\.81060/,
  );
  expect(phone.wakeLocks.size).toBe(1);
});

test("an open alarm shows without location permission, and Cancel asks first", async () => {
  phone.foreground = "refused";
  const alarm = open({ alarm: alarmIn("open", "acknowledged") });
  expect(await screen.findByTestId("location-refused")).toBeOnTheScreen();
  expect(screen.getByTestId("alarm-sharing")).toHaveTextContent(
    /no new position/,
  );
  await press("alarm-cancel");
  expect(alarm.cancel).not.toHaveBeenCalled();
  await press("dialog-confirm");
  expect(alarm.cancel).toHaveBeenCalledTimes(1);
});

test("an update that waits does not deny the operator who has the case", async () => {
  open({ alarm: { ...alarmIn("open", "acknowledged"), untaken: true } });
  expect(await screen.findByTestId("alarm-untaken")).toHaveTextContent(
    /your update/,
  );
});

test("a status that the server has not confirmed lately says so", async () => {
  open({
    alarm: {
      ...alarmIn("open", "received"),
      checkedAt: Date.now() - 5.5 * MINUTE,
    },
  });
  expect(await screen.findByText(/Last news: 5 min ago/)).toBeOnTheScreen();
});

test('the system\'s "offline" counts only until the server is heard again', async () => {
  const goOffline = (changedAt) =>
    act(() => useConnectivity.setState({ isOnline: false, changedAt }));
  const alarm = alarmIn("open", "received");
  open({ alarm });
  await screen.findByTestId("alarm-status");
  goOffline(alarm.checkedAt - 1);
  expect(screen.queryByTestId("alarm-out-of-touch")).toBeNull();
  goOffline(alarm.checkedAt + 1);
  expect(screen.getByTestId("alarm-out-of-touch")).toBeOnTheScreen();
});

// Last, because the testing library hangs once fake timers are taken away.
test("the minute without a fix is counted across the steps", async () => {
  jest.useFakeTimers();
  const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
  open({ fix: null });
  await press("home-alarm");
  await wait(40 * SECOND);
  await press("alarm-called-yes");
  await wait(22 * SECOND);
  expect(screen.getByText("No GPS fix – move to open sky")).toBeOnTheScreen();
});
