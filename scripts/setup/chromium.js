import { findProgram } from "./findProgram.js";

const CANDIDATES = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "google-chrome-stable",
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];

/** The path of the browser for the tests: CHROMIUM_PATH, or an installed one. */
export const findChromium = () =>
  process.env.CHROMIUM_PATH || CANDIDATES.map(findProgram).find(Boolean);
