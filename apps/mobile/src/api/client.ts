import { onlineManager } from '@tanstack/react-query';
import createFetchClient from 'openapi-fetch';
import createQueryHooks from 'openapi-react-query';
import { recordServerTime } from '@/stores/serverClock';
import { getSession, setSession } from '@/stores/session';
import { resolveApiUrl } from './address';
import { ApiError } from './errors';
import type { ErrorResponse, paths } from './schema.generated';

const REQUEST_TIMEOUT_MS = 10_000;

/** Takes a path in place of a URL, since the API address is only known at start-up. */
class ApiRequest extends Request {
  constructor(path: RequestInfo | URL, init?: RequestInit) {
    super(resolveApiUrl(String(path)), init);
  }
}

/** Reads the body too, because a weak connection can stall after the headers. */
async function fetchWithTimeout(request: Request): Promise<{ response: Response; body: string }> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(request, { signal: controller.signal });
    const body = await response.text();
    onlineManager.setOnline(true);
    return { response, body };
  } catch (error) {
    onlineManager.setOnline(false);
    throw new ApiError('unreachable', `${request.method} ${request.url} failed: ${String(error)}`);
  } finally {
    clearTimeout(timer);
  }
}

function parseError({ status, headers }: Response, body: string): ApiError {
  // A proxy in front of the API answers in a format of its own.
  const { error }: Partial<ErrorResponse> = headers.get('Content-Type')?.includes('json')
    ? JSON.parse(body)
    : {};
  return error?.code
    ? new ApiError(error.code, error.message, error.details)
    : new ApiError('service_unavailable', `HTTP ${status}`);
}

async function sendRequest(request: Request): Promise<Response> {
  const token = getSession()?.token;
  if (token) request.headers.set('Authorization', `Bearer ${token}`);
  const sentAt = Date.now();
  const { response, body } = await fetchWithTimeout(request);

  const serverTime = response.headers.get('X-Server-Time');
  if (serverTime) recordServerTime(Date.parse(serverTime), sentAt, Date.now());
  if (response.status === 401 && getSession()?.token === token) setSession(null);
  if (!response.ok) throw parseError(response, body);
  return new Response(body || null, { status: body ? response.status : 204 });
}

/** Every call rejects with an ApiError on failure. */
export const fetchClient = createFetchClient<paths>({ Request: ApiRequest, fetch: sendRequest });

export const api = createQueryHooks(fetchClient);

/** The `api.useInfiniteQuery` options of every list that returns `nextCursor`. */
export const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};
