import { SECOND } from "@mountain-rescue/core/time";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import Text from "~/components/Text";

import { HOLD_SECONDS } from "./useHold";

const SIZE = 72;
const STROKE = 6;
const RADIUS = (SIZE - STROKE) / 2;
const LENGTH = 2 * Math.PI * RADIUS;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  fill: "none",
  strokeWidth: STROKE,
};

const FILLING = {
  duration: HOLD_SECONDS * SECOND,
  easing: Easing.linear,
  // Skipping this motion would show a full ring before anything is sent.
  reduceMotion: ReduceMotion.Never,
};

const Arc = Animated.createAnimatedComponent(Circle);

/** Fills as the hold goes on. Mount it when the hold begins. */
export default function HoldRing({ secondsLeft, color }) {
  const gap = useSharedValue(LENGTH);
  const arc = useAnimatedProps(() => ({ strokeDashoffset: gap.get() }));
  useEffect(() => gap.set(withTiming(0, FILLING)), [gap]);

  return (
    <View style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={styles.drawing}>
        <Circle {...RING} stroke={color} opacity={0.3} />
        <Arc
          {...RING}
          stroke={color}
          strokeDasharray={LENGTH}
          animatedProps={arc}
        />
      </Svg>
      <Text variant="display" style={{ color }} maxFontSizeMultiplier={1.3}>
        {secondsLeft}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  drawing: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
