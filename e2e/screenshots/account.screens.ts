import { restartWithPermission } from '../support/notifications.ts';
import { disconnectFromApi, pressButton, reconnectToApi } from '../support/pages.ts';
import { createSuspendedPlayer } from '../support/suspensions.ts';
import { test } from './fixtures.ts';

test('sign-in', async ({ api, openApp, captureScreen, texts, colorScheme }) => {
  const { welcome, code, pseudo } = texts.account;
  const email = `marie-charlotte.de-la-fontaine.${colorScheme}@example.org`;
  const page = await openApp(null);
  await page.route(`${api.url}/dev/logins`, (route) => route.abort());
  await page.reload();
  await captureScreen(page, 'account-welcome');
  await page.goto('/invite/K7M2QX');
  await page.getByRole('textbox').fill(email);
  await disconnectFromApi(page, api);
  await pressButton(page, welcome.sendCode);
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'account-welcome-unreachable');
  await reconnectToApi(page, api);
  await pressButton(page, welcome.sendCode);
  const codeField = page.getByRole('textbox', { name: code.field });
  await codeField.fill('000000');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'account-code');
  const [{ text }] = await api.callApi('GET', `/dev/emails?to=${email}`);
  await codeField.fill(/\d{6}/.exec(text)[0]);
  await page.getByRole('textbox', { name: pseudo.field }).waitFor();
  await captureScreen(page, 'account-pseudo');
});

test('settings', async ({ api, demo, openApp, captureScreen, texts }) => {
  const { settings, notifications, deletion, pseudo } = texts.account;
  const page = await openApp(demo.player, '/settings');
  await captureScreen(page, 'account-settings');
  const rowTitles = {
    pseudo: pseudo.field,
    races: notifications.races.title,
    'sign-out': settings.signOut,
    deletion: deletion.action,
  };
  for (const [name, title] of Object.entries(rowTitles)) {
    await page.getByRole('button', { name: title }).click();
    await captureScreen(page, `account-settings-${name}`);
    await page.reload();
  }
  await disconnectFromApi(page, api);
  await restartWithPermission(page, 'denied');
  await page.getByText(/^Version/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'account-settings-offline');
});

test('notification permission', async ({
  api,
  demo: { race },
  openApp,
  captureScreen,
  texts,
  colorScheme,
}) => {
  const { prompt } = texts.account.notifications;
  const player = await api.createPlayer(`Rookie_${colorScheme}`);
  const page = await openApp(player, `/races/${race.id}/stages/${race.stages.at(-1).id}/pick`);
  await restartWithPermission(page, 'requestable');
  await page.getByRole('tab').last().click();
  await page.getByRole('radio').last().click();
  await page.getByRole('button').last().click();
  await page.getByRole('heading', { name: prompt.title }).waitFor();
  await captureScreen(page, 'account-permission-prompt');
  await pressButton(page, prompt.decline);
  await page.goto('/');
  await captureScreen(page, 'account-permission-banner');
});

test('suspended account', async ({ api, openApp, captureScreen, texts, colorScheme }) => {
  const page = await openApp(await createSuspendedPlayer(api, `Suspended_${colorScheme}`));
  await page.getByRole('heading', { name: texts.account.suspended.title }).waitFor();
  await captureScreen(page, 'account-suspended');
});

test('public pages', async ({ api, page, captureScreen }) => {
  for (const path of ['invite/K7M2QX', 'privacy', 'terms', 'support', 'delete-account']) {
    await page.goto(`${api.url}/${path}`);
    await captureScreen(page, `page-${path.split('/')[0]}`);
  }
  await page.getByRole('textbox').fill('visitor@example.org');
  await page.getByRole('button').click();
  await page.getByRole('textbox', { name: 'Code' }).fill('12345');
  await page.getByRole('button').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'page-delete-account-code');
});
