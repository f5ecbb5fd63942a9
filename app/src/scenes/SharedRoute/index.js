import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import Loader from "~/components/Loader";
import Text from "~/components/Text";
import { formatTime } from "~/i18n/format";
import CallButton from "~/scenes/Console/CallButton";
import { joinFacts, nameOf, phoneOf } from "~/scenes/Console/describe";
import LoadFailure from "~/scenes/Console/LoadFailure";
import Pane from "~/scenes/Console/Pane";
import PositionCard from "~/scenes/Console/PositionCard";
import TrackMap from "~/scenes/Console/TrackMap";
import useSharedRoutes from "~/scenes/Console/useSharedRoutes";
import useTrack from "~/scenes/Console/useTrack";

// The list and the track obey one rule, and the list is often the first to know.
const REFUSED = { status: 403, code: "not_permitted" };

export default function SharedRoute({ route: { params } }) {
  const { t } = useTranslation("console");
  const routes = useSharedRoutes();
  const track = useTrack("shared-routes", params.id);
  const shared = routes.data?.find(({ id }) => id === params.id);
  const isOver = routes.isSuccess && !shared;
  const error = isOver ? REFUSED : (track.error ?? routes.error);

  if (error && (!shared || error.status === 403)) {
    return <LoadFailure error={error} refusal={t("shared.over")} />;
  }
  if (!shared) return <Loader />;

  const { id, name, startedAt, caller } = shared;
  const latest = track.points?.at(-1);
  const time = formatTime(Date.parse(startedAt));
  return (
    <Pane
      key={id}
      testID="shared-route"
      head={
        <>
          <Text variant="display" role="heading" aria-level={2}>
            {nameOf(caller)}
          </Text>
          <Text tone="muted">
            {joinFacts(name, t("shared.started", { time }))}
          </Text>
        </>
      }
      work={
        <>
          <Banner icon="hiking" message={t("shared.notAnAlarm")} />
          <CallButton number={caller.phone} shown={phoneOf(caller)} />
        </>
      }
      place={
        <TrackMap
          markers={latest ? [{ ...latest, id, kind: "latest" }] : []}
          track={track}
        />
      }
      record={
        latest && (
          <PositionCard title={t("position.latest")} position={latest} />
        )
      }
    />
  );
}
