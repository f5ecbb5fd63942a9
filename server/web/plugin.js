import path from "node:path";

import helmet from "@fastify/helmet";
import staticFiles from "@fastify/static";

import { demoPage } from "../demo/page.js";
import { securityHeaders } from "./securityHeaders.js";

const OPEN = { config: { public: true }, schema: { hide: true } };
// The build puts a hash of the content in the name of every file under these.
const HASHED_FOLDERS = ["/_expo/static/", "/assets/"];
const ROOT_FILES = ["/favicon.ico"];

const FOREVER = "public, max-age=31536000, immutable";

/**
 * The web build, the demo page and their headers. Registered as it is, with no
 * fastify-plugin, so that none of its hooks run for the API.
 */
export default async function webPlugin(app, { settings }) {
  const { browserApp, demo, mapAttribution, mapTileUrl, webDir } = settings;

  await app.register(helmet, securityHeaders(settings));
  await app.register(staticFiles, {
    root: webDir,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders(response, file) {
      const url = `/${path.relative(webDir, file)}`;
      const hashed = HASHED_FOLDERS.some((folder) => url.startsWith(folder));
      response.setHeader("cache-control", hashed ? FOREVER : "no-cache");
      response.setHeader("vary", "accept-encoding");
    },
  });

  for (const folder of HASHED_FOLDERS) {
    app.get(`${folder}*`, OPEN, (request, reply) =>
      reply.sendFile(folder + request.params["*"]),
    );
  }
  for (const file of ROOT_FILES) {
    app.get(file, OPEN, (request, reply) => reply.sendFile(file));
  }

  const sendIndex = (request, reply) => reply.sendFile("/index.html");
  for (const root of browserApp ? ["/portal", "/app"] : ["/portal"]) {
    app.get(root, OPEN, sendIndex);
    app.get(`${root}/*`, OPEN, sendIndex);
  }

  app.get("/config.json", OPEN, (request, reply) =>
    reply
      .header("cache-control", "no-cache")
      .send({ demo, mapTileUrl, mapAttribution }),
  );

  if (demo) await app.register(demoPage, { routeOptions: OPEN, webDir });
  else app.get("/", OPEN, (request, reply) => reply.redirect("/portal"));
}
