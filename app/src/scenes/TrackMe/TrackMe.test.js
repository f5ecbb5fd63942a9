import { MINUTE } from "@mountain-rescue/core/time";
import { pretendFix } from "@mountain-rescue/core/track/pretendWalk";
import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from "@testing-library/react-native";

import Map from "~/containers/Map";

import { phone } from "../../../testing/phone";
import { renderApp } from "../../../testing/renderApp";

const ROUTE = {
  id: "walk",
  name: "06/01/2027, 11:30",
  status: "recording",
  endedAt: null,
  distanceM: 1234,
  ascentM: 120,
  pointCount: 3,
  pendingPoints: 2,
  shared: false,
};

const pointAt = (seq) => ({ ...pretendFix(seq * 10_000), seq, segment: 0 });
const press = async (testID) =>
  userEvent.press(await screen.findByTestId(testID));

async function open(state, points = async () => []) {
  const recorder = {
    start: jest.fn(),
    pause: jest.fn(),
    resume: jest.fn(),
    setShared: jest.fn(),
    stop: jest.fn(),
    onPoint: jest.fn(() => () => {}),
  };
  renderApp({
    recorder: {
      route: ROUTE,
      elapsedMs: 65 * MINUTE,
      runningSince: null,
      ...state,
    },
    services: { recorder, routes: { points } },
  });
  await press("home-track");
  await screen.findByTestId("track-screen");
  return recorder;
}

test("records nothing until Start, which names the route by its date", async () => {
  const recorder = await open({ route: null });
  expect(recorder.start).not.toHaveBeenCalled();
  await press("track-start");
  await waitFor(() =>
    expect(recorder.start).toHaveBeenCalledWith(
      expect.stringMatching(/^\d\d\/\d\d\/\d{4}, \d\d:\d\d$/),
    ),
  );
});

test("shows the figures, the upload, and that it records in a pocket", async () => {
  await open();
  expect(screen.getByTestId("route-time")).toHaveTextContent("1:05:00");
  expect(screen.getByTestId("route-distance")).toHaveTextContent("1.2 km");
  expect(screen.getByText("2 points to upload")).toBeOnTheScreen();
  expect(screen.getByTestId("track-background")).toBeOnTheScreen();
  expect(phone.wakeLocks.size).toBe(0);
});

test("without background location it says so, and keeps the screen lit", async () => {
  phone.background = "refused";
  await open();
  expect(await screen.findByTestId("track-screen-only")).toBeOnTheScreen();
  await waitFor(() => expect(phone.wakeLocks.size).toBe(1));
  await press("track-allow-background");
  expect(phone.opened).toHaveLength(1);
});

test("a route can be stopped after the permission was withdrawn", async () => {
  phone.foreground = "refused";
  await open();
  expect(screen.getByTestId("track-stop")).toBeEnabled();
});

test("with no permission it drops the screen-only note, and lets the screen sleep", async () => {
  phone.foreground = phone.background = "refused";
  await open();
  expect(screen.queryByTestId("track-screen-only")).toBeNull();
  await waitFor(() => expect(phone.wakeLocks.size).toBe(0));
});

test("the start is marked where the line begins, not at a poor first fix", async () => {
  const poor = { ...pointAt(0), lat: 46.5, accuracyM: 2000 };
  await open({}, async () => [poor, pointAt(1), pointAt(2)]);
  await waitFor(() =>
    expect(screen.UNSAFE_getAllByType(Map).at(-1).props.markers).toMatchObject([
      { kind: "start", lat: pointAt(1).lat },
    ]),
  );
});

test("a point that arrives while the line is read is drawn once, in order", async () => {
  let finishReading;
  const reading = new Promise((resolve) => (finishReading = resolve));
  const recorder = await open({}, () => reading);
  const [emit] = recorder.onPoint.mock.lastCall;
  const drawn = () => screen.UNSAFE_getAllByType(Map).at(-1).props.track;

  await act(async () => [1, 2].map(pointAt).forEach((point) => emit(point)));
  await act(async () => finishReading([0, 1].map(pointAt)));
  const before = drawn();
  await act(async () => emit(pointAt(3)));

  expect(drawn().map(({ seq }) => seq)).toEqual([0, 1, 2, 3]);
  // The map redraws only the pieces whose points are new objects.
  before.forEach((point, index) => expect(drawn()[index]).toBe(point));
});

test("a failed save is shown, and the typed name stays", async () => {
  const recorder = await open({ storageFailed: true });
  expect(screen.getByText("New points cannot be saved")).toBeOnTheScreen();
  recorder.stop.mockRejectedValue(new Error("The disk is full"));
  await press("track-stop");
  fireEvent.changeText(screen.getByTestId("route-name"), " Piz Boè ");
  await press("dialog-confirm");

  expect(await screen.findByText(/did not work/)).toBeOnTheScreen();
  expect(recorder.stop).toHaveBeenCalledWith("Piz Boè");
  expect(screen.getByTestId("route-name")).toHaveDisplayValue(" Piz Boè ");
});
