import { disconnectFromApi, openTab, pressButton } from '../support/pages.ts';
import { test } from './fixtures.ts';

test('tabs', async ({ demo, openApp, captureScreen, texts }) => {
  const page = await openApp(demo.player);
  await captureScreen(page, 'home');
  await openTab(page, texts.common.tabs.races);
  await captureScreen(page, 'race-list');
  await page.getByRole('button', { name: demo.race.name }).click();
  await captureScreen(page, 'race-detail');
  await openTab(page, texts.common.tabs.ranking);
  await captureScreen(page, 'ranking');
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'ranking-race-sheet');
});

test('stage pick', async ({ api, demo: { player, race }, openApp, captureScreen, texts }) => {
  const stage = race.stages.find(({ status }) => status === 'open');
  const page = await openApp(player, `/races/${race.id}/stages/${stage.id}/pick`);
  await captureScreen(page, 'pick-saved');
  await page.getByRole('searchbox').fill('visma');
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'pick-search');
  await disconnectFromApi(page, api);
  await page.getByRole('button').last().click();
  await page.getByText(texts.pick.statuses.queued).last().waitFor();
  await captureScreen(page, 'pick-queued');
});

test('stage pick options', async ({ demo: { player, race }, openApp, captureScreen, texts }) => {
  const page = await openApp(player, `/races/${race.id}/stages/${race.stages.at(-1).id}/pick`);
  await page.getByRole('tab').last().click();
  await captureScreen(page, 'pick-team');
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen(page, 'pick-no-match');
  await pressButton(page, texts.pick.joker.name);
  await captureScreen(page, 'pick-joker-sheet');
});

test('closed stages', async ({ demo: { player, race }, openApp, captureScreen, texts }) => {
  const stage = race.stages.findLast(({ status }) => status === 'scored');
  const page = await openApp(player, `/races/${race.id}/stages/${stage.id}/pick`);
  await captureScreen(page, 'pick-closed');
  await pressButton(page, texts.pick.seeResult);
  await captureScreen(page, 'result');
});

test('jerseys', async ({ demo: { player, races }, openApp, captureScreen }) => {
  for (const status of ['upcoming', 'finished']) {
    const race = races.find(
      (candidate) => candidate.status === status && candidate.hasStartList && candidate.jerseys.length > 0,
    );
    await captureScreen(await openApp(player, `/races/${race.id}/jerseys`), `jerseys-${status}`);
    await captureScreen(await openApp(player, `/races/${race.id}/jerseys/kom`), `jersey-rider-${status}`);
  }
});

test('loading and error states', async ({ api, demo, openApp, captureScreen, texts }) => {
  const page = await openApp(demo.player, '/how-to-play');
  await captureScreen(page, 'how-to-play');
  await page.goto('/no-such-screen');
  await captureScreen(page, 'not-found');
  await page.route(`${api.url}/home`, () => {});
  await page.goto('/');
  await captureScreen(page, 'home-loading', { isLoading: true });
  await disconnectFromApi(page, api);
  await page.reload();
  await page.getByRole('button', { name: texts.common.retry }).waitFor();
  await captureScreen(page, 'home-error');
});
