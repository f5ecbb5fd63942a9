import { DAY } from "../time.js";
import { geoidHeightM } from "./geoid.js";
import { isUsablePosition } from "./position.js";

const GPS_ERA_MS = 1024 * 7 * DAY;

/**
 * Turns what expo-location reports into a Fix, or null if it holds no position.
 * Pass `geoid` where altitudes are measured from the ellipsoid (Android).
 */
export function normalizeFix(location, { now, geoid }) {
  const coords = location?.coords;
  const position = { lat: coords?.latitude, lon: coords?.longitude };
  if (!isUsablePosition(position)) return null;

  const seaLevelM = geoid ? geoidHeightM(geoid, position) : 0;
  return {
    ...position,
    accuracyM: hasAccuracy(coords)
      ? Math.ceil(coords.accuracy * 10) / 10
      : null,
    altitudeM: hasAltitude(coords)
      ? Math.round((coords.altitude - seaLevelM) * 10) / 10
      : null,
    timestamp: timeOf(location, now),
    // Android says when another app supplied the position.
    ...(location.mocked && { mocked: true }),
  };
}

// For a value that they lack, Android reports 0 and iOS a negative accuracy.
const hasAccuracy = ({ accuracy }) => Number.isFinite(accuracy) && accuracy > 0;

const hasAltitude = ({ altitude, altitudeAccuracy }) =>
  Number.isFinite(altitude) && altitude !== 0 && !(altitudeAccuracy < 0);

// GPS counts weeks in ten bits, so old receivers date fixes 1,024 weeks early.
function timeOf({ timestamp }, now) {
  if (!Number.isFinite(timestamp) || timestamp <= 0) return now;
  const erasBehind = Math.round((now - timestamp) / GPS_ERA_MS);
  const corrected = timestamp + Math.max(erasBehind, 0) * GPS_ERA_MS;
  return Math.round(Math.abs(now - corrected) < DAY ? corrected : timestamp);
}
