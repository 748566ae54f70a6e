import { expect, test } from './support/fixtures.ts';
import { pressButton } from './support/pages.ts';
import { createRace } from './support/races.ts';
import { createSuspendedPlayer } from './support/suspensions.ts';

test('deleting the account returns to Welcome and ends the session', async ({ api, openApp }) => {
  const player = await api.createPlayer('Anna');
  const page = await openApp(player, '/settings');

  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');

  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
  expect((await player.sendRequest('GET', '/me')).status).toBe(401);
});

test('a link opened while signed out survives a restart, sign-in and pseudo setup', async ({
  api,
  openApp,
}) => {
  const { stage } = await createRace(api);
  const page = await openApp(null, stage.pickPath);
  await page.getByRole('textbox', { name: 'E-mail' }).waitFor();
  await page.goto('/');

  await pressButton(page, 'Continue with Apple');
  await page.getByRole('textbox', { name: 'Pseudo' }).fill('Nina');
  await pressButton(page, 'Join the race');

  await expect(page.getByRole('radio', { name: 'Jan Novák' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('a suspended account sees why, and can sign out', async ({ api, openApp }) => {
  const page = await openApp(await createSuspendedPlayer(api, 'Anna'));

  await expect(page.getByRole('heading', { name: 'Your account is suspended' })).toBeVisible();
  await pressButton(page, /Sign out/);
  await pressButton(page.getByRole('alertdialog'), 'Sign out');

  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
});
