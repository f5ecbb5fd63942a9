import assert from "node:assert/strict";
import { test } from "node:test";

import provinces from "../../data/provinces.json" with { type: "json" };
import bodies from "../../data/rescueBodies.json" with { type: "json" };
import {
  readBorderPoints,
  skipWithoutReference,
} from "../../testing/reference.js";
import { createBodySuggester, readRescueBodies } from "./bodies.js";

const suggest = createBodySuggester(provinces, bodies);
const idsAt = (lat, lon) => suggest({ lat, lon }).map(({ id }) => id);
const services = bodies.filter(({ id }) => id.startsWith("cnsas-"));

test("every province has exactly one regional service", () => {
  assert.deepEqual(
    services.flatMap((body) => body.provinces).sort(),
    provinces.provinces.map(({ code }) => code).sort(),
  );
});

test("suggests the province's own bodies, in the list's order", () => {
  assert.deepEqual(idsAt(42.47, 13.56), ["cnsas-abruzzo"]);
  assert.deepEqual(idsAt(46.67, 11.16), ["cnsas-alto-adige", "brd-avs"]);
});

test("adds the neighbour on a shared ridge", () => {
  assert.deepEqual(idsAt(46.4345, 11.8513).sort(), [
    "cnsas-trentino",
    "cnsas-veneto",
  ]);
});

test("Sappada belongs to Friuli, and a small island to its nearest coast", () => {
  assert.equal(idsAt(46.567, 12.685)[0], "cnsas-friuli-venezia-giulia");
  assert.equal(idsAt(43.428, 9.9)[0], "cnsas-toscana");
});

test("suggests nobody far from Italy", () => {
  assert.deepEqual(idsAt(48.85, 2.35), []);
});

test("an operating body's own list keeps its numbers", () => {
  const own = readRescueBodies([
    { id: "a", name: "Centrale", provinces: ["AQ", "TE"], phone: "118" },
    { id: "b", name: "Altro" },
  ]);
  assert.deepEqual(
    createBodySuggester(provinces, own)({ lat: 42.47, lon: 13.56 }),
    [{ id: "a", name: "Centrale", phone: "118" }],
  );
});

test("names are trimmed, numbers made ready to dial, and an empty one is none", () => {
  assert.deepEqual(
    readRescueBodies([
      { id: "a", name: " A\u00a0", phone: "(+39)\u00a0000/00.00" },
      { id: "b", name: "B", phone: "" },
    ]),
    [
      { id: "a", name: "A", provinces: [], phone: "+390000000" },
      { id: "b", name: "B", provinces: [] },
    ],
  );
});

test("a province code may be in lower case, or padded", () => {
  const list = [{ id: "a", name: "A", provinces: ["tn", " BZ "] }];
  assert.deepEqual(readRescueBodies(list)[0].provinces, ["TN", "BZ"]);
});

test("the bundled list is valid, and gives no telephone numbers", () => {
  assert.deepEqual(readRescueBodies(bodies), bodies);
  assert.ok(bodies.every((body) => !body.phone));
});

test("an unusable list is refused with the cause", () => {
  const body = { id: "a", name: "A" };
  for (const [list, cause] of [
    [{}, /a list/],
    [[], /at least one/],
    [[{ id: "a", name: "A\u0000B" }], /on one line/],
    [[null], /body 1: expected an object/],
    [[{ id: "a", name: " " }], /"name" must be text/],
    [[{ id: "a", name: "A".repeat(201) }], /longer than 200/],
    [[body, { ...body, name: "B" }], /body 2: the id "a" is used twice/],
    [[{ ...body, provinces: "TN" }], /list of codes/],
    [[{ ...body, provinces: ["Trento"] }], /"Trento" is not a province code/],
    [[{ ...body, phone: 118 }], /"phone"/],
    [[{ ...body, tel: "118" }], /unknown field "tel"/],
  ]) {
    assert.throws(() => readRescueBodies(list), cause);
  }
});

test(
  "the right service is first for 97% of the reference points and listed for 99%",
  { skip: skipWithoutReference },
  (t) => {
    const ranks = readBorderPoints()
      .filter(({ inItaly }) => inItaly)
      .map(({ lat, lon, province }) =>
        idsAt(lat, lon).indexOf(
          services.find((body) => body.provinces.includes(province)).id,
        ),
      );
    const first = ranks.filter((rank) => rank === 0).length;
    const listed = ranks.filter((rank) => rank >= 0).length;
    t.diagnostic(`of ${ranks.length}: ${first} first, ${listed} listed`);
    assert.ok(first >= 0.97 * ranks.length);
    assert.ok(listed >= 0.99 * ranks.length);
  },
);
