import { disconnectFromApi, openTab, pressButton } from '../support/pages.ts';
import { test } from './fixtures.ts';

/** Answers GET `path` with `changeBody` applied to the real response. */
function changeResponse(page, api, path, changeBody) {
  return page.route(`${api.url}${path}`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: changeBody(await response.json()) });
  });
}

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
  await page.getByRole('radio', { name: 'Sepp Kuss' }).click();
  await captureScreen(page, 'pick-search');
  await pressButton(page, texts.common.back);
  await captureScreen(page, 'pick-unsaved');
  await pressButton(page, texts.common.cancel);
  await page.getByRole('alertdialog').waitFor({ state: 'detached' });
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

test('cancelled stage', async ({ api, demo: { player, race }, openApp, captureScreen, texts }) => {
  const { id } = race.stages.findLast(({ status }) => status === 'scored');
  const page = await openApp(player, '/how-to-play');
  await changeResponse(page, api, '/home', (home) => ({ ...home, races: [] }));
  await changeResponse(page, api, `/races/${race.id}`, () => ({
    ...race,
    stages: race.stages.map((stage) =>
      stage.id === id ? { ...stage, status: 'cancelled', playerPoints: null } : stage,
    ),
  }));
  await page.goto(`/races/${race.id}`);
  await captureScreen(page, 'race-detail-cancelled');
  await page.getByRole('button', { name: texts.races.cancelled }).click();
  await captureScreen(page, 'pick-cancelled');
});

test('empty calendar', async ({ api, demo, openApp, captureScreen, texts }) => {
  const page = await openApp(demo.player, '/how-to-play');
  await changeResponse(page, api, '/home', () => ({ races: [], leagues: [] }));
  await changeResponse(page, api, '/races', () => ({ races: [], currentRaceId: null }));
  await page.goto('/');
  for (const tab of ['home', 'races', 'ranking', 'profile']) {
    await openTab(page, texts.common.tabs[tab]);
    await captureScreen(page, `${tab}-empty`);
  }
});

test('upcoming races only', async ({ api, demo: { player, races }, openApp, captureScreen }) => {
  const upcomingRaces = await Promise.all(
    races
      .filter(({ status }) => status === 'upcoming')
      .map(({ id }) => player.callApi('GET', `/races/${id}`)),
  );
  const page = await openApp(player, '/how-to-play');
  await changeResponse(page, api, '/home', () => ({ races: upcomingRaces, leagues: [] }));
  await page.goto('/');
  await captureScreen(page, 'home-upcoming');
});

test('a race that just finished', async ({ api, demo: { player, races }, openApp, captureScreen }) => {
  const homeRaces = await Promise.all(
    races.filter(({ status }) => status !== 'live').map(({ id }) => player.callApi('GET', `/races/${id}`)),
  );
  const page = await openApp(player, '/how-to-play');
  await changeResponse(page, api, '/home', (home) => ({ ...home, races: homeRaces }));
  await page.goto('/');
  await captureScreen(page, 'home-finished');
});

test('a player who arrives mid-race', async ({ api, openApp, captureScreen, texts }) => {
  const page = await openApp(await api.createPlayer('Latecomer'));
  await page.getByText(texts.leagues.mine).scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-new-player');
});

test('long pseudos and a million players', async ({ api, demo, openApp, captureScreen, texts }) => {
  const pseudo = 'Maximilienne_Ventoux';
  const ownEntry = { ...demo.race.ownEntry, pseudo, rank: 1_000_000, totalPoints: 1130, movement: -254_310 };
  const page = await openApp(demo.player, '/how-to-play');
  await changeResponse(page, api, '/home', (home) => ({ ...home, races: [{ ...demo.race, ownEntry }] }));
  await changeResponse(page, api, '/me', (profile) => ({ ...profile, pseudo }));
  await changeResponse(page, api, '/races/*/statistics', (statistics) => ({
    ...statistics,
    ownEntry,
    playerCount: 1_000_000,
  }));
  await changeResponse(page, api, '/rankings*', (ranking) => ({
    ...ranking,
    entries: ranking.entries
      .filter(({ userId }) => userId !== ownEntry.userId)
      .map((entry) => ({ ...entry, pseudo, movement: entry.movement * 1111 })),
    ownEntry,
    playerCount: 1_000_000,
  }));
  await page.goto('/');
  await page.getByText(texts.home.rank, { exact: true }).scrollIntoViewIfNeeded();
  for (const tab of ['home', 'ranking', 'profile']) {
    await openTab(page, texts.common.tabs[tab]);
    await captureScreen(page, `${tab}-long`);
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
