/* global TextDecoder -- Expo installs it. */
import axios from 'axios';

import {ApiError} from './apiError';

// Android applies a timeout to the whole call, and iOS to each period without data.
const DEFAULT_TIMEOUT_MS = 10_000;

/** @typedef {import('axios').AxiosResponse} AxiosResponse */

/**
 * Creates a function that sends a request and resolves with the response if `isSuccess` accepts it.
 * Every other outcome is an ApiError. A 2xx status alone is no success, because a captive portal
 * answers any request with 200.
 *
 * @param {import('./apiClient').Transport} transport
 * @returns {(
 *   config: import('axios').AxiosRequestConfig,
 *   isSuccess: (response: AxiosResponse) => boolean,
 * ) => Promise<AxiosResponse>}
 */
export function createRequestSender({baseUrl, axiosAdapter}) {
  const httpClient = axios.create({
    baseURL: baseUrl,
    adapter: axiosAdapter,
    timeout: DEFAULT_TIMEOUT_MS,
    validateStatus: null,
  });

  return async function sendRequest(config, isSuccess) {
    const response = await httpClient.request(config).catch(error => {
      // The axios error is not the cause, since its config holds the password or the token.
      throw new ApiError({code: 'no_connection', message: error.message});
    });
    if (!isSuccess(response)) {
      throw createResponseError(response);
    }
    return response;
  };
}

/** @param {AxiosResponse} response */
function createResponseError(response) {
  const {config, headers, status} = response;
  const body = readErrorBody(response);
  if (
    status < 400 ||
    typeof body?.code !== 'string' ||
    typeof body.message !== 'string'
  ) {
    return new ApiError({
      code: 'no_connection',
      message: `${config.method.toUpperCase()} ${config.url}: the response with status ${status} is not an API response`,
    });
  }
  return new ApiError({
    code: body.code,
    message: body.message,
    status,
    details: body,
    retryAfterSeconds: Number(headers['retry-after']) || null,
  });
}

/** axios parses JSON itself, except for a request that expects bytes. */
function readErrorBody({config, data}) {
  if (config.responseType !== 'arraybuffer') {
    return data;
  }
  try {
    return JSON.parse(new TextDecoder().decode(new Uint8Array(data)));
  } catch {
    return null;
  }
}
