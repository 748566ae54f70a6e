import { disconnectFromApi, openTab, pressButton } from '../support/pages.ts';
import { createRace, pickRider, scoreStage } from '../support/races.ts';
import { test } from './fixtures.ts';

/** Shows the whole of a scrolling screen in one picture. */
function extendViewport(page, height) {
  return page.setViewportSize({ width: page.viewportSize().width, height });
}

async function findRival(player, raceId) {
  const { leagues } = await player.callApi('GET', '/home');
  const league = leagues.find(({ type }) => type === 'private');
  const { entries } = await player.callApi('GET', `/leagues/${league.id}/ranking?raceId=${raceId}`);
  const { userId } = entries.find((entry) => entry.userId !== player.id);
  return {
    headToHeadPath: `/leagues/${league.id}/head-to-head/${userId}`,
    honoursPath: `/leagues/${league.id}/honours`,
  };
}

test('profile, statistics and badges', async ({ demo, openApp, captureScreen, texts }) => {
  const page = await openApp(demo.player, '/profile');
  await captureScreen(page, 'profile');
  await extendViewport(page, 1500);
  await pressButton(page, texts.statistics.title);
  await captureScreen(page, 'statistics');
  await page.goto('/badges');
  await captureScreen(page, 'badges');
});

test('stage statistics and form guide', async ({ demo: { player, race }, openApp, captureScreen, texts }) => {
  const openStage = race.stages.find(({ status }) => status === 'open');
  const scoredStage = race.stages.findLast(({ status }) => status === 'scored');
  const page = await openApp(player, `/races/${race.id}/stages/${openStage.id}/pick`);
  await page.getByText(texts.statistics.form.lastThree).first().waitFor();
  await captureScreen(page, 'statistics-form-guide');
  await page.goto(`/races/${race.id}`);
  await captureScreen(page, 'statistics-race-detail');
  await extendViewport(page, 1500);
  await page.goto(`/races/${race.id}/stages/${scoredStage.id}/result`);
  await captureScreen(page, 'statistics-stage-top-20');
  await openTab(page, texts.statistics.title);
  await captureScreen(page, 'statistics-stage');
});

test('riders', async ({ demo: { player, race, races }, openApp, captureScreen, texts }) => {
  const { mostPickedRiders } = await player.callApi('GET', `/races/${race.id}/statistics`);
  const page = await openApp(player, `/riders/${mostPickedRiders[0].selection.id}?raceId=${race.id}`);
  await captureScreen(page, 'rider');
  await pressButton(page, race.name);
  await captureScreen(page, 'rider-race-sheet');

  const upcomingRace = races.find(({ status, hasStartList }) => status === 'upcoming' && hasStartList);
  const { entries } = await player.callApi('GET', `/races/${upcomingRace.id}/start-list`);
  await page.goto(`/riders/${entries[0].riderId}?raceId=${upcomingRace.id}`);
  await captureScreen(page, 'rider-empty');

  await page.goto('/riders');
  await captureScreen(page, 'rider-search');
  await page.getByRole('searchbox').fill('zzz');
  await page.getByText(texts.pick.noMatchTitle).waitFor();
  await captureScreen(page, 'rider-search-no-match');
});

test('head to head and honours', async ({ demo: { player, race, races }, openApp, captureScreen }) => {
  const { headToHeadPath, honoursPath } = await findRival(player, race.id);
  const upcomingRace = races.find(({ status }) => status === 'upcoming');
  const page = await openApp(player, `${headToHeadPath}?raceId=${upcomingRace.id}`);
  await captureScreen(page, 'head-to-head-empty');
  await page.goto(`${honoursPath}?raceId=${upcomingRace.id}`);
  await captureScreen(page, 'honours-empty');
  await extendViewport(page, 1500);
  await page.goto(headToHeadPath);
  await captureScreen(page, 'head-to-head');
  await page.goto(honoursPath);
  await captureScreen(page, 'honours');
});

test('a new player', async ({ api, openApp, captureScreen, texts }) => {
  const page = await openApp(await api.createPlayer('Maximilienne_Ventoux'), '/profile');
  await captureScreen(page, 'profile-new-player');
  await pressButton(page, texts.statistics.title);
  await captureScreen(page, 'statistics-new-player');
  await page.goto('/badges');
  await captureScreen(page, 'badges-new-player');
});

test('loading and offline', async ({ api, demo, openApp, captureScreen, texts }) => {
  const page = await openApp(demo.player);
  await page.route(`${api.url}/races/*/statistics`, () => {});
  await page.goto('/statistics');
  await captureScreen(page, 'statistics-loading', { isLoading: true });
  await disconnectFromApi(page, api);
  await page.goto('/profile');
  await page.getByText(texts.common.offline).waitFor();
  await captureScreen(page, 'profile-offline');
  await page.goto('/badges');
  await captureScreen(page, 'badges-offline');
});

test('22 stages and new badges', async ({ api, openApp, captureScreen, texts }) => {
  // A later season keeps this race out of the other pictures' rankings and form guides.
  const year = new Date().getFullYear() + 2;
  const { race, stages, riders, operator } = await createRace(api, { stageCount: 22, year });
  const player = await api.createPlayer('Grand_Tour');
  const finishers = riders.map((rider, index) => ({ ...rider, position: 1 + Math.floor(index ** 2 / 2) }));
  await player.callApi('PUT', `/races/${race.id}/joker`, { stageId: stages[8].id });
  for (const [index, stage] of stages.entries()) {
    if (index !== 13) await pickRider(player, stage, riders[(index * 5) % riders.length]);
    await scoreStage(operator, stage, finishers);
  }

  const page = await openApp(player, `/races/${race.id}/statistics`);
  await captureScreen(page, 'statistics-22-stages');
  await page.goto('/');
  await page.getByText(texts.statistics.badges.titles.first_winner).waitFor();
  await captureScreen(page, 'badges-celebration');
});
