import { useTranslation } from "react-i18next";

import Chip from "~/components/Chip";
import { formatAgo } from "~/i18n/format";

import { arrivedLate, detailsOf, doubtsOf } from "./describe";
import useServerNow from "./useServerNow";

function PressedChip({ at, ...props }) {
  const { t } = useTranslation("console");
  const ago = formatAgo(useServerNow() - Date.parse(at));
  return (
    <Chip
      icon="timer-sand"
      tone="warning"
      label={t("pressedAgo", { ago })}
      {...props}
    />
  );
}

/** `compact` leaves the icons out, so that more rows fit on a screen. */
export default function AlarmChips({ alarm, compact = false }) {
  const look = compact ? { icon: null } : {};
  return (
    <>
      {[...detailsOf(alarm), ...doubtsOf(alarm)].map((chip) => (
        <Chip key={chip.label} {...chip} {...look} />
      ))}
      {arrivedLate(alarm) && <PressedChip at={alarm.pressedAt} {...look} />}
    </>
  );
}
