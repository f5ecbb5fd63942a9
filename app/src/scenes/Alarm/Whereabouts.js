import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import Coordinates from "~/containers/Coordinates";
import useBorder from "~/geodata/useBorder";
import useNearestPlace from "~/geodata/useNearestPlace";
import useFix from "~/hooks/useFix";

/** Heads every step: the position, and a warning if it is abroad. */
export default function Whereabouts() {
  const { t } = useTranslation("alarm");
  const position = useFix();
  const border = useBorder(position.fix);
  const place = useNearestPlace(position.fix);
  return (
    <>
      {border?.inItaly === false && (
        <Banner
          tone="warning"
          title={t("abroad.title")}
          message={t("abroad.message")}
          testID="alarm-border-warning"
        />
      )}
      <Coordinates {...position} place={place} />
    </>
  );
}
