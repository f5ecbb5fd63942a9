import { DAY, HOUR, MINUTE, SECOND } from "@mountain-rescue/core/time";

import i18n from "~/i18n";

/** Making an Intl formatter is slow, so each is made once for the language. */
function formatter(Format, options) {
  const formats = {};
  return (value) => {
    // British English has Italy's day-first dates and 24-hour clock.
    const locale = i18n.language === "it" ? "it-IT" : "en-GB";
    return (formats[locale] ??= new Format(locale, options)).format(value);
  };
}

const DATE = { day: "2-digit", month: "2-digit", year: "numeric" };
const TIME = { hour: "2-digit", minute: "2-digit" };
const whole = formatter(Intl.NumberFormat, { maximumFractionDigits: 0 });
const tenths = formatter(Intl.NumberFormat, {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

// These take epoch milliseconds.
export const formatTime = formatter(Intl.DateTimeFormat, TIME);
export const formatDateTime = formatter(Intl.DateTimeFormat, {
  ...DATE,
  ...TIME,
});

const pad = (count) => String(count).padStart(2, "0");

/** The YYYY-MM-DD day that a Date falls on here, which may not be its day in UTC. */
export const dayOf = (date) =>
  `${date.getFullYear()}-${pad(date.getMonth() + 1)}-${pad(date.getDate())}`;

/** The time, with the date unless it is today's: a bare time would pass for recent. */
export const formatMoment = (at, now) =>
  dayOf(new Date(at)) === dayOf(new Date(now))
    ? formatTime(at)
    : formatDateTime(at);

/** A YYYY-MM-DD day, which belongs to no time zone. */
export const formatDay = (day) => day.split("-").reverse().join("/");

export const formatMetres = (metres) => `${whole(metres)}\u00a0m`;

export const formatAccuracy = (metres) =>
  metres == null ? i18n.t("unknown") : `±${formatDistance(metres)}`;

export const formatDistance = (metres) =>
  Math.round(metres) < 1000
    ? formatMetres(metres)
    : `${tenths(metres / 1000)}\u00a0km`;

/** A running clock: 4:05 or 1:04:05. */
export function formatElapsed(ms) {
  const elapsed = Math.max(0, ms);
  const hours = Math.floor(elapsed / HOUR);
  const minutes = Math.floor((elapsed % HOUR) / MINUTE);
  const seconds = Math.floor((elapsed % MINUTE) / SECOND);
  return hours
    ? `${hours}:${pad(minutes)}:${pad(seconds)}`
    : `${minutes}:${pad(seconds)}`;
}

/** A rough length of time: 40 s, 12 min, 3 h 5 min, 2 days. */
export function formatSpan(ms) {
  const span = Math.max(0, ms);
  if (span < MINUTE) return `${Math.floor(span / SECOND)} s`;
  const minutes = `${Math.floor((span % HOUR) / MINUTE)} min`;
  if (span < HOUR) return minutes;
  if (span < 2 * DAY) return `${Math.floor(span / HOUR)} h ${minutes}`;
  return i18n.t("days", { count: Math.floor(span / DAY) });
}

export const formatAgo = (ms) =>
  ms < 5 * SECOND ? i18n.t("justNow") : i18n.t("ago", { span: formatSpan(ms) });
