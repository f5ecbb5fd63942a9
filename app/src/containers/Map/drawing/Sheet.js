import Svg from "react-native-svg";

/** An SVG in a view's pixels, margin included, that fills whatever holds it. */
export default function Sheet({ view: { width, height, margin }, children }) {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`${-margin} ${-margin} ${width + 2 * margin} ${height + 2 * margin}`}
      preserveAspectRatio="none"
      aria-hidden
    >
      {children}
    </Svg>
  );
}
