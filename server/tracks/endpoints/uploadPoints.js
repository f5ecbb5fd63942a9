import { pointBatch, pointReceipt } from "@mountain-rescue/core/schemas/routes";

import { notFound, signedOut, unavailable } from "../../http/errors.js";
import { readPoints } from "../readPoints.js";
import { routeDeleted } from "../routes.js";

const REFUSALS = { signedOut, unknown: notFound, deleted: routeDeleted };

export default {
  method: "POST",
  url: "/routes/:id/points",
  config: { access: "device", checksOwnSession: true },
  bodyLimit: 512 * 1024,
  schema: {
    summary:
      "Add points, in any order and any number of times. The reply means they are on disk",
    body: pointBatch,
    response: { 200: pointReceipt },
  },
  async handler({ body, params, server: { clock, ingest, metrics }, session }) {
    if (ingest.isFull()) {
      metrics.batchesShed.inc();
      throw unavailable("Too many points are waiting to be stored. Try again");
    }
    const { points, refused } = readPoints(body, clock.now());
    const outcome = await ingest.add({
      sessionId: session.id,
      routeId: params.id,
      points,
    });
    if (outcome !== "stored") throw REFUSALS[outcome]();
    metrics.pointsStored.inc(points.length);
    return {
      acknowledged: [...new Set(points.map(({ seq }) => seq))],
      refused,
    };
  },
};
