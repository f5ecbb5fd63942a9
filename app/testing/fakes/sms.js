import { hardware } from "./hardware";

export const isAvailableAsync = async () => hardware.hasSim;

export async function sendSMSAsync(to, text) {
  if (to.includes(null)) throw new TypeError("undefined or null address");
  hardware.texts.push({ to, text });
  return { result: "unknown" };
}
