import { SECOND } from "@mountain-rescue/core/time";
import { useEffect, useState } from "react";
import { Animated, Easing, StyleSheet, View } from "react-native";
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

// Animated adds `collapsable`, which an SVG element in a browser does not take.
const Arc = Animated.createAnimatedComponent(({ collapsable, ...props }) => (
  <Circle {...props} />
));

/** Fills as the hold goes on. Mount it when the hold begins. */
export default function HoldRing({ secondsLeft, color }) {
  const [gap] = useState(() => new Animated.Value(LENGTH));
  useEffect(() => {
    const filling = Animated.timing(gap, {
      toValue: 0,
      duration: HOLD_SECONDS * SECOND,
      easing: Easing.linear,
      useNativeDriver: false,
    });
    filling.start();
    return filling.stop;
  }, [gap]);

  return (
    <View style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={styles.drawing}>
        <Circle {...RING} stroke={color} opacity={0.3} />
        <Arc
          {...RING}
          stroke={color}
          strokeDasharray={LENGTH}
          strokeDashoffset={gap}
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
