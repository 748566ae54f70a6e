import { test as baseTest } from '@playwright/test';
import { createApiClient } from './apiClient.ts';
import { startApi, startPreview } from './servers.ts';

export { expect } from '@playwright/test';

function createStorageState(previewUrl, apiUrl, account) {
  const localStorage = [
    { name: 'dossard.previewApiUrl', value: apiUrl },
    { name: 'dossard.previewNotificationPermission', value: 'granted' },
  ];
  if (account) {
    const session = { token: account.token, userId: account.id, hasPseudo: account.pseudo !== null };
    localStorage.push({ name: 'dossard.session', value: JSON.stringify(session) });
  }
  return { cookies: [], origins: [{ origin: previewUrl, localStorage }] };
}

export const test = baseTest.extend({
  /** Without the demo season, each test starts on a database that holds only the operator. */
  hasDemo: [false, { scope: 'worker', option: true }],

  servers: [
    async ({ hasDemo }, use) => {
      const [api, preview] = await Promise.all([startApi({ hasDemo }), startPreview()]);
      await use({ apiUrl: api.url, previewUrl: preview.url });
      await Promise.all([api.stop(), preview.stop()]);
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  async api({ servers, hasDemo }, use) {
    const api = createApiClient(servers.apiUrl);
    if (!hasDemo) await api.callApi('POST', '/dev/reset');
    await use(api);
  },

  /** `openApp(account, path)` returns the page of a new phone, signed in unless `account` is null. */
  async openApp({ browser, servers: { apiUrl, previewUrl } }, use) {
    const contexts = [];
    const uncaughtErrors = [];
    await use(async (account, path = '/') => {
      const context = await browser.newContext({
        baseURL: previewUrl,
        storageState: createStorageState(previewUrl, apiUrl, account),
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await page.goto(path);
      return page;
    });
    const pages = contexts.flatMap((context) => context.pages());
    await Promise.all(pages.map((page) => page.unrouteAll({ behavior: 'ignoreErrors' })));
    await Promise.all(contexts.map((context) => context.close()));
    if (uncaughtErrors.length > 0) throw uncaughtErrors[0];
  },
});
