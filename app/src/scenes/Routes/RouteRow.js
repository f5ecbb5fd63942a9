import { SECOND } from "@mountain-rescue/core/time";
import { useTranslation } from "react-i18next";

import Chip from "~/components/Chip";
import ListRow from "~/components/ListRow";
import RouteStatus from "~/containers/RouteStatus";
import {
  formatDateTime,
  formatDistance,
  formatMetres,
  formatSpan,
} from "~/i18n/format";

/** `onDelete` is for screen readers, which cannot swipe. */
export default function RouteRow({ route, onDelete, ...pressHandlers }) {
  const { t } = useTranslation("routes");
  const duration = formatSpan(route.durationS * SECOND);
  const date = formatDateTime(route.startedAt);
  return (
    <ListRow
      icon="map-marker-path"
      title={route.name}
      figure={formatDistance(route.distanceM)}
      // The date is also the default name.
      detail={route.name === date ? duration : `${date} · ${duration}`}
      {...pressHandlers}
      accessibilityActions={[{ name: "delete", label: t("delete.action") }]}
      onAccessibilityAction={onDelete}
      testID="route-row"
    >
      <Chip icon="arrow-top-right" label={`+${formatMetres(route.ascentM)}`} />
      <RouteStatus route={route} />
    </ListRow>
  );
}
