import { formatPhone } from "@mountain-rescue/core/account/phone";
import { fullName } from "@mountain-rescue/core/account/profile";
import { isOpen } from "@mountain-rescue/core/alarm/status";
import { isLowAccuracy } from "@mountain-rescue/core/geo/position";
import { MINUTE } from "@mountain-rescue/core/time";

import i18n from "~/i18n";
import { formatAccuracy, formatAgo, formatTime } from "~/i18n/format";

// The row, the case and the handover all take their words from here.
const t = i18n.getFixedT(null, "console");

const OLD_AFTER_MS = 5 * MINUTE;

const STATUS_LOOKS = {
  sent: { icon: "bell-ring", tone: "danger" },
  received: { icon: "bell-ring", tone: "danger" },
  acknowledged: { icon: "account-voice", tone: "warning" },
  verified: { icon: "map-marker-check", tone: "warning" },
  forwarded: { icon: "send-check", tone: "success" },
  closed: { icon: "check-circle-outline", tone: "neutral" },
  cancelled: { icon: "close-circle-outline", tone: "neutral" },
};
const TAG_ICONS = {
  injured: "bandage",
  lost: "compass-off-outline",
  stuck: "image-filter-hdr",
  other: "help-circle-outline",
};

export const nameOf = (caller) => fullName(caller) || t("noName");

export const phoneOf = (caller) =>
  caller?.phone ? formatPhone(caller.phone) : null;

export const joinFacts = (...facts) => facts.filter(Boolean).join(" · ");

export const statusOf = ({ status }) => ({
  ...STATUS_LOOKS[status],
  label: t(`status.${status}`),
});

/** Where the rescuers are sent: the confirmed position, else the latest, else null. */
export const positionOf = ({ confirmed, latest }) => confirmed ?? latest;

/** An alarm can wait on the phone for hours before it finds signal. */
export const arrivedLate = ({ createdAt, pressedAt }) =>
  Date.parse(createdAt) - Date.parse(pressedAt) >= MINUTE;

export const isOld = (at, now) => now - Date.parse(at) > OLD_AFTER_MS;

export const accuracyOf = ({ accuracyM }) =>
  accuracyM == null ? t("accuracyUnknown") : formatAccuracy(accuracyM);

/** What the caller told us, as chips. */
export const detailsOf = ({ tags, peopleCount, called112 }) => [
  ...tags.map((tag) => ({
    label: t(`tags.${tag}`),
    icon: TAG_ICONS[tag],
    tone: tag === "injured" ? "danger" : "primary",
  })),
  { label: t("people", { count: peopleCount }), icon: "account-multiple" },
  called112
    ? { label: t("called112"), icon: "phone-check" }
    : { label: t("notCalled112"), icon: "phone-alert", tone: "warning" },
];

/** What is doubtful about the position, as chips. */
export function doubtsOf(alarm) {
  const doubt = (key, icon) => ({ label: t(key), icon, tone: "warning" });
  const position = positionOf(alarm);
  if (!position) return [doubt("positionUnknown", "map-marker-question")];
  // A position that an operator typed or tapped has no accuracy to be low.
  const isTyped = alarm.confirmed && position.accuracyM == null;
  // With no fix, a phone sends the last that it had, which may be from the car park.
  const cameOld =
    !alarm.confirmed &&
    isOld(position.timestamp, Date.parse(alarm.lastContactAt));
  return [
    cameOld && doubt("oldPosition", "map-clock"),
    !isTyped &&
      isLowAccuracy(position.accuracyM) &&
      doubt("lowAccuracy", "map-marker-radius"),
    position.mocked && doubt("mocked", "map-marker-alert"),
    alarm.outsideItaly && doubt("outsideItaly", "flag"),
    alarm.nearBorder && doubt("nearBorder", "flag-outline"),
  ].filter(Boolean);
}

/** Who has the case, or how it ended. */
export function handlingOf(alarm, myId) {
  if (alarm.closeReason) return t(`closeReasons.${alarm.closeReason}`);
  if (!alarm.operatorId || !isOpen(alarm.status)) return null;
  return alarm.operatorId === myId
    ? t("yours")
    : (alarm.operatorName ?? t("anotherOperator"));
}

/** "14:02 (3 min ago)", from an ISO date. */
export const timeAndAge = (at, now) =>
  `${formatTime(Date.parse(at))} (${formatAgo(now - Date.parse(at))})`;
