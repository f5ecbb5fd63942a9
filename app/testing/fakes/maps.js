import { useImperativeHandle } from "react";
import { View } from "react-native";

/** The calls made on any map's ref. */
export const camera = {
  animateToRegion: jest.fn(),
  animateCamera: jest.fn(),
  getCamera: jest.fn(async () => ({ zoom: 16, altitude: 1000 })),
};

// Each part is a View that keeps its props, for a test to read or to fire.
export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => camera);
  return <View testID="map-view" {...props} />;
}

export const Marker = (props) => <View testID="map-marker" {...props} />;
export const Polyline = (props) => <View testID="map-line" {...props} />;
export const Circle = (props) => <View testID="map-circle" {...props} />;
