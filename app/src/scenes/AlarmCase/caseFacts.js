import { distanceM } from "@mountain-rescue/core/geo/distance";
import { GOOD_ACCURACY_M } from "@mountain-rescue/core/limits";

import i18n from "~/i18n";
import { formatDay } from "~/i18n/format";

const t = i18n.getFixedT(null, "console");

export const eventsOf = ({ events = [] }, type) =>
  events.filter((event) => event.type === type);

/** The caller's own words for the place, if the last verification had no position. */
export function descriptionOf(alarm) {
  const verification = eventsOf(alarm, "verify").at(-1);
  return verification && !verification.position ? verification.note : null;
}

/** The bodies told so far. A queue row has no events, and names only the last. */
export const forwardingsOf = (alarm) =>
  [
    ...new Set(
      [...eventsOf(alarm, "forward"), alarm].map(
        ({ forwardedTo }) => forwardedTo,
      ),
    ),
  ].filter(Boolean);

/** How far the phone is from the confirmed position, unless that is GPS noise. */
export function driftOf({ confirmed, latest }) {
  if (!confirmed || !latest) return null;
  const awayM = distanceM(confirmed, latest);
  return awayM > Math.max(GOOD_ACCURACY_M, latest.accuracyM ?? 0)
    ? awayM
    : null;
}

export function markersOf(alarm) {
  const { lat, lon, accuracyM, positionAt, latest, confirmed } = alarm;
  const marker = (kind, position) => ({
    ...position,
    id: kind,
    kind,
    label: t(`markers.${kind}`),
  });
  const pressed = lat != null && { lat, lon, accuracyM };
  return [
    pressed && marker("alarm", pressed),
    latest && latest.timestamp !== positionAt && marker("latest", latest),
    confirmed && marker("confirmed", confirmed),
  ].filter(Boolean);
}

/** "01/05/1990 (36 years)" */
export function birthOf(birthDate, now) {
  const today = new Date(now).toISOString().slice(0, 10);
  const isBeforeBirthday = today.slice(5) < birthDate.slice(5);
  const count = today.slice(0, 4) - birthDate.slice(0, 4) - isBeforeBirthday;
  return `${formatDay(birthDate)} (${t("years", { count })})`;
}

export const languageOf = (code) =>
  i18n.exists(`console:languages.${code}`)
    ? t(`languages.${code}`)
    : code.toUpperCase();
