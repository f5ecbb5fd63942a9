import useNearestPlace from "~/geodata/useNearestPlace";
import { positionOf } from "~/scenes/Console/describe";
import useServerNow from "~/scenes/Console/useServerNow";

import writeHandover from "./writeHandover";

export default function useHandover(alarm) {
  return writeHandover(alarm, {
    place: useNearestPlace(positionOf(alarm)),
    now: useServerNow(),
  });
}
