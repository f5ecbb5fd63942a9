import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import Coordinates from "~/containers/Coordinates";
import useBorder from "~/geodata/useBorder";
import useNearestPlace from "~/geodata/useNearestPlace";

/** Heads every step: the position, and a warning if it is abroad. */
export default function Whereabouts({ gps }) {
  const { t } = useTranslation("alarm");
  const border = useBorder(gps.fix);
  const place = useNearestPlace(gps.fix);
  const isInDoubt = gps.isStale || border?.nearBorder;
  return (
    <>
      {border?.inItaly === false && (
        <Banner
          tone="warning"
          title={t(isInDoubt ? "abroad.maybe" : "abroad.title")}
          message={t("abroad.message")}
          testID="alarm-border-warning"
        />
      )}
      <Coordinates {...gps} place={place} />
    </>
  );
}
