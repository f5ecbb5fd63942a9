import { HOUR, MINUTE } from "@mountain-rescue/core/time";

import i18n from "~/i18n";

import { formatAgo, formatDay, formatDistance, formatElapsed } from "./format";

afterEach(() => i18n.changeLanguage("en"));

test("distances follow the language", async () => {
  expect(formatDistance(999.6)).toBe("1.0\u00a0km");
  expect(formatDistance(42.4)).toBe("42\u00a0m");
  await i18n.changeLanguage("it");
  expect(formatDistance(5300)).toBe("5,3\u00a0km");
});

test("times never run backwards when a clock is slightly ahead", () => {
  expect(formatElapsed(-800)).toBe("0:00");
  expect(formatElapsed(HOUR + 4 * MINUTE + 5000)).toBe("1:04:05");
  expect(formatAgo(-800)).toBe("just now");
  expect(formatAgo(40 * MINUTE)).toBe("40 min ago");
});

test("a birth date keeps its day", () => {
  expect(formatDay("1990-05-01")).toBe("01/05/1990");
});
