/** Returns a client for setting up data and for checking what the server stored. */
export function createApiClient(url) {
  function sendRequest(method, path, body, token) {
    return fetch(url + path, {
      method,
      headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
      body: body && JSON.stringify(body),
    });
  }

  async function callApi(method, path, body, token) {
    const response = await sendRequest(method, path, body, token);
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return response.headers.get('Content-Type')?.includes('json') ? JSON.parse(text) : text;
  }

  /** Returns the profile of `email`, with its `token` and its own `callApi` and `sendRequest`. */
  async function signIn(email) {
    const { token, profile } = await callApi('POST', '/dev/sessions', { email });
    return {
      ...profile,
      token,
      callApi: (method, path, body) => callApi(method, path, body, token),
      sendRequest: (method, path, body) => sendRequest(method, path, body, token),
    };
  }

  async function createPlayer(pseudo) {
    const account = await signIn(`${pseudo.toLowerCase()}@example.org`);
    return { ...account, ...(await account.callApi('PATCH', '/me', { pseudo })) };
  }

  return { url, callApi, signIn, createPlayer, signInOperator: () => signIn('operator@dossard.test') };
}
