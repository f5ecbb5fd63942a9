import assert from "node:assert/strict";
import { test } from "node:test";

import { routeFileName } from "./fileName.js";

for (const [name, fileName] of [
  ["06/01/2027, 11:30", "06-01-2027, 11-30.gpx"],
  ['Sass & <Pordoi> "è" 🗻', "Sass & -Pordoi- -è- 🗻.gpx"],
  ["../../100% #1\r\n", "100- -1.gpx"],
  ["???", "route.gpx"],
  ["CON", "CON-route.gpx"],
  ["🗻".repeat(80), `${"🗻".repeat(60)}.gpx`],
]) {
  test(`${JSON.stringify(name)} gives a safe file name`, () => {
    assert.equal(routeFileName(name, "gpx"), fileName);
  });
}
