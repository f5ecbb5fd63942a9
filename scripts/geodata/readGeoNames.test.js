import assert from "node:assert/strict";
import { test } from "node:test";

import { readGeoNames } from "./readGeoNames.js";

function row(name, kind, { country = "IT", population = 0, height = "" } = {}) {
  const place = [
    1,
    name,
    name,
    "",
    46.5,
    11.8,
    "T",
    kind,
    country,
    "",
    "",
    "TN",
  ];
  return [...place, "", "", population, height, -9999, "", ""].join("\t");
}

test("keeps Italy's settlements and landmarks, most important first", () => {
  const table = [
    row("Rifugio", "HUT"),
    row("Cima", "PK", { height: 3000 }),
    row("Albergo", "HTL"),
    row("Dorf", "PPL", { country: "AT" }),
    row("Turin", "PPLA", { population: 800_000, height: 239 }),
  ];
  assert.deepEqual(
    readGeoNames(`${table.join("\r\n")}\r\n`).map(({ name, heightM }) => [
      name,
      heightM,
    ]),
    [
      ["Torino", 239],
      ["Cima", 3000],
      ["Rifugio", null],
    ],
  );
});

test("refuses any other file, naming the line", () => {
  assert.throws(() => readGeoNames(`${row("Cima", "PK")}\nlat,lon`), /line 2/);
  assert.throws(() => readGeoNames(""), /no Italian places/);
});
