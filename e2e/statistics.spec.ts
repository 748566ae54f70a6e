import { expect, test } from './support/fixtures.ts';
import { openTab } from './support/pages.ts';
import { createRace, pickRider, scoreStage } from './support/races.ts';

test("Profile's chart leads to a stage's result, and from there to a rider", async ({ api, openApp }) => {
  const { stage, riders, operator } = await createRace(api);
  const player = await api.createPlayer('Anna');
  await pickRider(player, stage, riders[2]);
  await pickRider(operator, stage, riders[9]);
  await scoreStage(operator, stage, riders);
  const page = await openApp(player, '/profile');

  await page.getByRole('button', { name: 'Stage 1, 3 points, Average 6.5' }).click();
  await expect(page.getByText('Better than 100% of picks · average 6.5')).toBeVisible();
  await page.getByRole('button', { name: 'Léo Marchal' }).click();

  await expect(page.getByRole('heading', { name: 'Léo Marchal' })).toBeVisible();
  await expect(page.getByText('1 win in 1 stage')).toBeVisible();
});

test('a new badge is celebrated on one phone only', async ({ api, openApp }) => {
  const { stage, riders, operator } = await createRace(api);
  const player = await api.createPlayer('Anna');
  await pickRider(player, stage, riders[0]);
  await scoreStage(operator, stage, riders);
  const listNewCodes = async () => (await player.callApi('GET', '/me/badges/new')).codes;
  await expect.poll(listNewCodes).toEqual(['first_winner']);

  const firstPage = await openApp(player);
  await expect(firstPage.getByText('New badge')).toBeVisible();
  await expect.poll(listNewCodes).toEqual([]);
  const secondPage = await openApp(player);
  await openTab(secondPage, 'Profile');

  await expect(secondPage.getByRole('button', { name: 'Badges, 1 of 12' })).toBeVisible();
  expect(await secondPage.getByText('New badge').count()).toBe(0);
});
