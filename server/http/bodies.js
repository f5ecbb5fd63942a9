import Ajv from "ajv";
import addFormats from "ajv-formats";

const createAjv = (options) =>
  addFormats(new Ajv({ useDefaults: true, ...options }));

// Coercion would turn `lat: null` into a position on the equator.
const forBodies = createAjv({ coerceTypes: false });
const forUrls = createAjv({ coerceTypes: true });

/** Every body is JSON, whatever its content type says, and none at all is `{}`. */
export function acceptJsonBodies(app) {
  const parseJson = app.getDefaultJsonParser("remove", "remove");
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    "*",
    { parseAs: "buffer" },
    (request, bytes, done) =>
      bytes.length === 0
        ? done(null, {})
        : parseJson(request, bytes.toString(), done),
  );
  app.setValidatorCompiler(({ schema, httpPart }) =>
    (httpPart === "body" ? forBodies : forUrls).compile(schema),
  );
}
