import { writeData } from "./files.js";
import { italyRings } from "./italyRings.js";
import { packInPieces } from "./pack.js";

writeData("border", {
  credit: "© OpenStreetMap contributors (ODbL)",
  paths: italyRings().flatMap(packInPieces),
});
