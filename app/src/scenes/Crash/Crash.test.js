import { fireEvent, screen } from "@testing-library/react-native";

import { phone } from "../../../testing/phone";
import { renderApp } from "../../../testing/renderApp";

jest.mock("~/containers/Map", () => () => {
  throw new Error("The map failed");
});

beforeEach(() => jest.spyOn(console, "error").mockImplementation(() => {}));

test("a map that crashes leaves Home its Alarm button", async () => {
  renderApp({});
  expect(await screen.findByTestId("home-alarm")).toBeOnTheScreen();
  expect(screen.queryByTestId("home-map")).toBeNull();
});

test("a crashed app still shows the position and calls 112", async () => {
  const fix = { lat: 46.5, lon: 11.8, accuracyM: 5, timestamp: Date.now() };
  // An alarm with no timeline makes its screen throw.
  renderApp({ fix, alarm: { phase: "open", status: "sent" } });

  expect(await screen.findByText("The app has stopped")).toBeOnTheScreen();
  expect(screen.getByText("46.50000, 11.80000")).toBeOnTheScreen();
  fireEvent.press(screen.getByTestId("call-112"));
  expect(phone.opened).toEqual(["tel:112"]);
});
