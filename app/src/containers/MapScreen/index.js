import { StyleSheet, View, useWindowDimensions } from "react-native";

import Screen from "~/components/Screen";

const SIDE_BY_SIDE_MIN_WIDTH = 640;
const PANEL_WIDTH = 400;
const MAP_MIN_HEIGHT = 152;

/**
 * A Screen with a `map` above it, or beside it in a wide window. The map stays
 * out of the scroll view, so that dragging one never moves the other. It takes
 * the window's height less `reserve`, so it does not jump as banners come and go.
 */
export default function MapScreen({ map, reserve, ...screen }) {
  const { width, height } = useWindowDimensions();
  const isWide = width > height && width >= SIDE_BY_SIDE_MIN_WIDTH;
  const mapHeight = Math.max(MAP_MIN_HEIGHT, height - reserve);
  if (!map) return <Screen {...screen} />;
  return (
    <View style={[styles.fill, isWide && styles.row]}>
      <View style={isWide ? styles.fill : { height: mapHeight }}>{map}</View>
      <View style={isWide ? styles.panel : styles.fill}>
        <Screen {...screen} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row" },
  panel: { width: PANEL_WIDTH },
});
