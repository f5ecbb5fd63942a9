import { pathsIn } from "@mountain-rescue/core/geo/paths";
import { memo } from "react";
import { Circle, G, Path, Rect, Text } from "react-native-svg";

import { fonts } from "~/theme";

import { FONT_SIZE } from "../geometry/layOutLabels";
import { MARKER_KINDS } from "../markerKinds";
import MarkerSymbol from "./MarkerSymbol";
import pathData from "./pathData";

/** The track and the markers, with their accuracy and labels. */
export default function Content({ view, pieces, markers, labels, palette }) {
  const colorOf = (kind) => palette[MARKER_KINDS[kind].color];
  const placed = markers.map((marker) => ({
    ...marker,
    ...view.toScreen(marker),
  }));

  return (
    <G>
      {placed
        .filter(({ accuracyM }) => accuracyM > 0)
        .map(({ id, kind, x, y, accuracyM }) => (
          <Circle
            key={id}
            cx={x}
            cy={y}
            r={accuracyM / view.metresPerPixel}
            fill={colorOf(kind)}
            fillOpacity={0.12}
            stroke={colorOf(kind)}
            strokeOpacity={0.6}
            testID="map-accuracy"
          />
        ))}
      <G
        fill="none"
        stroke={palette.line}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {pathsIn(pieces, view.drawnBox).map((piece) => (
          <TrackPiece key={piece.key} piece={piece} view={view} />
        ))}
      </G>
      {placed.map(({ id, kind, x, y }) => (
        <G
          key={id}
          transform={`translate(${x} ${y})`}
          testID={`map-marker-${kind}`}
        >
          <MarkerSymbol kind={kind} palette={palette} />
        </G>
      ))}
      {labels.tags.map(({ id, kind, text, rect: { align, ...rect } }) => (
        <G key={id}>
          <Rect {...rect} rx={4} fill={palette.tag} stroke={colorOf(kind)} />
          <Text
            x={rect.x + rect.width / 2}
            y={rect.y + 15.5}
            textAnchor="middle"
            fontFamily={fonts.semiBold}
            fontSize={FONT_SIZE.name}
            fill={palette.name}
          >
            {text}
          </Text>
        </G>
      ))}
    </G>
  );
}

const TrackPiece = memo(function TrackPiece({ piece, view }) {
  return <Path d={pathData(piece.lines, view)} testID="map-track" />;
});
