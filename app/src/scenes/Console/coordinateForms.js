import {
  formatDdm,
  formatDecimal,
  formatDms,
} from "@mountain-rescue/core/geo/formatCoordinates";
import { formatMgrs } from "@mountain-rescue/core/geo/mgrs";

const FORMATS = {
  decimal: formatDecimal,
  dms: formatDms,
  ddm: formatDdm,
  mgrs: formatMgrs,
};

/** `[form, text]` for each form that this position can be written in. */
export default function coordinateForms(position) {
  return Object.entries(FORMATS)
    .map(([form, format]) => [form, format(position)])
    .filter(([, text]) => text);
}
