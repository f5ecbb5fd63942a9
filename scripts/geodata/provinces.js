import { writeData } from "./files.js";
import { boxOf, packInPieces } from "./pack.js";
import { provinceShapes } from "./provinceShapes.js";

writeData("provinces", {
  credit: "Natural Earth (public domain)",
  provinces: provinceShapes().map(([code, polygons]) => ({
    code,
    box: boxOf(polygons.flat(2)),
    paths: polygons.flat().flatMap(packInPieces),
  })),
});
