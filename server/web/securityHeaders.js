/** Helmet's options for the pages and their assets. */
export function securityHeaders({ browserApp, demo, mapTileUrl }) {
  return {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: [demo ? "'self'" : "'none'"],
        // The phone app keeps its queue in SQLite, which is WebAssembly here.
        scriptSrc: ["'self'", ...(browserApp ? ["'wasm-unsafe-eval'"] : [])],
        // React Native for Web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "data:", "blob:", ...tileSources(mapTileUrl)],
      },
    },
    xFrameOptions: { action: demo ? "sameorigin" : "deny" },
    // Tile providers ask which site is calling; the path, with its ids, stays here.
    referrerPolicy: { policy: mapTileUrl ? "strict-origin" : "no-referrer" },
    // Other services may live under the same domain.
    strictTransportSecurity: { includeSubDomains: false },
  };
}

function tileSources(template) {
  if (!template) return [];
  return [new URL(template).origin.replace(/[^/]*\{s\}[^.]*/, "*")];
}
