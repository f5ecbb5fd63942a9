import { setTimeout as sleep } from "node:timers/promises";

import { expect } from "@playwright/test";
import axe from "axe-core";

import { PHONE, TABLET } from "./openApp.js";

/** Context options for each look that every screen is checked in. */
export const LOOKS = {
  "phone-light-en": { viewport: PHONE, colorScheme: "light" },
  "small-dark-it": {
    viewport: { width: 320, height: 568 },
    colorScheme: "dark",
    locale: "it-IT",
  },
  "tablet-light-en": { viewport: TABLET, colorScheme: "light" },
};

/** Fails on a serious axe fault or on text cut off. SCREENSHOTS_DIR keeps a picture. */
export async function checkScreen(page, look, name) {
  await fadesEnded(page);
  if (process.env.SCREENSHOTS_DIR) {
    await page.screenshot({
      path: `${process.env.SCREENSHOTS_DIR}/${look}/${name}.png`,
    });
  }
  // Once for each page: loading axe takes longer than running it.
  if (await page.evaluate(() => !globalThis.axe)) {
    await page.evaluate(axe.source);
  }
  expect
    .soft(await page.evaluate(findSeriousFaults), `axe on ${name}`)
    .toEqual([]);
  expect
    .soft(await page.evaluate(findCutText), `text cut off on ${name}`)
    .toEqual([]);
}

async function findSeriousFaults() {
  const { violations } = await globalThis.axe.run({
    resultTypes: ["violations"],
  });
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function findCutText() {
  const { document, innerWidth } = globalThis;
  return [...document.querySelectorAll("[dir=auto]")]
    .filter(
      (text) => !text.closest("[aria-hidden=true]") && text.checkVisibility(),
    )
    .filter(
      (text) =>
        text.getBoundingClientRect().right > innerWidth + 1 ||
        text.scrollWidth > text.clientWidth + 1,
    )
    .map((text) => text.textContent);
}

/** A field's label fades as it takes the focus, and has no true contrast meanwhile. */
async function fadesEnded(page) {
  const opacities = () =>
    page.$$eval("[data-testid*=-label-]", (labels) =>
      labels.map((label) => label.style.opacity).join(),
    );
  let before;
  let now = await opacities();
  while (now && now !== before) {
    await sleep(250);
    [before, now] = [now, await opacities()];
  }
}
