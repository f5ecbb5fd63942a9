import { useCallback, useEffect, useLayoutEffect, useState } from "react";
import { createPortal } from "react-dom";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Content from "../drawing/Content";
import Schematic from "../drawing/Schematic";
import Sheet from "../drawing/Sheet";
import Legend from "../Legend";
import { lightPalette, usePalette } from "../palettes";
import useLabels from "../useLabels";
import createLeaflet from "./createLeaflet";

/** The map in a browser: the schematic, and tiles over it if the server names any. */
export default function LeafletSurface({ tiles, onPress, ...scene }) {
  const { camera, interactive } = scene;
  const { view } = camera;
  const { t } = useTranslation("map");
  const themed = usePalette();
  const labels = useLabels(scene);
  const [leaflet, setLeaflet] = useState(null);
  const [showsTiles, setShowsTiles] = useState(false);

  const mount = useCallback(
    (container) => {
      const created = createLeaflet(container, { interactive });
      setLeaflet(created);
      return created.remove;
    },
    [interactive],
  );

  useLayoutEffect(() => leaflet?.show(view), [leaflet, view]);
  useEffect(() => {
    if (tiles) return leaflet?.addTiles(tiles.url, setShowsTiles);
  }, [leaflet, tiles]);
  useEffect(() => {
    function onMove(centre, zoom) {
      camera.panTo(centre);
      camera.zoomTo(zoom);
    }
    return leaflet?.listen({ onMove, onPress });
  }, [leaflet, camera, onPress]);

  const draw = (sheet, drawing) =>
    leaflet &&
    createPortal(<Sheet view={view}>{drawing}</Sheet>, leaflet.sheets[sheet]);
  const drawn = { ...scene, view, labels };

  return (
    <>
      {/* The View keeps Leaflet's panes beneath the legend and the controls. */}
      <View style={StyleSheet.absoluteFill}>
        <div
          ref={mount}
          role={interactive ? "application" : undefined}
          aria-label={interactive ? t("keys") : undefined}
          style={{
            flex: 1,
            background: "none",
            outlineOffset: -2,
            cursor: onPress && "crosshair",
          }}
        />
      </View>
      {draw("under", <Schematic {...drawn} palette={themed} />)}
      {draw(
        "over",
        <Content {...drawn} palette={showsTiles ? lightPalette : themed} />,
      )}
      <Legend
        view={view}
        isSchematic={!showsTiles}
        tileCredit={tiles?.credit}
      />
    </>
  );
}
