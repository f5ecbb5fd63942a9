import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import ErrorBoundary from "react-native-error-boundary";

import Text from "~/components/Text";
import { createLogger } from "~/lib/logger";

import { usePalette } from "./palettes";
import SizedMap from "./SizedMap";
import useSurface from "./surfaces/useSurface";

const NONE = [];

const log = createLogger("map");
const logFault = (error) =>
  log.error("could not draw", { error: error.message });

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
      {/* A fault here must not take the Alarm button or an open case with it. */}
      <ErrorBoundary FallbackComponent={Unavailable} onError={logFault}>
        {size && surface.Surface && (
          <SizedMap
            {...{ surface, size, markers, track, interactive, onPress }}
          />
        )}
      </ErrorBoundary>
    </View>
  );
}

function Unavailable() {
  const { t } = useTranslation("map");
  return (
    <Text variant="secondary" tone="muted" style={styles.unavailable}>
      {t("unavailable")}
    </Text>
  );
}

const styles = StyleSheet.create({
  map: { overflow: "hidden", justifyContent: "center" },
  unavailable: { padding: 16, textAlign: "center" },
});
