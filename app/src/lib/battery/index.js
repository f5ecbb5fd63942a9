import { getBatteryLevelAsync } from "expo-battery";

const UNKNOWN_LEVEL = -1;

/** 0 to 100, or null when unknown. Never rejects. */
export async function batteryPct() {
  const level = await getBatteryLevelAsync().catch(() => UNKNOWN_LEVEL);
  return level < 0 ? null : Math.round(level * 100);
}
