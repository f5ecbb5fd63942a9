import { isUsablePosition } from "@mountain-rescue/core/geo/position";
import { useMemo } from "react";

import { useGazetteer } from "~/geodata/datasets";

import Controls from "./Controls";
import { ZOOM_STEP } from "./geometry/framing";
import trackPieces from "./geometry/trackPieces";
import { MARKER_KINDS } from "./markerKinds";
import useCamera from "./useCamera";

// Where the person is best known to be, which a zoomed map keeps in the middle.
const FOCUS_KINDS = ["latest", "user", "confirmed", "alarm", "stale"];

const dotsUnderPins = (a, b) =>
  MARKER_KINDS[a.kind].lift - MARKER_KINDS[b.kind].lift;

/** The map once its size is known. */
export default function SizedMap({
  surface,
  size,
  track,
  interactive,
  onPress,
  ...props
}) {
  const { Surface, hasRealMap, tiles } = surface;
  const gazetteer = useGazetteer();
  const pieces = useMemo(() => trackPieces(track), [track]);
  const markers = props.markers.filter(isUsablePosition).sort(dotsUnderPins);
  const [focus] = FOCUS_KINDS.flatMap((kind) =>
    markers.filter((marker) => marker.kind === kind),
  );

  const scene = { markers, pieces, focus, interactive };
  const camera = useCamera({
    ...scene,
    size,
    gazetteer: hasRealMap ? null : gazetteer,
    // Tiles are sharp only at whole zooms.
    zoomStep: tiles ? 1 : ZOOM_STEP,
  });

  // A tap often moves a marker, and the map must not jump away to frame it.
  function press(position) {
    camera.panTo(camera.view);
    onPress(position);
  }

  return (
    <>
      <Surface
        {...scene}
        camera={camera}
        tiles={tiles}
        onPress={onPress && press}
      />
      {interactive && <Controls camera={camera} />}
    </>
  );
}
