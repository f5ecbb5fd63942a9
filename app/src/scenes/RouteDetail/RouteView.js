import { SECOND } from "@mountain-rescue/core/time";
import { isMeasurable } from "@mountain-rescue/core/track/figures";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Banner from "~/components/Banner";
import Button from "~/components/Button";
import Card from "~/components/Card";
import Loader from "~/components/Loader";
import Text from "~/components/Text";
import DeleteRouteDialog from "~/containers/DeleteRouteDialog";
import Map from "~/containers/Map";
import MapScreen from "~/containers/MapScreen";
import RouteFigures from "~/containers/RouteFigures";
import RouteStatus from "~/containers/RouteStatus";
import { formatDateTime, formatSpan } from "~/i18n/format";

import Actions from "./Actions";
import ElevationChart from "./ElevationChart";
import elevationProfile from "./elevationProfile";

const markerAt = ({ lat, lon }, kind) => ({ id: kind, kind, lat, lon });

/** The line leaves out what the figures leave out, unless nothing else is known. */
function drawingOf(points = []) {
  const measured = points.filter(isMeasurable);
  const track = measured.length > 0 ? measured : points;
  const markers = [
    track.length > 1 && markerAt(track[0], "start"),
    track.length > 0 && markerAt(track.at(-1), "end"),
  ].filter(Boolean);
  return { track, markers, profile: elevationProfile(points) };
}

export default function RouteView({ route, points, failure, onDeleted }) {
  const { t } = useTranslation("routes");
  const [isDeleting, setIsDeleting] = useState(false);
  const { track, markers, profile } = useMemo(
    () => drawingOf(points),
    [points],
  );

  return (
    <MapScreen
      map={
        route.pointCount > 0 && (
          <Map
            track={track}
            markers={markers}
            accessibilityLabel={t("detail.map")}
            style={styles.map}
            testID="route-map"
          />
        )
      }
      reserve={570}
      footer={
        <Actions
          route={route}
          points={points}
          track={track}
          profile={profile}
        />
      }
      testID="route-screen"
    >
      <View>
        <Text
          variant="title"
          role="heading"
          aria-level={2}
          testID="route-title"
        >
          {route.name}
        </Text>
        <View style={styles.subtitle}>
          <Text variant="secondary" tone="muted">
            {formatDateTime(route.startedAt)}
          </Text>
          <RouteStatus route={route} />
        </View>
      </View>
      <RouteFigures
        route={route}
        timeLabel={t("figures.duration")}
        time={formatSpan(route.durationS * SECOND)}
      />
      {!points && (failure || <Loader />)}
      {points?.length === 0 && (
        <Banner icon="map-marker-off" message={t("detail.noPoints")} />
      )}
      {points?.length > 0 && (
        <Card title={t("chart.title")}>
          {profile ? (
            <ElevationChart profile={profile} />
          ) : (
            <Text tone="muted" style={styles.note}>
              {t("chart.none")}
            </Text>
          )}
        </Card>
      )}
      <Button
        label={t("delete.action")}
        icon="delete"
        tone="danger"
        mode="text"
        onPress={() => setIsDeleting(true)}
        testID="route-delete"
      />
      {isDeleting && (
        <DeleteRouteDialog
          route={route}
          onDeleted={onDeleted}
          onDismiss={() => setIsDeleting(false)}
        />
      )}
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  subtitle: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 8,
    rowGap: 4,
  },
  note: { padding: 12 },
});
