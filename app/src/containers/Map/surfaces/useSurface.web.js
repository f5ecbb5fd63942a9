import ky from "ky";

import createLateHook from "~/geodata/createLateHook";

const useLeaflet = createLateHook(() => import("./LeafletSurface"));

const useTiles = createLateHook(async () => {
  const { mapTileUrl, mapAttribution } = await ky("/config.json").json();
  return mapTileUrl ? { url: mapTileUrl, credit: mapAttribution } : null;
});

/** The component that draws the map here, and whether it has more than the schematic. */
export default function useSurface() {
  const tiles = useTiles();
  return { Surface: useLeaflet()?.default, hasRealMap: tiles !== null, tiles };
}
