import createClient, { type Client } from 'openapi-fetch';

import type { Services } from '@/packages/platform/services';

import { ApiError } from './api-error';
import type { ErrorBody, paths } from './types';

export type ApiClient = Client<paths>;

export type Transport = Pick<Services, 'apiUrl' | 'fetch'>;

const HEADERS_TIMEOUT_MS = 15_000;
/** Long enough for a data export of several megabytes on a slow network. */
const BODY_TIMEOUT_MS = 120_000;

async function fetchWithTimeout(transport: Transport, request: Request): Promise<Response> {
  const controller = new AbortController();
  let timer = setTimeout(() => controller.abort(), HEADERS_TIMEOUT_MS);
  try {
    const response = await transport.fetch(request, { signal: controller.signal });
    // `fetch` resolves at the headers, and the connection can still stall or drop after them.
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), BODY_TIMEOUT_MS);
    return new Response((await response.text()) || null, { status: response.status });
  } catch (error) {
    const code = controller.signal.aborted ? 'request_timeout' : 'server_unreachable';
    throw new ApiError(code, `${request.method} ${request.url} failed: ${String(error)}`);
  } finally {
    clearTimeout(timer);
  }
}

export function createApiClient(
  transport: Transport,
  getToken: () => string | undefined,
): ApiClient {
  return createClient<paths>({
    baseUrl: transport.apiUrl,
    fetch(request) {
      const token = getToken();
      if (token) request.headers.set('Authorization', `Bearer ${token}`);
      return fetchWithTimeout(transport, request);
    },
  });
}

/** Resolves to the response's body, or rejects with an `ApiError`. */
export async function unwrapResponse<Data>(
  request: Promise<{ data?: Data; error?: ErrorBody; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request;
  if (response.ok) return data as Data;
  if (error?.code) throw new ApiError(error.code, error.message);
  // A body without a code comes from a proxy in front of the server.
  throw new ApiError('server_unreachable', `status ${response.status} has no error code`);
}
