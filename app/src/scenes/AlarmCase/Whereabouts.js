import { formatDecimal } from "@mountain-rescue/core/geo/formatCoordinates";
import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import { formatDistance, formatTime } from "~/i18n/format";
import { accuracyOf, joinFacts, positionOf } from "~/scenes/Console/describe";
import PositionCard from "~/scenes/Console/PositionCard";
import TrackMap from "~/scenes/Console/TrackMap";

import { descriptionOf, driftOf, markersOf } from "./caseFacts";

export default function Whereabouts({ alarm, track }) {
  const { t } = useTranslation("console");
  const { confirmed, latest } = alarm;
  const position = positionOf(alarm);
  const description = descriptionOf(alarm);
  const driftM = driftOf(alarm);
  // An alarm can come without a position from a phone that was recording a route.
  const lastPoint = position ? null : track?.points?.at(-1);
  const markers = markersOf({ ...alarm, latest: latest ?? lastPoint });
  return (
    <>
      {description && (
        <Banner
          icon="comment-text-outline"
          title={t("position.described")}
          message={description}
        />
      )}
      {!position && !description && (
        <Banner
          tone="warning"
          title={t("positionUnknown")}
          message={
            track
              ? t(lastPoint ? "position.checkTrack" : "position.ask")
              : undefined
          }
        />
      )}
      <TrackMap markers={markers} track={track} />
      {driftM && (
        <Banner
          tone="warning"
          title={t("position.drift", { distance: formatDistance(driftM) })}
          message={joinFacts(
            formatDecimal(latest),
            accuracyOf(latest),
            formatTime(Date.parse(latest.timestamp)),
          )}
          testID="case-drift"
        />
      )}
      {position && (
        <PositionCard
          title={t(confirmed ? "position.confirmed" : "position.unconfirmed")}
          position={position}
        />
      )}
      {lastPoint && (
        <PositionCard title={t("position.lastPoint")} position={lastPoint} />
      )}
    </>
  );
}
