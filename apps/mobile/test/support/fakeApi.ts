export const API_URL = 'https://api.dossard.example';

const responders = new Map();

/** Every request of the current test, as `{ route, query, body }`, where `route` reads "GET /home". */
const requests = [];

/**
 * Sets the responses of the fake server, by route. A response is a JSON value, undefined for 204, or a
 * function of the request that returns one. Any other route answers 404.
 */
export function setResponses(responses) {
  for (const [route, response] of Object.entries(responses)) responders.set(route, response);
}

export function listRequests(route) {
  return requests.filter((request) => request.route === route);
}

export function respondWithError(status, code, details) {
  return () => createJsonResponse({ error: { code, message: code, details } }, status);
}

export function failConnection() {
  throw new TypeError('Network request failed');
}

export function withholdResponse({ signal }) {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('Aborted'))),
  );
}

function createJsonResponse(body, status = 200) {
  return new Response(JSON.stringify(body), { status, headers: { 'Content-Type': 'application/json' } });
}

export async function handleRequest(request, { signal }) {
  const url = new URL(request.url);
  const route = `${request.method} ${url.pathname}`;
  const bodyText = await request.text();
  const parsedRequest = {
    route,
    query: Object.fromEntries(url.searchParams),
    body: bodyText ? JSON.parse(bodyText) : undefined,
  };
  requests.push(parsedRequest);

  const responder = responders.has(route) ? responders.get(route) : respondWithError(404, 'not_found');
  const result =
    typeof responder === 'function'
      ? await responder({ ...parsedRequest, headers: request.headers, signal })
      : responder;
  if (result instanceof Response) return result;
  return result === undefined ? new Response(null, { status: 204 }) : createJsonResponse(result);
}

export function resetFakeApi() {
  responders.clear();
  requests.length = 0;
}
