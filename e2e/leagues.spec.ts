import { expect, test } from './support/fixtures.ts';
import { createLeague } from './support/leagues.ts';
import { getVisibleText, openTab, pressButton } from './support/pages.ts';
import { createRace, pickRider, scoreStage } from './support/races.ts';
import { signUpByEmail } from './support/signUp.ts';

test('a new account sees the prompt to create or join a league, and no ranking', async ({ api, openApp }) => {
  await createRace(api);
  const page = await openApp(await api.createPlayer('Anna'));

  await openTab(page, 'Leagues');

  await expect(page.getByRole('button', { name: 'Create a league' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Join by code' })).toBeVisible();
  await expect(getVisibleText(page, /1st|Gap · points/)).toHaveCount(0);
});

test('a malus on a 10-point stage shows 15 in the league and 10 overall', async ({ api, openApp }) => {
  const { stage, riders, operator } = await createRace(api);
  const anna = await api.createPlayer('Anna');
  const boris = await api.createPlayer('Boris');
  const league = await createLeague(anna, [boris]);
  await pickRider(boris, stage, riders[9]);
  const annaPage = await openApp(anna, stage.pickPath);

  await pressButton(annaPage, 'Malus, 2 left');
  await annaPage.getByRole('radio', { name: 'Boris' }).click();
  await pressButton(annaPage, 'Use on Boris');
  await pressButton(annaPage, 'Send the malus');
  await expect(annaPage.getByRole('button', { name: 'Malus played, 1 left' })).toBeVisible();
  await scoreStage(operator, stage, riders);

  const borisPage = await openApp(boris, league.path);
  await expect(borisPage.getByLabel('1st, Boris, 15 points')).toBeVisible();
  await pressButton(borisPage, 'Back');
  await openTab(borisPage, 'Ranking');
  await expect(borisPage.getByLabel('1st, Boris, 10 points')).toBeVisible();
});

test('a friend who enters the shared code appears in Members and in the ranking', async ({
  api,
  openApp,
}) => {
  await createRace(api);
  const annaPage = await openApp(await api.createPlayer('Anna'), '/leagues');
  await pressButton(annaPage, 'Create a league');
  await annaPage.getByRole('textbox', { name: 'League name' }).fill('Les Grimpeurs');
  await pressButton(annaPage, 'Create the league');
  await pressButton(annaPage, 'Share invite');
  const [, code] = /Code: (\w{6})/.exec(await annaPage.getByRole('alert').textContent());

  const borisPage = await openApp(await api.createPlayer('Boris'), '/leagues');
  await pressButton(borisPage, 'Join by code');
  await borisPage.getByRole('textbox', { name: 'Invite code' }).fill(code.toLowerCase());
  await pressButton(borisPage, 'Join the league');
  await expect(borisPage.getByRole('heading', { name: 'Les Grimpeurs' })).toBeVisible();

  await openTab(annaPage, 'Members');
  await expect(annaPage.getByRole('button', { name: /^Boris/ })).toBeVisible();
  await openTab(annaPage, 'Ranking');
  await expect(annaPage.getByLabel('1st, You, 0 points').first()).toBeVisible();
  await expect(annaPage.getByLabel('2nd, Boris, 0 points')).toBeVisible();
});

test('an invite link survives sign-in and pseudo setup, and leads to a first pick', async ({
  api,
  openApp,
}) => {
  await createRace(api);
  const league = await createLeague(await api.createPlayer('Anna'));
  const page = await openApp(null, league.invitePath);

  await signUpByEmail(page, api, 'Nina');
  await pressButton(page, 'Join the league');
  await pressButton(page, 'Make my pick');
  await page.getByRole('radio', { name: 'Jan Novák' }).click();
  await pressButton(page, 'Save Novák');
  await pressButton(page, 'Done');

  await expect(page.getByRole('heading', { name: 'Les Grimpeurs' })).toBeVisible();
  await expect(page.getByLabel('2nd, You, 0 points').first()).toBeVisible();
});

test('a picture chosen by the owner becomes the league logo', async ({ api, openApp }) => {
  const anna = await api.createPlayer('Anna');
  const league = await createLeague(anna);
  const page = await openApp(anna, `${league.path}?tab=settings`);
  const file = { name: 'logo.png', mimeType: 'image/png', buffer: await page.screenshot() };
  page.on('filechooser', (chooser) => chooser.setFiles(file));

  await pressButton(page, 'Add a logo');

  const logo = page.locator(`img[src^="${api.url}/images/"]`).last();
  await expect(logo).toHaveJSProperty('naturalWidth', 390);
  await expect(logo).toHaveJSProperty('naturalHeight', 390);
});

test('an owner who hands the league over can leave it', async ({ api, openApp }) => {
  const anna = await api.createPlayer('Anna');
  const league = await createLeague(anna, [await api.createPlayer('Boris')]);
  const page = await openApp(anna, `${league.path}?tab=settings`);
  await pressButton(page, 'Transfer ownership');
  await page.getByRole('radio', { name: 'Boris' }).click();
  await pressButton(page, 'Hand over to Boris');
  await pressButton(page, 'Transfer');

  await pressButton(page, 'League options');
  await pressButton(page, 'Leave the league');
  await pressButton(page, 'Leave');

  await expect(page.getByRole('heading', { name: 'It’s better with friends' })).toBeVisible();
});
