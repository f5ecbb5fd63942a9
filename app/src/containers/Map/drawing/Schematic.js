import { Circle, G, Path, Text } from "react-native-svg";

import { fonts } from "~/theme";

import { FONT_SIZE } from "../geometry/layOutLabels";
import { scaleOf } from "../geometry/scale";
import Ground from "./Ground";

const ARROW = "M7 0L-6 6L-3 0L-6 -6Z";
const RINGS_FROM_ZOOM = 10;
const ALIGN_SHARE = { start: 0, middle: 0.5, end: 1 };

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
      {labels.places.map(({ id, point, ...words }) => (
        <G key={id}>
          <Circle
            cx={point.x}
            cy={point.y}
            r={3.5}
            fill={palette.tag}
            stroke={palette.name}
            strokeWidth={2}
          />
          <PlaceName {...words} palette={palette} />
        </G>
      ))}
      {labels.signposts.map(({ id, point, angle, ...words }) => (
        <G key={id}>
          <Path
            d={ARROW}
            fill={palette.detail}
            transform={`translate(${point.x} ${point.y}) rotate(${(angle * 180) / Math.PI})`}
          />
          <PlaceName {...words} palette={palette} />
        </G>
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

function PlaceName({ name, detail, rect, palette }) {
  const x = rect.x + rect.width * ALIGN_SHARE[rect.align];
  return (
    <G textAnchor={rect.align}>
      <Text
        x={x}
        y={rect.y + 13}
        fontFamily={fonts.semiBold}
        fontSize={FONT_SIZE.name}
        fill={palette.name}
      >
        {name}
      </Text>
      {detail !== "" && (
        <Text
          x={x}
          y={rect.y + 27}
          fontFamily={fonts.regular}
          fontSize={FONT_SIZE.detail}
          fill={palette.detail}
        >
          {detail}
        </Text>
      )}
    </G>
  );
}
