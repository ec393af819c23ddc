const REQUEST_TIMEOUT_MS = 15_000;

/** `status` is the HTTP status, or 0 with the code `network_error` or `timeout` when no response arrived. */
export class ApiError extends Error {
  constructor({ status, code, message, retryAfterSeconds = null }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

async function readResponseError(response) {
  // A proxy's error page has no JSON body.
  const body = await response.json().catch(() => null);
  return new ApiError({
    status: response.status,
    code: body?.error?.code ?? 'http_error',
    message: body?.error?.message ?? `HTTP status ${response.status}`,
    retryAfterSeconds: Number(response.headers.get('retry-after')) || null,
  });
}

/**
 * Returns `{ request }` for one bearer token, or for the public routes when `token` is omitted. A
 * client never changes its token, so work in flight cannot cross from one account to another.
 */
export function createApiClient({ fetch, apiUrl, token, onUnauthorized }) {
  /** Resolves to the parsed response body, or `null` for status 204. Rejects with an `ApiError`. */
  async function request(method, path, body) {
    const controller = new AbortController();
    const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    let response;
    try {
      response = await fetch(`${apiUrl}${path}`, {
        method,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(body && { 'content-type': 'application/json' }),
        },
        body: body && JSON.stringify(body),
        signal: controller.signal,
      });
      if (!response.ok) throw await readResponseError(response);
      return response.status === 204 ? null : await response.json();
    } catch (error) {
      if (response?.status === 401) await onUnauthorized?.();
      if (error instanceof ApiError) throw error;
      const code = controller.signal.aborted ? 'timeout' : 'network_error';
      throw new ApiError({ status: 0, code, message: `${method} ${path} failed: ${error.message}` });
    } finally {
      clearTimeout(timeoutId);
    }
  }

  return { request };
}
