import { createBorderCheck } from "@mountain-rescue/core/geo/border";
import { isUsablePosition } from "@mountain-rescue/core/geo/position";
import { useMemo } from "react";

import { useBorderData } from "./datasets";

/** `{inItaly, nearBorder}`, or null with no position or before the data has loaded. */
export default function useBorder(position) {
  const border = useBorderData();
  const { lat, lon, accuracyM } = position ?? {};

  return useMemo(
    () =>
      border && isUsablePosition({ lat, lon })
        ? createBorderCheck(border)({ lat, lon, accuracyM })
        : null,
    [border, lat, lon, accuracyM],
  );
}
