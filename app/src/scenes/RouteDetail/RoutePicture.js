import { SECOND } from "@mountain-rescue/core/time";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Polyline } from "react-native-svg";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import {
  formatDateTime,
  formatDistance,
  formatMetres,
  formatSpan,
} from "~/i18n/format";
import { light } from "~/theme/palettes";

import ProfileShape from "./ProfileShape";
import altitudeAxis from "./altitudeAxis";
import trackOutline from "./trackOutline";

// The picture leaves the phone, so neither its theme nor its text size applies.
const { fill: GROUND, on: INK } = light.tones.primary;
const PROFILE_HEIGHT = 44;

const Words = ({ style, ...props }) => (
  <Text allowFontScaling={false} style={[styles.words, style]} {...props} />
);

export default function RoutePicture({ ref, route, track, profile }) {
  const { t } = useTranslation("routes");
  const [width, setWidth] = useState(0);
  const ticks = profile && altitudeAxis(profile);
  const figures = {
    distance: formatDistance(route.distanceM),
    duration: formatSpan(route.durationS * SECOND),
    ascent: formatMetres(route.ascentM),
  };

  return (
    <View
      ref={ref}
      collapsable={false}
      // A keyboard can then scroll a dialog that the picture overflows.
      tabIndex={0}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.picture}
      testID="route-picture"
    >
      <View style={styles.head}>
        <Words variant="title" numberOfLines={4}>
          {route.name}
        </Words>
        <Words variant="caption">{formatDateTime(route.startedAt)}</Words>
      </View>
      {width > 0 && (
        <Outline track={track} width={width} height={Math.round(width * 0.6)} />
      )}
      {profile && (
        <ProfileShape
          profile={profile}
          topM={ticks[0]}
          bottomM={ticks.at(-1)}
          width={width}
          height={PROFILE_HEIGHT}
          color={INK}
        />
      )}
      <View style={styles.figures}>
        {Object.entries(figures).map(([id, value]) => (
          <View key={id}>
            <Words variant="heading">{value}</Words>
            <Words variant="caption">{t(`figures.${id}`)}</Words>
          </View>
        ))}
      </View>
      <View style={styles.mark}>
        <Icon name="image-filter-hdr" size={18} color={INK} />
        <Words variant="caption">{t("appName")}</Words>
      </View>
    </View>
  );
}

function Outline({ track, width, height }) {
  const lines = useMemo(
    () => trackOutline(track, { width, height, margin: 16 }),
    [track, width, height],
  );
  const dot = ({ x, y }, fill) => (
    <Circle cx={x} cy={y} r={5} fill={fill} stroke={INK} strokeWidth={2.5} />
  );
  return (
    <Svg width={width} height={height}>
      {lines.map((line, index) => (
        <Polyline
          key={index}
          points={line
            .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
            .join(" ")}
          fill="none"
          stroke={INK}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      {dot(lines[0][0], GROUND)}
      {dot(lines.at(-1).at(-1), INK)}
    </Svg>
  );
}

const styles = StyleSheet.create({
  picture: { overflow: "hidden", backgroundColor: GROUND },
  words: { color: INK },
  head: { paddingHorizontal: 16, paddingTop: 14 },
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: 8,
    paddingHorizontal: 16,
    paddingTop: 10,
  },
  mark: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    padding: 10,
  },
});
