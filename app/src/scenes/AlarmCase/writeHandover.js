import { formatPhone } from "@mountain-rescue/core/account/phone";
import { formatDecimal } from "@mountain-rescue/core/geo/formatCoordinates";

import i18n from "~/i18n";
import {
  formatAgo,
  formatDateTime,
  formatDistance,
  formatMetres,
} from "~/i18n/format";
import coordinateForms from "~/scenes/Console/coordinateForms";
import {
  accuracyOf,
  detailsOf,
  doubtsOf,
  nameOf,
  phoneOf,
  positionOf,
  timeAndAge,
} from "~/scenes/Console/describe";

import {
  birthOf,
  descriptionOf,
  driftOf,
  eventsOf,
  forwardingsOf,
  languageOf,
} from "./caseFacts";

const t = i18n.getFixedT(null, "console");

const line = (key, value) => value && `${t(key)}: ${value}`;
const listOf = (chips) => chips.map(({ label }) => label).join(", ");

function whereLines(alarm, place, now) {
  const position = positionOf(alarm);
  const described = line("position.described", descriptionOf(alarm));
  if (!position) return [t("positionUnknown"), described];

  const { altitudeM, accuracyM, timestamp } = position;
  const driftM = driftOf(alarm);
  return [
    described,
    line(
      alarm.confirmed ? "position.confirmed" : "position.unconfirmed",
      place ?? formatDecimal(position),
    ),
    line("handover.caution", listOf(doubtsOf(alarm))),
    ...coordinateForms(position).map(([form, text]) =>
      line(`forms.${form}`, text),
    ),
    line("facts.accuracy", accuracyM != null && accuracyOf(position)),
    line("facts.altitude", altitudeM != null && formatMetres(altitudeM)),
    line("facts.taken", timestamp && timeAndAge(timestamp, now)),
    driftM &&
      `${t("position.drift", { distance: formatDistance(driftM) })}: ` +
        `${formatDecimal(alarm.latest)}, ${timeAndAge(alarm.latest.timestamp, now)}`,
  ];
}

function whoLines(alarm, now) {
  const { caller, language, batteryPct, lastContactAt, events } = alarm;
  const { birthDate, medicalNotes, emergencyContactPhone: contact } = caller;
  return [
    line(
      "caller",
      [nameOf(caller), phoneOf(caller)].filter(Boolean).join(", "),
    ),
    line("facts.born", birthDate && birthOf(birthDate, now)),
    // Until the case is read there are no events, and no profile either.
    line("facts.medicalNotes", events ? medicalNotes : t("failure.notLoaded")),
    line("facts.contact", contact && formatPhone(contact)),
    line("facts.language", language && languageOf(language)),
    line("facts.battery", batteryPct != null && `${batteryPct}%`),
    line("facts.lastContact", lastContactAt && timeAndAge(lastContactAt, now)),
  ];
}

/** One plain text for a rescue body: what, where, then who. It omits the unknown. */
export default function writeHandover(alarm, { place, now }) {
  const pressedAt = Date.parse(alarm.pressedAt);
  const what = [
    t("handover.heading", {
      time: formatDateTime(pressedAt),
      ago: formatAgo(now - pressedAt),
    }),
    listOf(detailsOf(alarm)),
    line(
      "handover.pressedAgain",
      eventsOf(alarm, "pressedAgain").length > 0 &&
        timeAndAge(alarm.lastPressedAt, now),
    ),
    line("handover.forwarded", forwardingsOf(alarm).join("; ")),
  ];
  return (
    [what, whereLines(alarm, place, now), whoLines(alarm, now)]
      .map((lines) => lines.filter(Boolean).join("\n"))
      .join("\n\n")
      // One no-break space would make an SMS of it more than twice as long.
      .replaceAll("\u00a0", " ")
  );
}
