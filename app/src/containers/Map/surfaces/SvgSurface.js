import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import Content from "../drawing/Content";
import Schematic from "../drawing/Schematic";
import Sheet from "../drawing/Sheet";
import Legend from "../Legend";
import { usePalette } from "../palettes";
import useLabels from "../useLabels";

const STILL = { x: 0, y: 0 };

/** The schematic map alone, for Android without a Google key. */
export default function SvgSurface({ onPress, ...scene }) {
  const { view } = scene.camera;
  const drawn = {
    ...scene,
    view,
    labels: useLabels(scene),
    palette: usePalette(),
  };

  return (
    <>
      <Movable
        camera={scene.camera}
        enabled={scene.interactive}
        onPress={onPress}
      >
        <Sheet view={view}>
          <Schematic {...drawn} />
          <Content {...drawn} />
        </Sheet>
      </Movable>
      <Legend view={view} isSchematic />
    </>
  );
}

// While fingers are down the finished drawing is only shifted and stretched.
function Movable({ camera, enabled, onPress, children }) {
  const { view } = camera;
  const [shift, setShift] = useState(STILL);
  const [scale, setScale] = useState(1);
  const prepare = (gesture, name) =>
    gesture.enabled(enabled).runOnJS(true).withTestId(`map-${name}`);

  const pan = prepare(Gesture.Pan(), "pan")
    .averageTouches(true)
    .onUpdate((event) =>
      setShift({ x: event.translationX, y: event.translationY }),
    )
    .onEnd(({ translationX, translationY }) => {
      const x = view.width / 2 - translationX / scale;
      const y = view.height / 2 - translationY / scale;
      camera.panTo(view.toPosition({ x, y }));
      setShift(STILL);
    });
  const pinch = prepare(Gesture.Pinch(), "pinch")
    .onUpdate((event) => setScale(event.scale))
    .onEnd((event) => {
      camera.zoomTo(view.zoom + Math.log2(event.scale));
      setScale(1);
    });
  const tap = prepare(Gesture.Tap(), "tap").onStart((point) =>
    onPress?.(view.toPosition(point)),
  );

  const transform = [
    { translateX: shift.x },
    { translateY: shift.y },
    { scale },
  ];
  return (
    <GestureDetector
      gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}
    >
      <View style={StyleSheet.absoluteFill} collapsable={false}>
        <View style={{ position: "absolute", inset: -view.margin, transform }}>
          {children}
        </View>
      </View>
    </GestureDetector>
  );
}
