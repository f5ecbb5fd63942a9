import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";

import { moveBy } from "@mountain-rescue/core/geo/distance";
import { POINTS_PER_REQUEST_MAX } from "@mountain-rescue/core/limits";
import { DAY, SECOND } from "@mountain-rescue/core/time";
import { pretendFix } from "@mountain-rescue/core/track/pretendWalk";
import { expect } from "@playwright/test";
import { XMLParser } from "fast-xml-parser";

import { DOLOMITES } from "./openApp.js";

const iso = (time) => new Date(time).toISOString();

/** A stack keeps the screens beneath the top one, so test ids can repeat. */
export const shown = (page, testId) =>
  page.getByTestId(testId).filter({ visible: true });

export const pretendPoints = (count, everyMs = 10 * SECOND) =>
  Array.from({ length: count }, (_, seq) => ({
    ...pretendFix(seq * everyMs),
    afterMs: seq * everyMs,
  }));

/** Puts an ended route on the server, as a phone would have. Gives its id. */
export async function uploadRoute(
  { request },
  { name, points = pretendPoints(450), startedAt = Date.now() - DAY },
) {
  const id = randomUUID();
  async function send(method, path, body) {
    expect((await request(method, path, body)).status).toBe(200);
  }
  const wire = points.map(({ afterMs, ...point }, seq) => ({
    ...point,
    seq,
    timestamp: iso(startedAt + afterMs),
  }));
  await send("POST", "/routes", { id, name, startedAt: iso(startedAt) });
  while (wire.length > 0) {
    await send("POST", `/routes/${id}/points`, {
      points: wire.splice(0, POINTS_PER_REQUEST_MAX),
    });
  }
  const endedAt = iso(startedAt + (points.at(-1)?.afterMs ?? 0));
  await send("PATCH", `/routes/${id}`, { endedAt });
  return id;
}

/** What the server holds for a number, read without signing its phone out. */
export async function routesOnServer(server, phone) {
  const { request } = await server.signIn({ phone, client: "portal" });
  return (await request("GET", "/routes")).body;
}

/** From Home. Gives `walk(steps)`: each is 10 s, 25 m north and 4 m up. */
export async function startTracking({ page, moveTo }) {
  await page.getByTestId("home-track").click();
  await expect(page.getByTestId("track-start")).toBeVisible();
  await expect(page.getByTestId("gps-notice")).toBeHidden();
  await page.getByTestId("track-start").click();
  await expect(page.getByTestId("track-pause")).toBeVisible();

  let taken = 0;
  return async function walk(steps) {
    const distance = shown(page, "route-distance");
    for (let step = 0; step < steps; step++) {
      taken++;
      const before = await distance.textContent();
      await page.clock.fastForward(10 * SECOND);
      await moveTo({
        ...moveBy(DOLOMITES, 0, 25 * taken),
        altitudeM: DOLOMITES.altitudeM + 4 * taken,
      });
      await expect(distance).not.toHaveText(before);
    }
  };
}

/** Presses a button that asks for a route's name, and answers. */
export async function giveName(page, testId, name) {
  await page.getByTestId(testId).click();
  await page.getByTestId("route-name").fill(name);
  await page.getByTestId("dialog-confirm").click();
}

export async function openRoute(page, name) {
  await page.getByTestId("tab-routes").click();
  await page.getByTestId("route-row").filter({ hasText: name }).click();
  await expect(page.getByTestId("route-export")).toBeEnabled();
}

export async function swipeLeft(page, row) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 30, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 200, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

/** The share sheet of a browser is a download. */
export async function downloadFrom(page, testId) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.getByTestId(testId).click(),
  ]);
  const content = await readFile(await download.path());
  return { fileName: download.suggestedFilename(), content };
}

/** Exports the open route, and reads the file back as `{name, segments}`. */
export async function exportGpx(page) {
  const { fileName, content } = await downloadFrom(page, "route-export");
  const { gpx } = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: "",
    isArray: (tag) => tag === "trkseg" || tag === "trkpt",
  }).parse(content, true);
  const segments = (gpx.trk.trkseg ?? []).map(({ trkpt }) => trkpt);
  return { fileName, version: gpx.version, name: gpx.trk.name, segments };
}
