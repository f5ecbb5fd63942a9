import { MINUTE } from "@mountain-rescue/core/time";
import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { Share } from "react-native";

import { phone } from "../../../testing/phone";
import { renderApp } from "../../../testing/renderApp";

const FIX = { lat: 45.9999999, lon: 11.25, accuracyM: 8, altitudeM: 2240 };

const press = async (testID) =>
  userEvent.press(await screen.findByTestId(testID));

async function open({ ageMs = 0, ...changes } = {}) {
  renderApp({ fix: { ...FIX, timestamp: Date.now() - ageMs, ...changes } });
  await press("home-position");
}

test("shows a fix in both notations, with its place", async () => {
  await open();
  expect(await screen.findByTestId("position-decimal")).toHaveTextContent(
    /^Latitude46\.00000Longitude11\.25000/,
  );
  expect(screen.getByTestId("position-dms")).toHaveTextContent(
    /^46°00′00\.0″ N11°15′00\.0″ E/,
  );
  expect(screen.getByTestId("position-place")).toHaveTextContent(
    / of .+ \(TN\)/,
  );
  expect(screen.queryByTestId("gps-notice")).toBeNull();
});

test("says what is not known of a network fix", async () => {
  await open({ accuracyM: null, altitudeM: null });
  expect(await screen.findByText("Improving accuracy…")).toBeOnTheScreen();
  expect(screen.getByTestId("position-accuracy")).toHaveTextContent("unknown");
  expect(screen.getByTestId("position-altitude")).toHaveTextContent("unknown");
});

test("an old fix is shown and shared as old", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  await open({ ageMs: 40.5 * MINUTE });
  expect(await screen.findByTestId("gps-notice")).toHaveTextContent(
    /Last known position, 40 min ago/,
  );
  await press("position-share");
  await waitFor(() => expect(share).toHaveBeenCalled());
  expect(share.mock.calls[0][0].message).toMatch(
    /^My last known position, at .+\n46\.00000, 11\.25000\n/,
  );
});

test("Refresh registers with the GPS again", async () => {
  await open();
  await screen.findByTestId("position-decimal");
  await waitFor(() => expect(phone.watchers.size).toBe(1));
  const [before] = phone.watchers;
  await press("position-refresh");
  await waitFor(() => {
    expect(phone.watchers.size).toBe(1);
    expect(phone.watchers.has(before)).toBe(false);
  });
});
