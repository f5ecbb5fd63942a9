import { findChromium } from "../../../scripts/setup/chromium.js";

// For every window, Chromium loads its address bar's menus as web pages, which
// takes about as long as loading the app.
const ADDRESS_BAR = [
  "InitialWebUI",
  "PreloadTopChromeWebUI",
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxFullPopup",
  "WebUIOmniboxPopup",
];
// Chromium reads only the last such list, so ours must repeat Playwright's.
const OFF_IN_PLAYWRIGHT = [
  "AimEnabled",
  "AvoidCorsURLLoaderRestartOnRedirect",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsFirstBalancedModeAutoEnable",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
  "SuppressFullscreenFromUnfocusedView",
  "ThirdPartyStoragePartitioning",
];

export const launchOptions = {
  executablePath: findChromium(),
  args: [`--disable-features=${[...ADDRESS_BAR, ...OFF_IN_PLAYWRIGHT]}`],
};
