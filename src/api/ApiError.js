export const UNREACHABLE_CODE = 'unreachable';

/** Any failed call. A reply that is not from our API has code 'unreachable', with its status if there was one. */
export class ApiError extends Error {
  constructor({ code, message, status = null, fields = {}, retryAfterSeconds = null }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields;
    this.retryAfterSeconds = retryAfterSeconds;
  }

  get isUnreachable() {
    return this.code === UNREACHABLE_CODE;
  }

  /** True when sending the same request again cannot succeed. A 401 is about the session, not the request. */
  get isRefusal() {
    return !this.isUnreachable && this.status >= 400 && this.status < 500 && ![401, 408, 429].includes(this.status);
  }
}
