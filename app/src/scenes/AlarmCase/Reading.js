import { distanceM } from "@mountain-rescue/core/geo/distance";
import { formatDecimal } from "@mountain-rescue/core/geo/formatCoordinates";
import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import useBorder from "~/geodata/useBorder";
import useNearestPlace from "~/geodata/useNearestPlace";
import { formatDistance } from "~/i18n/format";
import { joinFacts } from "~/scenes/Console/describe";

// One wrong digit in the first two decimals moves a position about this far.
const SUSPECT_M = 1000;

/** Says back where a typed position falls, so that a slip shows before it is sent. */
export default function Reading({ position, latest }) {
  const { t } = useTranslation("console");
  const place = useNearestPlace(position);
  const isAbroad = useBorder(position)?.inItaly === false;
  const awayM = latest && distanceM(position, latest);
  return (
    <Banner
      tone={isAbroad || awayM > SUSPECT_M ? "warning" : "success"}
      title={place ?? formatDecimal(position)}
      message={
        joinFacts(
          place && formatDecimal(position),
          latest && t("verify.away", { distance: formatDistance(awayM) }),
          isAbroad && t("outsideItaly"),
        ) || undefined
      }
      testID="verify-reading"
    />
  );
}
