/** A failed call. `status` is 0 when our API did not answer. */
export class ApiError extends Error {
  constructor({ status = 0, code, message = code, body, retryAfterS }) {
    super(message);
    Object.assign(this, { name: "ApiError", status, code, body, retryAfterS });
  }
}

/** Whether the same request may well succeed later. */
export const isTransient = ({ status }) =>
  !status || status >= 500 || [401, 408, 429].includes(status);
