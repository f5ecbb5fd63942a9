// Coordinates are read aloud and pasted into other programs, so they keep the
// decimal point in every language. Each form is rounded once, in its smallest
// unit, which keeps 60 out of the minutes and seconds.

/** 46.47660, 11.77050 */
export const formatDecimal = ({ lat, lon }) =>
  [lat, lon].map((angle) => Number(angle.toFixed(5)).toFixed(5)).join(", ");

/** 46°28′35.8″ N, 11°46′13.8″ E */
export const formatDms = (position) =>
  withHemispheres(position, (angle) => {
    const tenths = Math.round(angle * 36_000);
    const minutes = padded(Math.floor(tenths / 600) % 60, 0);
    const seconds = padded((tenths % 600) / 10, 1);
    return `${Math.floor(tenths / 36_000)}°${minutes}′${seconds}″`;
  });

/** 46°28.596′ N, 11°46.230′ E: degrees and decimal minutes, as air crews use. */
export const formatDdm = (position) =>
  withHemispheres(position, (angle) => {
    const thousandths = Math.round(angle * 60_000);
    const minutes = padded((thousandths % 60_000) / 1000, 3);
    return `${Math.floor(thousandths / 60_000)}°${minutes}′`;
  });

const withHemispheres = ({ lat, lon }, format) =>
  `${format(Math.abs(lat))} ${lat < 0 ? "S" : "N"}, ` +
  `${format(Math.abs(lon))} ${lon < 0 ? "W" : "E"}`;

const padded = (value, decimals) =>
  (value < 10 ? "0" : "") + value.toFixed(decimals);
