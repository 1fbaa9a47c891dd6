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
