import { expect, test } from './support/fixtures.ts';
import { openTab, pressButton } from './support/pages.ts';
import { signUpByEmail } from './support/signUp.ts';

test('a new player reaches Home with an e-mail code and a pseudo', async ({ api, openApp }) => {
  const page = await openApp(null);

  await signUpByEmail(page, api, 'Nina');

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('a revoked session returns to Welcome', async ({ api, openApp }) => {
  const player = await api.createPlayer('Anna');
  await player.callApi('POST', '/auth/signout');

  const page = await openApp(player);

  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
});

test('switching an English phone to French changes every label at once', async ({ api, openApp }) => {
  const page = await openApp(await api.createPlayer('Anna'));
  await openTab(page, 'Profile');
  await pressButton(page, 'Settings');

  await page.getByRole('radio', { name: 'Français' }).click();

  await expect(page.getByRole('heading', { name: 'Réglages' })).toBeVisible();
  await pressButton(page, 'Retour');
  await expect(page.getByRole('tab')).toHaveText([/Accueil/, /Courses/, /Ligues/, /Classement/, /Profil/]);
});
