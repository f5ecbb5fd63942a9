import { Circle, G, Path } from "react-native-svg";

import { MARKER_KINDS } from "../markerKinds";

const PIN = "M0 0L-10.3 -14.9A13.1 13.1 0 1 1 10.3 -14.9Z";

/** A marker's picture, with its position at 0,0. */
export default function MarkerSymbol({ kind, palette }) {
  const { color, glyph, lift, radius } = MARKER_KINDS[kind];
  const body = { fill: palette[color], stroke: palette.rim, strokeWidth: 2.5 };

  return (
    <G strokeLinejoin="round" strokeLinecap="round">
      {glyph ? (
        <>
          <Path d={PIN} {...body} />
          <Path
            d={glyph}
            transform={`translate(0 ${-lift})`}
            fill="none"
            stroke={palette.rim}
            strokeWidth={2.75}
          />
        </>
      ) : (
        <>
          <Circle r={radius + 6} fill={palette[color]} fillOpacity={0.22} />
          <Circle r={radius - 1} {...body} />
        </>
      )}
    </G>
  );
}
