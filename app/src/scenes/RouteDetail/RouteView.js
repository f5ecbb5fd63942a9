import { SECOND } from "@mountain-rescue/core/time";
import { drawnPoints } from "@mountain-rescue/core/track/figures";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Banner from "~/components/Banner";
import Card from "~/components/Card";
import Loader from "~/components/Loader";
import Text from "~/components/Text";
import Map from "~/containers/Map";
import MapScreen from "~/containers/MapScreen";
import RouteFigures from "~/containers/RouteFigures";
import { formatSpan } from "~/i18n/format";

import Actions from "./Actions";
import ElevationChart from "./ElevationChart";
import elevationProfile from "./elevationProfile";
import Heading from "./Heading";

const markerAt = ({ lat, lon }, kind) => ({ id: kind, kind, lat, lon });

function drawingOf(points = []) {
  const track = drawnPoints(points);
  const markers = [
    track.length > 1 && markerAt(track[0], "start"),
    track.length > 0 && markerAt(track.at(-1), "end"),
  ].filter(Boolean);
  return { track, markers, profile: elevationProfile(points) };
}

export default function RouteView({ route, points, failure, onDeleted }) {
  const { t } = useTranslation("routes");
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
      reserve={545}
      footer={
        <Actions
          route={route}
          points={points}
          track={track}
          profile={profile}
          onDeleted={onDeleted}
        />
      }
      testID="route-screen"
    >
      <Heading route={route} />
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
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  note: { padding: 12 },
});
