import { isUsablePosition } from "@mountain-rescue/core/geo/position";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { formatDistance } from "~/i18n/format";

import { useGazetteer } from "./datasets";

/**
 * "5.3 km NE of Canazei (TN)", and never the bare name, which would send a team
 * to the village. Null with no position, no place near, or no data yet.
 */
export default function useNearestPlace(position) {
  const { t } = useTranslation("geo");
  const gazetteer = useGazetteer();
  const { lat, lon } = position ?? {};

  const place = useMemo(
    () => isUsablePosition({ lat, lon }) && gazetteer?.nearest({ lat, lon }),
    [gazetteer, lat, lon],
  );
  if (!place) return null;

  return t("nearest", {
    distance: formatDistance(Math.round(place.distanceM / 10) * 10),
    direction: t(`direction.${place.direction}`),
    place: place.province ? `${place.name} (${place.province})` : place.name,
  });
}
