import { isOutage } from "../database/sql.js";

const RETRY_AFTER_S = 5;

/** A reply that the API means to give: `{code, message, ...details}`. */
export class Refusal extends Error {
  constructor(statusCode, code, message, details) {
    super(message);
    this.statusCode = statusCode;
    this.body = { code, message, ...details };
  }
}

export const invalid = (field, problem, code = "invalid") =>
  new Refusal(400, code, `${field} ${problem}`, { field });
/** The only 401: a client that receives it signs out. */
export const signedOut = () => new Refusal(401, "signed_out", "Sign in again");
export const notPermitted = () =>
  new Refusal(403, "not_permitted", "Not permitted");
export const notFound = () => new Refusal(404, "not_found", "Not found");
export const rateLimited = (message) =>
  new Refusal(429, "rate_limited", message);
export const unavailable = (message) =>
  new Refusal(503, "unavailable", message);

/** What may be logged. The database's words can quote a phone number or a position. */
export const loggable = (error) => ({
  code: error.code,
  reason: error.severity ? error.routine : error.message,
  stack: error.stack?.split("\n").filter((line) => line.startsWith("    at ")),
});

function fromValidation([{ instancePath, params, message }], part) {
  const path = [...instancePath.split("/"), params.missingProperty];
  const problem = params.missingProperty ? "is required" : message;
  return invalid(path.filter(Boolean).join(".") || part, problem);
}

function asRefusal(error, log) {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    return fromValidation(error.validation, error.validationContext);
  }
  if (error.statusCode < 500) {
    const code = error.statusCode === 413 ? "too_large" : "malformed";
    return new Refusal(error.statusCode, code, error.message);
  }
  if (isOutage(error)) {
    log.warn({ code: error.code }, "the database did not answer");
    return unavailable("The database is not answering. Try again");
  }
  log.error(loggable(error), "a request failed");
  return new Refusal(500, "internal", "The server failed");
}

export function sendError(error, request, reply) {
  const { statusCode, body } = asRefusal(error, request.log);
  if (statusCode === 503) reply.header("retry-after", RETRY_AFTER_S);
  reply.code(statusCode).type("application/json").send(body);
}
