import i18n from "~/i18n";
import { formatDateTime, formatTime } from "~/i18n/format";

import { NOW, alarmOf } from "../../../testing/consoleDesk";
import writeHandover from "./writeHandover";

const PLACE = "3.9 km NE of Canazei (TN)";
const handoverOf = (fields, place = PLACE) =>
  writeHandover(alarmOf(fields), { place, now: NOW });

afterEach(() => i18n.changeLanguage("en"));

test("it says what, where and who, in plain text", () => {
  const { latest, pressedAt } = alarmOf();
  const at = Date.parse(pressedAt);
  expect(handoverOf({ confirmed: latest }))
    .toBe(`Mountain Rescue alarm, pressed ${formatDateTime(at)} (3 min ago)
Injured, 2 people, Called 112

Confirmed position: ${PLACE}
Decimal: 46.49830, 11.81060
DMS: 46°29′53.9″ N, 11°48′38.2″ E
Helicopter: 46°29.898′ N, 11°48.636′ E
MGRS: 32T QS 15664 53252
Accuracy: ±8 m
Altitude: 2,240 m
Position taken: ${formatTime(at)} (3 min ago)

Caller: Anna Rossi, +39 347 123 4567
Born: 01/05/1990 (36 years)
Medical notes: Asthma
Emergency contact: +39 0461 123456
Phone’s language: German
Battery: 40%
Last contact: ${formatTime(at)} (3 min ago)`);
});

test("an unverified, inaccurate, mocked position abroad says all four", () => {
  const text = handoverOf({
    latest: { ...alarmOf().latest, accuracyM: 900, mocked: true },
    outsideItaly: true,
  });
  expect(text).toContain("Phone’s position, not verified");
  expect(text).toContain(
    "Caution: Low accuracy, Position set by another app, Outside Italy",
  );
});

test("a corrected position leads, and the phone's own follows", () => {
  const text = handoverOf({
    confirmed: { lat: 46.51, lon: 11.8106, accuracyM: null },
  });
  expect(text).toContain("Decimal: 46.51000, 11.81060");
  expect(text).toContain(
    "The phone is 1.3 km from the confirmed position: 46.49830, 11.81060",
  );
  expect(text).not.toMatch(/accuracy/i);
});

test("with next to nothing known, it gives the description and leaves the rest out", () => {
  const unknown = {
    latest: null,
    batteryPct: null,
    language: null,
    tags: [],
    caller: { phone: "+393471234567" },
  };
  const events = [
    { type: "verify", position: null, note: "Under the cable car" },
  ];
  const text = handoverOf({ ...unknown, events }, null);
  expect(text).toContain(
    "Position unknown\nPlace as the caller described it: Under the cable car",
  );
  expect(text).not.toMatch(/undefined|null|NaN|false|Battery/);
});

test("medical notes that have not loaded are not passed off as none", () => {
  const row = { events: undefined, caller: { phone: "+393471234567" } };
  expect(handoverOf(row)).toContain("Medical notes: Not loaded yet");
});

test("in Italian, coordinates keep their decimal point", async () => {
  await i18n.changeLanguage("it");
  const text = handoverOf({
    events: [{ type: "forward", forwardedTo: "Vigili del Fuoco" }],
  });
  expect(text).toContain("Decimali: 46.49830, 11.81060");
  expect(text).toContain("Già inoltrato a: Vigili del Fuoco");
});
