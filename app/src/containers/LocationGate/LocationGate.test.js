import { act, render, screen, userEvent } from "@testing-library/react-native";
import { Platform, Text } from "react-native";

import i18n from "~/i18n";
import { locationAccess } from "~/permissions/locationAccess";

import { phone, setAppState } from "../../../testing/phone";
import LocationGate from ".";
import NoticesOffer from "./NoticesOffer";

const open = (props) =>
  render(
    <LocationGate {...props}>
      <Text>The screen</Text>
    </LocationGate>,
  );
const tap = async (testID) =>
  userEvent.press(await screen.findByTestId(testID));
const comeBack = (settings) =>
  act(async () => {
    setAppState("background");
    Object.assign(phone, settings);
    setAppState("active");
  });

beforeEach(async () => {
  locationAccess.setState(locationAccess.getInitialState());
  await i18n.changeLanguage("en");
});

test("the reason comes before the system's prompt", async () => {
  phone.foreground = "undetermined";
  open();
  await screen.findByText("Let the app use your location");
  expect(phone.prompts).toEqual([]);

  await tap("location-allow");
  await screen.findByText("The screen");
  expect(phone.prompts).toEqual(["foreground"]);
});

test("a refusal blocks the screen, offers 112 and the settings, and lifts on return", async () => {
  phone.foreground = "refused";
  open();
  await screen.findByTestId("location-blocked");
  expect(screen.queryByText("The screen")).toBeNull();
  expect(screen.queryByTestId("location-allow")).toBeNull();

  await tap("call-112");
  await tap("location-settings");
  expect(phone.opened).toEqual(["tel:112", "app settings"]);

  await comeBack({ foreground: "granted" });
  await screen.findByText("The screen");
});

test("after one refusal, only Android can be asked again", async () => {
  phone.foreground = "refusedOnce";
  open();
  await screen.findByTestId("location-blocked");

  expect(Boolean(screen.queryByText("Ask me again"))).toBe(
    Platform.OS === "android",
  );
});

test("an approximate position warns, and blocks nothing", async () => {
  phone.foreground = "approximate";
  open();
  await screen.findByText("The screen");
  await tap("location-approximate");
  expect(phone.opened).toEqual(["app settings"]);

  await comeBack({ foreground: "granted" });
  expect(screen.queryByTestId("location-approximate")).toBeNull();
});

test("location switched off has its own help, and a way on without GPS", async () => {
  phone.locationOn = false;
  open();
  await screen.findByText("Location is switched off");
  await tap("location-settings");
  expect(phone.opened).toEqual([
    Platform.select({
      ios: "app settings",
      android: "android.settings.LOCATION_SOURCE_SETTINGS",
    }),
  ]);

  await tap("location-continue");
  expect(screen.getByText("The screen")).toBeVisible();
});

test("switching location off leaves a screen that is in use in place", async () => {
  open();
  const content = await screen.findByText("The screen");
  await comeBack({ locationOn: false });

  await screen.findByTestId("location-off");
  expect(content).toBeOnTheScreen();
});

test.each([
  ["refused", { opened: ["app settings"], prompts: [] }],
  ["undetermined", { opened: [], prompts: ["foreground"] }],
])(
  "a permission that is now %s only warns over a screen in use",
  async (foreground, remedy) => {
    open({ inUse: true });
    const content = await screen.findByText("The screen");
    await comeBack({ foreground });

    await tap("location-refused");
    expect(content).toBeOnTheScreen();
    expect(phone).toMatchObject(remedy);
  },
);

test("the help is in Italian too", async () => {
  await i18n.changeLanguage("it");
  phone.foreground = "refused";
  open();

  await screen.findByText("Posizione non consentita");
  expect(screen.getByText("Torna qui.")).toBeVisible();
});

describe("background location", () => {
  beforeEach(() => {
    phone.background = "undetermined";
  });

  test("is not asked for where it is not needed", async () => {
    open();
    await screen.findByText("The screen");
  });

  test.each(["granted", "refused"])(
    "once %s, lets the user on",
    async (answer) => {
      phone.notifications = "undetermined";
      phone.answers.background = answer;
      open({ background: true });
      await tap("location-background-allow");

      await screen.findByText("The screen");
      expect(phone.prompts).toEqual(["notifications", "background"]);
      expect(locationAccess.getState().background).toBe(answer);
    },
  );

  test("is offered once", async () => {
    open({ background: true });
    await tap("location-background-skip");
    await screen.findByText("The screen");
    screen.unmount();

    open({ background: true });
    await screen.findByText("The screen");
    expect(phone.prompts).toEqual([]);
  });
});

test("notifications are asked for after their reason", async () => {
  phone.notifications = "undetermined";
  render(<NoticesOffer />);
  await screen.findByText("Be told if an alarm is not sent");
  expect(phone.prompts).toEqual([]);

  await userEvent.press(screen.getByText("Continue"));
  expect(phone.prompts).toEqual(["notifications"]);
  expect(screen.queryByTestId("notices-offer")).toBeNull();
});
