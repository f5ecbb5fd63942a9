import { pretendFix } from "@mountain-rescue/core/track/pretendWalk";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Platform } from "react-native";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";

import "~/i18n";

import { camera } from "../../../testing/fakes/maps";
import Map from ".";

const HERE = {
  id: "a",
  kind: "alarm",
  lat: 46.4983,
  lon: 11.8106,
  accuracyM: 30,
};
const HIDDEN_TOO = { includeHiddenElements: true };
const walk = (length) =>
  Array.from({ length }, (_, i) => ({
    ...pretendFix(i * 2000),
    segment: i < 5 ? 0 : 1,
  }));

async function show(props) {
  const map = (changes) => (
    <Map testID="map" markers={[HERE]} {...props} {...changes} />
  );
  render(map());
  await act(async () =>
    fireEvent(screen.getByTestId("map"), "layout", {
      nativeEvent: { layout: { width: 390, height: 400 } },
    }),
  );
  return (changes) => screen.rerender(map(changes));
}

const all = (testID) => screen.queryAllByTestId(testID, HIDDEN_TOO);
const press = (name) => fireEvent.press(screen.getByRole("button", { name }));

describe("on the phone's own map", () => {
  const framedRegion = () => camera.animateToRegion.mock.lastCall[0];

  beforeEach(() => {
    Constants.expoConfig.extra.hasGoogleMapsKey = Platform.OS === "android";
    camera.animateToRegion.mockClear();
  });

  test("draws markers, accuracy and a line for each segment, but nothing at 0,0", async () => {
    await show({
      markers: [HERE, { id: "b", kind: "latest", lat: 0, lon: 0 }],
      track: walk(10),
    });
    expect(all("map-marker")).toHaveLength(1);
    expect(all("map-circle")[0].props.radius).toBe(30);
    expect(
      all("map-line").map(({ props }) => props.coordinates.length),
    ).toEqual([5, 5]);
  });

  test("follows its content until it is panned, and again once recentred", async () => {
    const update = await show();
    const map = screen.getByTestId("map-view");
    const moveTo = (lat) => update({ markers: [{ ...HERE, lat }] });

    fireEvent(map, "regionChangeComplete", framedRegion(), {
      isGesture: false,
    });
    moveTo(46.6);
    expect(framedRegion().latitude).toBeCloseTo(46.6, 3);

    camera.animateToRegion.mockClear();
    fireEvent(map, "panDrag");
    fireEvent(map, "regionChangeComplete", {
      latitude: 45,
      longitude: 9,
      longitudeDelta: 0.1,
    });
    moveTo(46.7);
    expect(camera.animateToRegion).not.toHaveBeenCalled();

    press("Recentre the map");
    expect(framedRegion().latitude).toBeCloseTo(46.7, 3);
  });

  test("zooms by a step, and reports a tap", async () => {
    const onPress = jest.fn();
    await show({ onPress });
    const { longitudeDelta } = framedRegion();
    press("Zoom out");
    expect(framedRegion().longitudeDelta).toBeCloseTo(2 * longitudeDelta, 6);

    fireEvent.press(screen.getByTestId("map-view"), {
      nativeEvent: { coordinate: { latitude: 46, longitude: 11 } },
    });
    expect(onPress).toHaveBeenCalledWith({ lat: 46, lon: 11 });
  });

  test("a new point on a long route redraws only the last piece", async () => {
    const track = walk(20_001);
    const update = await show({ track: track.slice(0, -1) });
    const drawn = () => all("map-line").map(({ props }) => props.coordinates);
    const before = drawn();
    update({ track });
    expect(drawn().filter((line) => !before.includes(line))).toHaveLength(1);
  });

  test("a fault in the map stays in the map", async () => {
    const errors = jest.spyOn(console, "error").mockImplementation(() => {});
    await show({ markers: [{ ...HERE, kind: "unheard of" }] });
    expect(screen.getByText("The map cannot be shown.")).toBeOnTheScreen();
    errors.mockRestore();
  });

  test("a preview is one labelled picture, with no controls", async () => {
    await show({ interactive: false, accessibilityLabel: "Where you are" });
    expect(
      screen.getByRole("img", { name: "Where you are" }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole("button")).toBeNull();
  });
});

if (Platform.OS === "android") {
  describe("on Android without a Google key", () => {
    const words = (content) => screen.UNSAFE_getByProps({ content });
    const gesture = (name, event) =>
      act(async () =>
        fireGestureHandler(getByGestureTestId(`map-${name}`), [
          event,
          event,
          event,
        ]),
      );

    beforeEach(() => {
      Constants.expoConfig.extra.hasGoogleMapsKey = false;
    });

    test("draws the schematic, and never mounts Google's map", async () => {
      await show({
        markers: [{ ...HERE, label: "<b>Here</b>" }],
        track: walk(10),
      });
      expect(
        screen.getByText("Schematic map, not for navigation"),
      ).toBeOnTheScreen();
      expect(words("<b>Here</b>")).toBeTruthy();
      expect(all("map-track")).toHaveLength(1);
      expect(all("map-view")).toHaveLength(0);
    });

    test("can be tapped, dragged and pinched", async () => {
      const onPress = jest.fn();
      await show({ onPress });
      await screen.findByText("2\u00a0km");
      const tapAt = async (x) => {
        await gesture("tap", { x, y: 200 });
        return onPress.mock.lastCall[0].lon;
      };
      const middle = await tapAt(195);
      const perPixel = (await tapAt(196)) - middle;
      expect(middle).toBeCloseTo(HERE.lon, 2);

      await gesture("pan", { translationX: 100, translationY: 0 });
      expect(await tapAt(295)).toBeCloseTo(middle, 6);

      await gesture("pinch", { scale: 2 });
      expect((await tapAt(197)) - (await tapAt(195))).toBeCloseTo(perPixel, 8);
    });
  });
}
