import { useTranslation } from "react-i18next";

import GpsNotice from "~/containers/GpsNotice";
import LocationGate from "~/containers/LocationGate";
import MapScreen from "~/containers/MapScreen";
import UserMap from "~/containers/UserMap";
import useFix from "~/hooks/useFix";
import { useRecorder } from "~/stores";

import BackgroundNote from "./BackgroundNote";
import Controls from "./Controls";
import Progress from "./Progress";
import Ready from "./Ready";
import ShareSwitch from "./ShareSwitch";
import Troubles from "./Troubles";
import useLiveTrack from "./useLiveTrack";

export default function TrackMe() {
  const hasRoute = useRecorder(({ route }) => Boolean(route));
  return (
    <LocationGate background inUse={hasRoute}>
      <Recording />
    </LocationGate>
  );
}

function Recording() {
  const { t } = useTranslation("routes");
  const gps = useFix();
  const recording = useRecorder();
  const { route } = recording;
  const track = useLiveTrack(route?.id);

  return (
    <MapScreen
      map={
        <UserMap
          fix={gps.fix}
          isStale={gps.isStale}
          track={track}
          accessibilityLabel={t("track.map")}
          testID="track-map"
        />
      }
      reserve={450}
      footer={<Controls route={route} />}
      testID="track-screen"
    >
      <Troubles {...recording} />
      {route ? (
        <Progress {...recording} />
      ) : (
        <Ready cappedRouteId={recording.cappedRouteId} />
      )}
      <GpsNotice {...gps} />
      {route && <ShareSwitch {...recording} />}
      <BackgroundNote isRecording={route?.status === "recording"} />
    </MapScreen>
  );
}
