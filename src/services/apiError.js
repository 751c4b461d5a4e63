/** A failed API call. Callers branch on `code`; `message` is for developers. */
export class ApiError extends Error {
  /**
   * @param {object} fields
   * @param {import('../gen/api').components['schemas']['ErrorCode'] | 'no_connection' | 'canceled'} fields.code
   *   `no_connection` covers an unreachable server, a timeout and a response from another server.
   *   `canceled` means that the sign-in ended before the response arrived.
   * @param {string} fields.message
   * @param {number | null} [fields.status] The HTTP status of the API's error response.
   * @param {object | null} [fields.details] The body of that response.
   * @param {number | null} [fields.retryAfterSeconds] Its `Retry-After` header.
   */
  constructor({
    code,
    message,
    status = null,
    details = null,
    retryAfterSeconds = null,
  }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.details = details;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
