import { hardware } from "./hardware";

export const getBatteryLevelAsync = async () => hardware.batteryLevel;
