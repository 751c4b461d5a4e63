import {AxiosError} from 'axios';

/** Resolves after `delayMs`, or rejects at the request's timeout. */
function waitForDelay(delayMs, {timeout}) {
  return new Promise((resolve, reject) => {
    const rejectWithTimeout = () =>
      reject(
        new AxiosError(
          `timeout of ${timeout}ms exceeded`,
          AxiosError.ECONNABORTED,
        ),
      );
    if (delayMs < timeout) {
      setTimeout(resolve, delayMs);
    } else {
      setTimeout(rejectWithTimeout, timeout);
    }
  });
}

function readRequest({method, url, headers, data}) {
  const headerEntries = Object.entries(headers.toJSON());
  return {
    method: method.toUpperCase(),
    path: url,
    headers: Object.fromEntries(
      headerEntries.map(([name, value]) => [name.toLowerCase(), value]),
    ),
    body: data ? JSON.parse(data) : null,
  };
}

function encodeBody(body) {
  return (typeof body === 'string' ? new TextEncoder().encode(body) : body)
    .buffer;
}

/**
 * Creates an axios adapter with the results of XMLHttpRequest. Without a delay it uses no timer, so
 * it also responds under Jest's fake timers.
 *
 * @param {object} server
 * @param {{delayMs: number, isOffline: boolean}} server.conditions
 * @param {import('./responses').FakeRequest[]} server.requests The log to append to.
 * @param {(request: import('./responses').FakeRequest) => import('./responses').FakeResponse} server.handleRequest
 * @returns {import('axios').AxiosAdapter}
 */
export function createAxiosAdapter({conditions, requests, handleRequest}) {
  return async config => {
    const request = readRequest(config);
    requests.push(request);
    if (conditions.delayMs > 0) {
      await waitForDelay(conditions.delayMs, config);
    }
    if (conditions.isOffline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    const {status, headers, body} = handleRequest(request);
    const data =
      config.responseType === 'arraybuffer' ? encodeBody(body) : body;
    return {status, headers, data, config};
  };
}
