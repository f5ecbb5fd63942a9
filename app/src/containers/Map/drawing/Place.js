import { Circle, G, Path, Text } from "react-native-svg";

import { fonts } from "~/theme";

import { FONT_SIZE } from "../geometry/layOutLabels";

const ARROW = "M7 0L-6 6L-3 0L-6 -6Z";
const ALIGN_SHARE = { start: 0, middle: 0.5, end: 1 };
const LINES = {
  name: { baseline: 13, fontFamily: fonts.semiBold },
  detail: { baseline: 27, fontFamily: fonts.regular },
};

/** A place's words beside its dot or, with an `angle`, an arrow that points to it. */
export default function Place({ point, angle, rect, palette, ...words }) {
  return (
    <G textAnchor={rect.align}>
      <G transform={`translate(${point.x} ${point.y})`}>
        {angle === undefined ? (
          <Circle
            r={3.5}
            fill={palette.tag}
            stroke={palette.name}
            strokeWidth={2}
          />
        ) : (
          <Path
            d={ARROW}
            fill={palette.detail}
            transform={`rotate(${(angle * 180) / Math.PI})`}
          />
        )}
      </G>
      {Object.entries(LINES)
        .filter(([line]) => words[line])
        .map(([line, { baseline, fontFamily }]) => (
          <Text
            key={line}
            x={rect.x + rect.width * ALIGN_SHARE[rect.align]}
            y={rect.y + baseline}
            fontFamily={fontFamily}
            fontSize={FONT_SIZE[line]}
            fill={palette[line]}
          >
            {words[line]}
          </Text>
        ))}
    </G>
  );
}
