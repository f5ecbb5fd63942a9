import { isOpen } from "@mountain-rescue/core/alarm/status";
import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import Loader from "~/components/Loader";
import errorMessage from "~/i18n/errorMessage";
import Guard from "~/scenes/Console/Guard";
import LoadFailure from "~/scenes/Console/LoadFailure";
import Pane from "~/scenes/Console/Pane";
import useReportSeen from "~/scenes/Console/useReportSeen";
import useTrack from "~/scenes/Console/useTrack";

import Actions from "./Actions";
import CallerCard from "./CallerCard";
import Notes from "./Notes";
import Notice from "./Notice";
import Summary from "./Summary";
import Timeline from "./Timeline";
import useCase from "./useCase";
import Whereabouts from "./Whereabouts";

function Case({ id }) {
  const { t } = useTranslation("console");
  const { alarm, isRead, error } = useCase(id);
  const isLive = isOpen(alarm?.status);
  const track = useTrack("alarms", id, isLive);
  useReportSeen([alarm]);

  if (error && (!alarm || error.status === 403))
    return <LoadFailure error={error} />;
  if (!alarm) return <Loader />;

  return (
    <Pane
      testID="case"
      head={<Summary alarm={alarm} />}
      work={
        <>
          {error && (
            <Banner
              tone="danger"
              message={t("outOfDate", { problem: errorMessage(error) })}
            />
          )}
          <Notice alarm={alarm} />
          <Actions alarm={alarm} track={track.points} isRead={isRead} />
          {isLive && alarm.caller.medicalNotes && (
            <Banner
              tone="closing"
              icon="medical-bag"
              title={t("facts.medicalNotes")}
              message={alarm.caller.medicalNotes}
              testID="case-medical-notes"
            />
          )}
        </>
      }
      place={<Whereabouts alarm={alarm} track={isLive ? track : null} />}
      record={
        <>
          {isRead ? <CallerCard alarm={alarm} /> : !error && <Loader />}
          <Notes alarm={alarm} />
          {isRead && <Timeline events={alarm.events} />}
        </>
      }
    />
  );
}

export default function AlarmCase({ route: { params } }) {
  // The key keeps one case's dialogs and retries from ever reaching another.
  return (
    <Guard key={params.id} fallback={LoadFailure}>
      <Case id={params.id} />
    </Guard>
  );
}
