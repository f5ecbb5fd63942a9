import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { usePalette } from "./palettes";
import SizedMap from "./SizedMap";
import useSurface from "./surfaces/useSurface";

const NONE = [];

/**
 * Markers, `{id, kind, lat, lon, accuracyM?, label?}`, and a track of points on
 * whichever map this device has. `style` must give it a size. To lengthen the
 * track cheaply, pass a new array that holds the same point objects.
 */
export default function Map({
  markers = NONE,
  track = NONE,
  interactive = true,
  onPress,
  style,
  accessibilityLabel,
  testID,
}) {
  const { t } = useTranslation("map");
  const palette = usePalette();
  const surface = useSurface();
  const [size, setSize] = useState(null);

  function measure({ nativeEvent: { layout } }) {
    // A screen that is covered by another measures nothing.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return (
    <View
      accessible={!interactive}
      role={interactive ? "group" : "img"}
      accessibilityLabel={accessibilityLabel ?? t("map")}
      onLayout={measure}
      style={[styles.map, { backgroundColor: palette.abroad }, style]}
      testID={testID}
    >
      {size && surface.Surface && (
        <SizedMap
          {...{ surface, size, markers, track, interactive, onPress }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ map: { overflow: "hidden" } });
