import { SECOND } from "@mountain-rescue/core/time";
import { useTranslation } from "react-i18next";

import ListRow from "~/components/ListRow";
import RouteStatus from "~/containers/RouteStatus";
import { formatDateTime, formatDistance, formatSpan } from "~/i18n/format";

/** `onDelete` is for screen readers, which cannot swipe. */
export default function RouteRow({ route, onDelete, ...pressHandlers }) {
  const { t } = useTranslation("routes");
  const duration = formatSpan(route.durationS * SECOND);
  return (
    <ListRow
      icon="map-marker-path"
      title={route.name}
      figure={formatDistance(route.distanceM)}
      detail={`${formatDateTime(route.startedAt)} · ${duration}`}
      {...pressHandlers}
      accessibilityActions={[{ name: "delete", label: t("delete.action") }]}
      onAccessibilityAction={onDelete}
      testID="route-row"
    >
      <RouteStatus route={route} />
    </ListRow>
  );
}
