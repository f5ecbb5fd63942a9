import { hardware } from "./hardware";

export default {
  async openURL(url) {
    if (url.startsWith("tel:") && !hardware.hasSim) {
      throw new Error(`Unable to open URL: ${url}`);
    }
    hardware.opened.push(url);
  },
  openSettings: async () => void hardware.opened.push("app settings"),
  sendIntent: async (action) => void hardware.opened.push(action),
  getInitialURL: async () => null,
  addEventListener: () => ({ remove() {} }),
};
