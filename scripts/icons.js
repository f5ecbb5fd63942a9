// Draws the app's icons into app/src/assets. Run: node scripts/icons.js
import { fileURLToPath } from "node:url";
import { chromium } from "@playwright/test";
import { findChromium } from "./setup/chromium.js";

const BLUE = "#1864ab";
const LIGHT_BLUE = "#74c0fc";
const WHITE = "#ffffff";

/** A summit sending a signal, centred in a 100 × 100 square. */
const mark = (tint) => `
  <path d="M64.5 67 72 56 95 88H79Z" fill="${tint}" stroke="${tint}" stroke-width="2" stroke-linejoin="round"/>
  <path d="M50 44 60.5 60 54 67 48 61 41 69 36 65Z M32.5 70.5 41.5 77.5 48.5 69.5 54 75 63.5 65.5 78 88H21Z"
    transform="translate(-8)" fill="${WHITE}" stroke="${WHITE}" stroke-width="2" stroke-linejoin="round"/>
  <g transform="translate(-8)" fill="none" stroke-width="5" stroke-linecap="round">
    <circle cx="50" cy="30" r="6" fill="${WHITE}"/>
    <path d="M38 20a15.6 15.6 0 0 0 0 20M62 20a15.6 15.6 0 0 1 0 20" stroke="${WHITE}"/>
    <path d="M30 13a26 26 0 0 0 0 34M70 13a26 26 0 0 1 0 34" stroke="${tint}"/>
  </g>`;

const ground = (radius) =>
  `<rect width="100" height="100" rx="${radius}" fill="${BLUE}"/>`;

// Android crops an adaptive icon to a circle of 61% of its width.
const ICONS = [
  { name: "icon", size: 1024, scale: 0.76, behind: ground(0) },
  { name: "favicon", size: 96, scale: 0.86, behind: ground(20) },
  { name: "adaptive-icon", size: 1024, scale: 0.5 },
  { name: "monochrome-icon", size: 1024, scale: 0.5, tint: WHITE },
  { name: "notification-icon", size: 96, scale: 1, tint: WHITE },
];

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();
for (const { name, size, scale, behind = "", tint = LIGHT_BLUE } of ICONS) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <body style="margin:0">
      <svg viewBox="0 0 100 100" style="display:block">
        ${behind}
        <g transform="translate(50 50) scale(${scale}) translate(-53 -51)">${mark(tint)}</g>
      </svg>
    </body>`);
  const file = new URL(`../app/src/assets/${name}.png`, import.meta.url);
  await page.screenshot({ path: fileURLToPath(file), omitBackground: true });
}
await browser.close();
