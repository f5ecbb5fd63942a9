import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Text from "~/components/Text";
import { formatDistance, formatMetres } from "~/i18n/format";
import { createStyles, useTheme } from "~/theme";

import ProfileShape from "./ProfileShape";
import altitudeAxis from "./altitudeAxis";

const HEIGHT = 112;
const HALF_LABEL = 8;

export default function ElevationChart({ profile }) {
  const styles = useStyles();
  const { t } = useTranslation("routes");
  const color = useTheme().tones.primary.ink;
  const [width, setWidth] = useState(0);
  const ticks = altitudeAxis(profile);
  const range = t("chart.range", {
    lowest: formatMetres(profile.lowestM),
    highest: formatMetres(profile.highestM),
  });
  const label = (text, index) => (
    <Text key={index} variant="caption" tone="muted" allowFontScaling={false}>
      {text}
    </Text>
  );

  return (
    <View style={styles.chart} testID="route-chart">
      <View aria-hidden style={styles.frame}>
        <View style={styles.altitudes}>
          {ticks.map(formatMetres).map(label)}
        </View>
        <View
          style={styles.plot}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <View style={styles.grid}>
            {ticks.map((tick) => (
              <View key={tick} style={styles.rule} />
            ))}
            <View style={StyleSheet.absoluteFill}>
              <ProfileShape
                profile={profile}
                topM={ticks[0]}
                bottomM={ticks.at(-1)}
                width={width}
                height={HEIGHT}
                color={color}
              />
            </View>
          </View>
          <View style={styles.distances}>
            {[0, profile.distanceM / 2, profile.distanceM]
              .map(formatDistance)
              .map(label)}
          </View>
        </View>
      </View>
      <Text variant="secondary">{range}</Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chart: { gap: 8, padding: 12 },
  frame: { flexDirection: "row", gap: 8 },
  altitudes: {
    height: HEIGHT + 2 * HALF_LABEL,
    alignItems: "flex-end",
    justifyContent: "space-between",
  },
  plot: { flex: 1, gap: 4, paddingTop: HALF_LABEL },
  grid: { height: HEIGHT, justifyContent: "space-between" },
  rule: { height: 1, backgroundColor: colors.divider },
  distances: { flexDirection: "row", justifyContent: "space-between" },
}));
