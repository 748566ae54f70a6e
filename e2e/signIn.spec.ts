import { expect, test } from './support/fixtures.ts';
import { openTab, pressButton } from './support/pages.ts';

test('a new player reaches Home with an e-mail code and a pseudo', async ({ api, openApp }) => {
  const page = await openApp(null);

  await page.getByRole('textbox', { name: 'E-mail' }).fill('nina@example.org');
  await pressButton(page, 'Send me a code');
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
  const [email] = await api.callApi('GET', '/dev/emails?to=nina@example.org');
  await page.getByRole('textbox', { name: 'Code' }).fill(/\d{6}/.exec(email.text)[0]);
  await page.getByRole('textbox', { name: 'Pseudo' }).fill('Nina');
  await pressButton(page, 'Join the race');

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
