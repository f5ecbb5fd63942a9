import { timingSafeEqual } from "node:crypto";

import { hash } from "../../accounts/hash.js";
import { bearerToken } from "../../http/authenticate.js";
import { notFound, notPermitted } from "../../http/errors.js";

export default {
  method: "GET",
  url: "/metrics",
  config: { public: true },
  schema: {
    summary: "Prometheus metrics, with METRICS_TOKEN as the Bearer token",
  },
  async handler(request, reply) {
    const { metrics, settings } = request.server;
    if (!settings.metricsToken) throw notFound();
    if (
      !timingSafeEqual(
        hash(bearerToken(request) ?? ""),
        hash(settings.metricsToken),
      )
    ) {
      throw notPermitted();
    }
    const text = await metrics.registry.metrics();
    return reply.type(metrics.registry.contentType).send(text);
  },
};
