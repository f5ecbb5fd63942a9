import { memo, useEffect, useRef } from "react";
import { Platform, StyleSheet, View } from "react-native";
import MapView, { Circle, Marker, Polyline } from "react-native-maps";
import Svg from "react-native-svg";

import { useTheme } from "~/theme";

import MarkerSymbol from "../drawing/MarkerSymbol";
import { worldSize } from "../geometry/view";
import { MARKER_KINDS } from "../markerKinds";
import { usePalette } from "../palettes";

const FOLLOW_MS = 300;
// A symbol sits in the middle of its square, where both systems anchor it.
const SYMBOL_SIZE = 80;
const SYMBOL_VIEW_BOX = "-40 -40 80 80";
const MIDDLE = { x: 0.5, y: 0.5 };

const toCoordinate = ({ lat, lon }) => ({ latitude: lat, longitude: lon });
const toPosition = ({ latitude, longitude }) => ({
  lat: latitude,
  lon: longitude,
});

function toRegion(view) {
  const [west, south, east, north] = view.box;
  return {
    ...toCoordinate(view),
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

/** The phone's own map: Apple's, or Google's where the build has a key. */
export default function NativeSurface({
  camera,
  markers,
  pieces,
  interactive,
  onPress,
}) {
  const { view } = camera;
  const { isDark } = useTheme();
  const palette = usePalette();
  const map = useRef(null);
  const isUserMoving = useRef(false);
  const isWhereUserLeftIt = useRef(false);

  useEffect(() => {
    if (!isUserMoving.current && !isWhereUserLeftIt.current) {
      map.current.animateToRegion(toRegion(view), FOLLOW_MS);
    }
    isWhereUserLeftIt.current = false;
  }, [view]);

  // Only Google's map tells a gesture from an animation, so touches are watched too.
  const noteTouch = () => (isUserMoving.current = interactive);
  function settle(region, details) {
    if (!isUserMoving.current && !details?.isGesture) return;
    isUserMoving.current = false;
    isWhereUserLeftIt.current = true;
    const worldPixels = (view.width * 360) / region.longitudeDelta;
    camera.panTo(toPosition(region));
    camera.zoomTo(Math.log2(worldPixels / worldSize(0)));
  }

  return (
    <View style={[StyleSheet.absoluteFill, !interactive && styles.still]}>
      <MapView
        ref={map}
        style={StyleSheet.absoluteFill}
        initialRegion={toRegion(view)}
        mapType={Platform.select({ android: "terrain", default: "standard" })}
        userInterfaceStyle={isDark ? "dark" : "light"}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsScale
        onPanDrag={noteTouch}
        onDoublePress={noteTouch}
        onRegionChangeComplete={settle}
        onPress={({ nativeEvent }) =>
          onPress?.(toPosition(nativeEvent.coordinate))
        }
      >
        {pieces.map((piece) => (
          <TrackPiece key={piece.key} piece={piece} color={palette.line} />
        ))}
        {markers.map((marker) => (
          <Spot
            key={`${marker.id} ${marker.kind}`}
            marker={marker}
            palette={palette}
          />
        ))}
      </MapView>
    </View>
  );
}

const TrackPiece = memo(function TrackPiece({ piece, color }) {
  return piece.lines.map((line, i) => (
    <Polyline
      key={i}
      coordinates={line.map(toCoordinate)}
      strokeColor={color}
      strokeWidth={4}
      lineCap="round"
    />
  ));
});

function Spot({ marker, palette }) {
  const { kind, label, accuracyM } = marker;
  const { color, lift } = MARKER_KINDS[kind];
  return (
    <>
      {accuracyM > 0 && (
        <Circle
          center={toCoordinate(marker)}
          radius={accuracyM}
          strokeColor={palette[color]}
          fillColor={`${palette[color]}20`}
        />
      )}
      <Marker
        coordinate={toCoordinate(marker)}
        title={label}
        anchor={MIDDLE}
        zIndex={lift}
      >
        <Svg width={SYMBOL_SIZE} height={SYMBOL_SIZE} viewBox={SYMBOL_VIEW_BOX}>
          <MarkerSymbol kind={kind} palette={palette} />
        </Svg>
      </Marker>
    </>
  );
}

const styles = StyleSheet.create({ still: { pointerEvents: "none" } });
