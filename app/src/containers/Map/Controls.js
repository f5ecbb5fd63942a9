import { useTranslation } from "react-i18next";
import { View } from "react-native";

import IconButton from "~/components/IconButton";
import { TOUCH_SIZE, createStyles, radius } from "~/theme";

import { MAX_ZOOM, MIN_ZOOM } from "./geometry/framing";

const EDGE = 6;
const ABOVE_LEGEND = 28;
const BUTTON = TOUCH_SIZE + 2;

/** The parts of the map that the controls hide. */
export function coveredByControls({ view: { width, height }, isMoved }) {
  const buttons = (x, count) => ({
    x,
    y: height - ABOVE_LEGEND - count * BUTTON,
    width: BUTTON,
    height: count * BUTTON,
  });
  return [
    buttons(width - EDGE - BUTTON, 2),
    ...(isMoved ? [buttons(EDGE, 1)] : []),
  ];
}

export default function Controls({ camera }) {
  const styles = useStyles();
  const { t } = useTranslation("map");
  const { zoom } = camera.view;

  return (
    <>
      <View style={[styles.group, styles.right]}>
        <IconButton
          icon="plus"
          label={t("zoomIn")}
          disabled={zoom >= MAX_ZOOM}
          onPress={() => camera.zoomTo(zoom + 1)}
          testID="map-zoom-in"
        />
        <View style={styles.divider} />
        <IconButton
          icon="minus"
          label={t("zoomOut")}
          disabled={zoom <= MIN_ZOOM}
          onPress={() => camera.zoomTo(zoom - 1)}
          testID="map-zoom-out"
        />
      </View>
      {camera.isMoved && (
        <View style={[styles.group, styles.left]}>
          <IconButton
            icon="crosshairs-gps"
            label={t("recentre")}
            onPress={camera.recentre}
            testID="map-recentre"
          />
        </View>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: {
    position: "absolute",
    bottom: ABOVE_LEGEND,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  right: { right: EDGE },
  left: { left: EDGE },
  divider: { height: 1, backgroundColor: colors.divider },
}));
