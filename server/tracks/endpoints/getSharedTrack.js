import { list } from "@mountain-rescue/core/schemas/parts";
import { trackPoint } from "@mountain-rescue/core/schemas/routes";

import { notPermitted } from "../../http/errors.js";
import { sharedTrack } from "../watching.js";

export default {
  method: "GET",
  url: "/shared-routes/:id/track",
  config: { access: "operator" },
  schema: {
    summary: "Read the last 2 hours of a shared route",
    response: { 200: list(trackPoint) },
  },
  async handler({ db, params, server }) {
    const track = await sharedTrack(db, params.id, server.clock.now());
    if (!track) throw notPermitted();
    return track;
  },
};
