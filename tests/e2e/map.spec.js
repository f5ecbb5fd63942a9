import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";

import { pretendFix } from "@mountain-rescue/core/track/pretendWalk";

import { expect, test } from "./support/fixtures.js";
import { DOLOMITES } from "./support/openApp.js";

const SCHEMATIC = "Schematic map, not for navigation";
const TILE =
  '<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256"><path d="M0 0H256V256H0" fill="wheat"/></svg>';

async function openPosition(openPhone) {
  const phone = await openPhone();
  await phone.page.getByTestId("home-position").click();
  const map = phone.page
    .getByRole("group")
    .filter({ has: phone.page.getByRole("application") });
  await expect(map.getByTestId("map-marker-user")).toBeVisible();
  return { ...phone, map };
}

/** How far the marker is from the middle of the map, in pixels. */
async function offCentre(map) {
  const [a, b] = await Promise.all(
    [map, map.getByTestId("map-marker-user")].map((part) => part.boundingBox()),
  );
  return Math.hypot(
    a.x + a.width / 2 - b.x - b.width / 2,
    a.y + a.height / 2 - b.y - b.height / 2,
  );
}

test("with no tiles the map names places, follows the person, and stays put once moved", async ({
  openPhone,
}) => {
  const { map, page, moveTo } = await openPosition(openPhone);
  await expect(map.getByText(SCHEMATIC)).toBeVisible();
  await expect(map.getByText("Canazei")).toBeVisible();

  await moveTo({ ...DOLOMITES, lat: 45.93, lon: 7.65 });
  await expect(map.getByText("Breuil-Cervinia")).toBeVisible();
  expect(await offCentre(map)).toBeLessThan(8);

  await map.getByRole("application").press("ArrowRight");
  await expect(map.getByTestId("map-recentre")).toBeVisible();
  await moveTo({ ...DOLOMITES, lat: 45.931, lon: 7.65 });
  await expect(page.getByText("45.93100")).toBeVisible();
  expect(await offCentre(map)).toBeGreaterThan(60);

  await map.getByTestId("map-recentre").click();
  await expect.poll(() => offCentre(map)).toBeLessThan(8);
});

test("a route of 20,000 points is drawn, and can be dragged and zoomed", async ({
  server,
  openPhone,
}) => {
  const { phone: number, request } = await server.signIn();
  const id = randomUUID();
  const start = Date.now() - 12 * 3600_000;
  const timeOf = (seq) => new Date(start + seq * 2000).toISOString();
  await request("POST", "/routes", { id, name: "Long", startedAt: timeOf(0) });
  for (let first = 0; first < 20_000; first += 1000) {
    const points = Array.from({ length: 1000 }, (_, i) => first + i).map(
      (seq) => ({ seq, ...pretendFix(seq * 280), timestamp: timeOf(seq) }),
    );
    await request("POST", `/routes/${id}/points`, { points });
  }
  await request("PATCH", `/routes/${id}`, { endedAt: timeOf(20_000) });

  const { page } = await openPhone({ number });
  await page.getByRole("tab", { name: "Routes" }).click();
  await page.getByText("Long").click();
  const map = page.getByTestId("route-map");
  await expect(map.getByTestId("map-marker-end")).toBeVisible();
  await expect(map.getByTestId("map-track")).not.toHaveCount(0);

  const scale = await map.getByTestId("map-scale").textContent();
  await map
    .getByRole("application")
    .dragTo(map, { targetPosition: { x: 100, y: 60 }, steps: 5 });
  await expect(map.getByTestId("map-recentre")).toBeVisible();
  await map.getByTestId("map-zoom-in").click();
  await map.getByTestId("map-zoom-in").click();
  await expect(map.getByTestId("map-scale")).not.toHaveText(scale);
});

test.describe("with a tile server", () => {
  const tiles = { isUp: true };

  test.use({
    async serverOptions({}, use) {
      const host = createServer((request, response) => {
        response.writeHead(tiles.isUp ? 200 : 503, {
          "content-type": "image/svg+xml",
        });
        response.end(tiles.isUp ? TILE : "");
      }).listen(0, "127.0.0.1");
      await once(host, "listening");
      tiles.origin = `http://127.0.0.1:${host.address().port}`;
      await use({
        env: {
          MAP_TILE_URL: `${tiles.origin}/{z}/{x}/{y}`,
          MAP_ATTRIBUTION: "© <b>Tiles</b>",
        },
      });
      host.close();
    },
  });

  test("tiles are credited, and the schematic returns when they fail", async ({
    openPhone,
  }) => {
    const { map, page, faults } = await openPosition(openPhone);
    await expect(map.getByText("© <b>Tiles</b>")).toBeVisible();
    await expect(map.getByText(SCHEMATIC)).toBeHidden();

    tiles.isUp = false;
    await map.getByTestId("map-zoom-out").click();
    await expect(map.getByText(SCHEMATIC)).toBeVisible();
    await expect(map.getByText("Canazei")).toBeVisible();

    await page.close();
    const others = faults
      .splice(0)
      .filter((fault) => !fault.includes(tiles.origin));
    expect(others).toEqual([]);
  });
});
