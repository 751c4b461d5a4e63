/**
 * @typedef {object} FakeRequest
 * @property {string} method In upper case.
 * @property {string} path
 * @property {Record<string, string>} headers With lower-case names.
 * @property {any} body The parsed JSON body, or null.
 */

/** @typedef {{status: number, headers: Record<string, string>, body: string | Uint8Array}} FakeResponse */

const STATUS_BY_CODE = {
  invalid_request: 400,
  invalid_email: 400,
  invalid_password: 400,
  invalid_reset_code: 400,
  invalid_snapshot: 400,
  invalid_credentials: 401,
  unauthorized: 401,
  not_found: 404,
  backup_not_found: 404,
  email_taken: 409,
  backup_conflict: 412,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
};

export function createEmptyResponse(status = 204) {
  return {status, headers: {}, body: ''};
}

export function createJsonResponse(status, body, headers = {}) {
  return {
    status,
    headers: {'content-type': 'application/json', ...headers},
    body: JSON.stringify(body),
  };
}

export function createErrorResponse(code, {details, retryAfterSeconds} = {}) {
  return createJsonResponse(
    STATUS_BY_CODE[code],
    {code, message: `the fake API refused the request: ${code}`, ...details},
    retryAfterSeconds ? {'retry-after': String(retryAfterSeconds)} : {},
  );
}

export function createCaptivePortalResponse() {
  return {
    status: 200,
    headers: {'content-type': 'text/html'},
    body: '<!doctype html><title>Wi-Fi</title><h1>Sign in to this network</h1>',
  };
}
