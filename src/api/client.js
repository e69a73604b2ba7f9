import { create } from 'axios';

import { ApiError, UNREACHABLE_CODE } from './ApiError';

const TIMEOUT_MS = 30_000;
// 64 kbit/s. Upload progress counts the bytes that the OS, or a satellite link's TCP proxy, has buffered, not those that
// have arrived. So the timeout of an upload starts once its reported bytes could have arrived at this rate.
const MIN_UPLOAD_BYTES_PER_MS = 8;
// The server sets this header on every response. A captive portal or a failing proxy does not.
const API_MARKER_HEADER = 'seabag-api';

export function getBaseUrl(apiUrl) {
  return `${apiUrl.replace(/\/+$/, '')}/api/v1`;
}

function createUnreachableError(message, status) {
  return new ApiError({ code: UNREACHABLE_CODE, message, status });
}

function parseBody(response) {
  if (!response.headers[API_MARKER_HEADER]) {
    throw createUnreachableError(`The reply with status=${response.status} is not from the API.`, response.status);
  }
  if (typeof response.data !== 'string' || !response.headers['content-type']?.startsWith('application/json')) {
    return response.data;
  }
  try {
    return response.data === '' ? null : JSON.parse(response.data);
  } catch {
    throw createUnreachableError('The JSON body is truncated.');
  }
}

/** getToken may be asynchronous. onReachabilityChange receives the outcome of each call that was not cancelled. */
export function createApiClient({ apiUrl, getToken, onUnauthorized, onReachabilityChange }) {
  const baseUrl = getBaseUrl(apiUrl);
  const http = create({ baseURL: baseUrl, responseType: 'text', validateStatus: null });

  async function getAuthorizationHeaders() {
    return getToken ? { Authorization: `Bearer ${await getToken()}` } : {};
  }

  async function sendWithTimeout({ idempotencyKey, headers, signal, onUploadProgress, onDownloadProgress, ...config }) {
    const authorizationHeaders = await getAuthorizationHeaders();
    const controller = new AbortController();
    const abort = () => controller.abort();
    let timer = setTimeout(abort, TIMEOUT_MS);
    const startedAt = performance.now();
    const withTimeoutReset = (onProgress) =>
      onProgress &&
      ((event) => {
        if (timer !== null) {
          const arrivalAt = startedAt + (event.upload ? event.loaded / MIN_UPLOAD_BYTES_PER_MS : 0);
          clearTimeout(timer);
          timer = setTimeout(abort, Math.max(0, arrivalAt - performance.now()) + TIMEOUT_MS);
          onProgress(event);
        }
      });

    signal?.addEventListener('abort', abort);
    if (signal?.aborted) {
      abort();
    }
    try {
      return await http.request({
        ...config,
        headers: { ...headers, ...authorizationHeaders, 'Idempotency-Key': idempotencyKey },
        signal: controller.signal,
        onUploadProgress: withTimeoutReset(onUploadProgress),
        onDownloadProgress: withTimeoutReset(onDownloadProgress),
      });
    } catch (error) {
      throw createUnreachableError(`${config.method} ${config.url} got no reply: ${error.message}`);
    } finally {
      clearTimeout(timer);
      timer = null;
      signal?.removeEventListener('abort', abort);
    }
  }

  /**
   * Takes an axios request config, plus idempotencyKey, and resolves with { data, headers } or throws ApiError.
   * The 30 s timeout is the total; with onUploadProgress or onDownloadProgress, it is the time without progress.
   */
  async function request(config) {
    let response, data;
    try {
      response = await sendWithTimeout(config);
      data = parseBody(response);
    } catch (error) {
      if (error.isUnreachable && !config.signal?.aborted) {
        onReachabilityChange(false);
      }
      throw error;
    }
    onReachabilityChange(true);
    if (response.status < 300) {
      return { data, headers: response.headers };
    }
    const { status } = response;
    const error = new ApiError({
      code: data?.code ?? `http_${status}`,
      message: data?.message ?? `${config.method} ${config.url} returned status=${status}.`,
      fields: data?.fields,
      retryAfterSeconds: data?.retryAfterSeconds,
      status,
    });
    if (status === 401) {
      onUnauthorized?.(error);
    }
    throw error;
  }

  const requestData = async (config) => (await request(config)).data;

  return {
    request,
    get: (url, config) => requestData({ method: 'GET', url, ...config }),
    send: (method, url, data, config) => requestData({ method, url, data, ...config }),
  };
}
