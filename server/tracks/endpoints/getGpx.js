import { routeFileName } from "@mountain-rescue/core/gpx/fileName";
import { createGpxWriter } from "@mountain-rescue/core/gpx/writeGpx";
import contentDisposition from "content-disposition";

import { streamOf } from "../../http/streamOf.js";
import { downloadPages, findOwnRoute } from "../routes.js";

async function* gpxOf(name, pages) {
  const writer = createGpxWriter(name);
  let before = writer.start;
  for await (const points of pages) {
    yield before + writer.add(points);
    before = "";
  }
  yield before + writer.end();
}

export default {
  method: "GET",
  url: "/routes/:id/gpx",
  schema: { summary: "Download one's own route as GPX 1.1" },
  async handler({ db, log, params, session }, reply) {
    const route = await findOwnRoute(db, params.id, session.userId);
    const gpx = await streamOf(
      gpxOf(route.name, downloadPages(db, route)),
      log,
    );
    const fileName = routeFileName(route.name, "gpx");
    const fallback = fileName.replace(/[^ -~]/gu, "_");
    return reply
      .type("application/gpx+xml; charset=utf-8")
      .header("content-disposition", contentDisposition(fileName, { fallback }))
      .send(gpx);
  },
};
