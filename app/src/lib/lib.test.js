import { renderHook, waitFor } from "@testing-library/react-native";
import { Vibration } from "react-native";

import secrets from "~/storage/secrets";

import { phone, setAppState } from "../../testing/phone";
import { batteryPct } from "./battery";
import { dial } from "./dialer";
import { useStayAwake } from "./keep-awake";
import { createLogger } from "./logger";
import { notify, withdrawNotice } from "./notices";
import { shareFile } from "./share";
import { composeSms } from "./sms-composer";

test("the dialler takes a number as people write it, and says when there is none", async () => {
  expect(await dial("+39 393 123-4567")).toBe(true);
  expect(phone.opened).toEqual(["tel:+393931234567"]);

  phone.hasSim = false;
  expect(await dial("112")).toBe(false);
});

test("a text can be composed with no emergency contact", async () => {
  await composeSms(null, "Help");
  expect(phone.texts).toEqual([{ to: [], text: "Help" }]);
});

test.each([
  [0.567, 57],
  [0, 0],
  [-1, null],
])("a battery level of %d is %s", async (level, percent) => {
  phone.batteryLevel = level;
  expect(await batteryPct()).toBe(percent);
});

test("a secret can be read while the phone is locked", async () => {
  await secrets.write("session", "token");
  phone.locked = true;
  expect(await secrets.read("session")).toBe("token");

  await secrets.remove("session");
  expect(await secrets.read("session")).toBeNull();
});

test("the screen stays lit until the last caller lets go", async () => {
  const first = renderHook(useStayAwake, { initialProps: true });
  const second = renderHook(useStayAwake, { initialProps: true });
  first.rerender(false);
  await waitFor(() => expect(phone.wakeLocks.size).toBe(1));

  second.unmount();
  await waitFor(() => expect(phone.wakeLocks.size).toBe(0));
});

test("a file can be shared twice under one name, as text or as bytes", async () => {
  const gpx = { name: "Sass.gpx", mimeType: "application/gpx+xml" };
  await shareFile({ ...gpx, text: "old" });
  await shareFile({ ...gpx, text: "Città" });
  await shareFile({ name: "a.png", mimeType: "image/png", base64: "iVBORw==" });

  const [, route, picture] = phone.sharedFiles;
  expect(route).toMatchObject({
    uri: expect.stringMatching(/Sass\.gpx$/),
    mimeType: gpx.mimeType,
    UTI: "com.topografix.gpx",
  });
  expect(route.content.toString()).toBe("Città");
  expect([...picture.content]).toEqual([0x89, 0x50, 0x4e, 0x47]);
});

describe("a notice", () => {
  test.each(["alarmUnsent", "routeCapped", "recordingSilent"])(
    "of kind %s has words, shows once, and can be taken back",
    async (kind) => {
      await notify(kind);
      setAppState("background");
      await notify(kind);
      expect([...phone.notices.values()]).toMatchObject([
        { title: expect.stringMatching(/ /), body: expect.stringMatching(/ /) },
      ]);

      await withdrawNotice(kind);
      expect(phone.notices.size).toBe(0);
    },
  );

  test("is felt by someone who refused notifications", async () => {
    Vibration.vibrate.mockClear();
    phone.notifications = "refused";
    await notify("alarmUnsent");

    expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
    expect(phone.prompts).toEqual([]);
  });
});

test("the log keeps an error's words and hides private values", () => {
  const warn = jest.spyOn(console, "warn").mockImplementation(() => {});
  createLogger("test").warn("Failed", {
    error: new Error("disk is full"),
    fix: { lat: 46.434, lon: 11.851 },
    user: { phone: "+393931234567", medicalNotes: "asthma" },
    token: "secret",
  });

  const line = warn.mock.calls[0].join(" ");
  expect(line).toMatch(/\[test\] Failed .*disk is full/);
  expect(warn.mock.calls[0][1]).not.toMatch(/46\.4|11\.8|393|asthma|secret/);
});
