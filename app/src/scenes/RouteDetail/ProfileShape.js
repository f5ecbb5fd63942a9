import Svg, { Polygon, Polyline } from "react-native-svg";

/** A profile drawn at a size, from `bottomM` at its foot up to `topM`. */
export default function ProfileShape({
  profile,
  bottomM,
  topM,
  width,
  height,
  color,
}) {
  const xOf = ({ distanceM }) =>
    ((distanceM / profile.distanceM) * width).toFixed(1);
  const yOf = ({ altitudeM }) =>
    (((topM - altitudeM) / (topM - bottomM)) * height).toFixed(1);
  const { samples } = profile;
  const line = samples
    .map((sample) => `${xOf(sample)},${yOf(sample)}`)
    .join(" ");
  const ground = `${xOf(samples.at(-1))},${height} ${xOf(samples[0])},${height}`;

  return (
    <Svg width={width} height={height}>
      <Polygon points={`${line} ${ground}`} fill={color} fillOpacity={0.18} />
      <Polyline
        points={line}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
