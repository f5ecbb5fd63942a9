import { routeFileName } from "@mountain-rescue/core/gpx/fileName";
import { writeGpx } from "@mountain-rescue/core/gpx/writeGpx";
import contentDisposition from "content-disposition";

import { findOwnRoute, pointsOf } from "../routes.js";

export default {
  method: "GET",
  url: "/routes/:id/gpx",
  schema: { summary: "Download one's own route as GPX 1.1" },
  async handler({ db, params, session }, reply) {
    const { id, name } = await findOwnRoute(db, params.id, session.userId);
    const gpx = writeGpx({ name, points: await pointsOf(db, id) });
    const fileName = routeFileName(name, "gpx");
    const fallback = fileName.replace(/[^ -~]/gu, "_");
    return reply
      .type("application/gpx+xml; charset=utf-8")
      .header("content-disposition", contentDisposition(fileName, { fallback }))
      .send(gpx);
  },
};
