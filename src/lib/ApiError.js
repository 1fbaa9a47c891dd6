/** Every failed request rejects with this error. Branch on `code` and show `message`. */
export default class ApiError extends Error {
  /** @param {import("./apiTypes").ErrorResponse & {status?: number}} details */
  constructor({ code, message, fields, status }) {
    super(message);
    this.name = "ApiError";
    this.code = code;
    this.fields = fields ?? {};
    this.status = status;
  }

  /** True if the request got no answer from the API, such as offline or behind a failing proxy. */
  get isUnreachable() {
    return this.status === undefined;
  }
}

/** True if the server no longer gives this user the resource, so a cached copy must not show. */
export function isAccessRefused(error) {
  return error?.status === 403 || error?.status === 404;
}

/** True if the resource was changed or deleted after the screen loaded it. */
export function isConflict(error) {
  return error.status === 404 || error.status === 409;
}
