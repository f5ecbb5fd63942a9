import { pathsIn, unpackPath } from "@mountain-rescue/core/geo/paths";
import { memo } from "react";
import { G, Path } from "react-native-svg";

import { useBorderData, useOutlineData } from "~/geodata/datasets";

import { gridOf } from "../geometry/scale";
import pathData from "./pathData";

const PROVINCES_FROM_ZOOM = 6.5;

/** Land, sea, the border, provinces and the grid, over a background of foreign land. */
function Ground({ view, palette }) {
  const outline = useOutlineData();
  const border = useBorderData();

  const trace = (paths = []) =>
    pathData(pathsIn(paths, view.drawnBox).map(unpackPath), view);
  const fill = (color, tiles = []) =>
    pathsIn(tiles, view.drawnBox).map(({ box, rings }) => (
      <Path key={box.join()} d={trace(rings)} fill={color} fillRule="evenodd" />
    ));
  const borderLine = trace(border?.paths);
  const isClose = view.zoom >= PROVINCES_FROM_ZOOM;

  return (
    <G fill="none" strokeLinejoin="round">
      {fill(palette.italy, outline?.italy)}
      {isClose && (
        <>
          <Path
            d={trace(outline?.provinceLines)}
            stroke={palette.province}
            strokeWidth={1.25}
          />
          <Path
            d={borderLine}
            stroke={palette.border}
            strokeWidth={8}
            strokeOpacity={0.18}
          />
        </>
      )}
      <Path d={borderLine} stroke={palette.border} strokeWidth={1.5} />
      {/* The border runs on through territorial waters, where the sea hides it. */}
      {fill(palette.sea, outline?.sea)}
      <Path d={gridData(view)} stroke={palette.grid} strokeWidth={1} />
    </G>
  );
}

function gridData(view) {
  const { width, height, margin } = view;
  const { parallels, meridians } = gridOf(view);
  return [
    ...parallels.map(({ at }) => `M${-margin} ${at}H${width + margin}`),
    ...meridians.map(({ at }) => `M${at} ${-margin}V${height + margin}`),
  ].join("");
}

export default memo(Ground);
