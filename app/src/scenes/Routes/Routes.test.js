import { pretendFix } from "@mountain-rescue/core/track/pretendWalk";
import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from "@testing-library/react-native";

import { formatDateTime } from "~/i18n/format";

import { phone } from "../../../testing/phone";
import { renderApp } from "../../../testing/renderApp";

jest.mock("react-native-view-shot", () => ({ captureRef: async () => "UE5H" }));

const ROUTE = {
  id: "walk",
  name: "06/01/2027, 11:30",
  status: "uploaded",
  startedAt: 0,
  endedAt: 3_900_000,
  distanceM: 5020,
  durationS: 3900,
  ascentM: 207,
  pointCount: 40,
};
const POINTS = Array.from({ length: 40 }, (_, seq) => ({
  ...pretendFix(seq * 10_000),
  timestamp: seq * 10_000,
}));

const press = async (testID) =>
  userEvent.press(await screen.findByTestId(testID));

async function openList(list) {
  const routes = {
    refresh: jest.fn(async () => {}),
    points: jest.fn(async () => POINTS),
    remove: jest.fn(),
  };
  renderApp({ routes: list, services: { routes } });
  await press("tab-routes");
  return routes;
}

async function openDetail() {
  await openList([ROUTE]);
  await press("route-row");
  await screen.findByTestId("route-chart");
}

describe("the list", () => {
  test("says what to do when it is empty", async () => {
    await openList([]);
    expect(
      await screen.findByText("No routes yet – start Track me"),
    ).toBeOnTheScreen();
  });

  test("does not call itself empty before it is known", async () => {
    const routes = await openList(null);
    expect(routes.refresh).toHaveBeenCalled();
    expect(screen.queryByTestId("routes-empty")).toBeNull();
  });

  test("draws only the first of 1,000 routes", async () => {
    await openList(
      Array.from({ length: 1000 }, (_, id) => ({ ...ROUTE, id: `${id}` })),
    );
    expect((await screen.findAllByTestId("route-row")).length).toBeLessThan(50);
  });

  test("gives a route's figures, and its date once", async () => {
    const date = formatDateTime(ROUTE.startedAt);
    await openList([
      { ...ROUTE, name: date },
      { ...ROUTE, id: "named", name: "Piz Boè" },
    ]);
    const rows = await screen.findAllByTestId("route-row");
    expect(rows[1]).toHaveTextContent(/Piz Boè5\.0 km.+1 h 5 min.*\+207 m/);
    expect(screen.getAllByText(date, { exact: false })).toHaveLength(2);
  });

  test("does not call a route uploaded that was never ended", async () => {
    await openList([{ ...ROUTE, endedAt: null }]);
    expect(await screen.findByText("Not finished")).toBeOnTheScreen();
  });

  test("lets a screen reader delete, after a question", async () => {
    const routes = await openList([ROUTE]);
    fireEvent(await screen.findByTestId("route-row"), "accessibilityAction");
    expect(routes.remove).not.toHaveBeenCalled();
    await press("dialog-confirm");
    await screen.findByText("Route deleted");
    expect(routes.remove).toHaveBeenCalledWith("walk");
  });
});

describe("a route", () => {
  const sharedFile = () =>
    waitFor(() => {
      expect(phone.sharedFiles).toHaveLength(1);
      return phone.sharedFiles[0];
    });

  test("goes to the share sheet as GPX, under a safe name", async () => {
    await openDetail();
    await press("route-export");
    const { uri, content, mimeType } = await sharedFile();
    expect(decodeURI(uri)).toMatch(/\/06-01-2027, 11-30\.gpx$/);
    expect(mimeType).toBe("application/gpx+xml");
    expect(String(content).match(/<trkpt/g)).toHaveLength(40);
  });

  test("is previewed as a picture before that is shared", async () => {
    await openDetail();
    await press("route-share");
    const picture = screen.getByTestId("route-picture");
    fireEvent(picture, "layout", { nativeEvent: { layout: { width: 300 } } });
    expect(picture).toHaveTextContent(/5\.0 km.*1 h 5 min.*207 m/);
    await press("dialog-confirm");
    expect(await sharedFile()).toMatchObject({ mimeType: "image/png" });
  });
});
