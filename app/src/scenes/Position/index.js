import { useTranslation } from "react-i18next";

import Text from "~/components/Text";
import GpsNotice from "~/containers/GpsNotice";
import LocationGate from "~/containers/LocationGate";
import MapScreen from "~/containers/MapScreen";
import UserMap from "~/containers/UserMap";
import useNearestPlace from "~/geodata/useNearestPlace";
import useFix from "~/hooks/useFix";

import Actions from "./Actions";
import Facts from "./Facts";

export default function Position() {
  return (
    <LocationGate>
      <CurrentPosition />
    </LocationGate>
  );
}

function CurrentPosition() {
  const { t } = useTranslation("position");
  const gps = useFix();
  const { fix, isStale } = gps;
  const place = useNearestPlace(fix);

  return (
    <MapScreen
      map={
        <UserMap fix={fix} isStale={isStale} accessibilityLabel={t("map")} />
      }
      reserve={440}
      footer={<Actions fix={fix} isStale={isStale} place={place} />}
      testID="position-screen"
    >
      <GpsNotice {...gps} />
      {fix && <Facts {...gps} place={place} />}
      {gps.quality !== "fix" && <Text tone="muted">{t("openSky")}</Text>}
    </MapScreen>
  );
}
