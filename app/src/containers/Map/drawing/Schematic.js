import { Circle, G, Text } from "react-native-svg";

import { fonts } from "~/theme";

import { FONT_SIZE } from "../geometry/layOutLabels";
import { scaleOf } from "../geometry/scale";
import Ground from "./Ground";
import Place from "./Place";

const RINGS_FROM_ZOOM = 10;

/** The bundled map, which needs no connection. */
export default function Schematic({ view, focus, labels, palette }) {
  return (
    <G>
      <Ground view={view} palette={palette} />
      {focus && view.zoom >= RINGS_FROM_ZOOM && (
        <RangeRings view={view} focus={focus} color={palette.ring} />
      )}
      <G
        fontFamily={fonts.regular}
        fontSize={FONT_SIZE.grid}
        fill={palette.detail}
      >
        {labels.degrees.map(({ x, y, text }) => (
          <Text key={text} x={x} y={y + 10}>
            {text}
          </Text>
        ))}
      </G>
      {[...labels.places, ...labels.signposts].map(({ id, ...place }) => (
        <Place key={id} {...place} palette={palette} />
      ))}
    </G>
  );
}

// One scale bar apart, so that distances from the person can be counted off.
function RangeRings({ view, focus, color }) {
  const { x, y } = view.toScreen(focus);
  const { pixels } = scaleOf(view);
  return [1, 2, 3].map((count) => (
    <Circle
      key={count}
      cx={x}
      cy={y}
      r={count * pixels}
      fill={color}
      fillOpacity={0.06}
      stroke={color}
      strokeOpacity={0.7}
      strokeDasharray="2 5"
    />
  ));
}
