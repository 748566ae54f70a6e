import { disconnectFromApi, openTab, pressButton } from '../support/pages.ts';
import { closePicks, createRace, scoreStage } from '../support/races.ts';
import { test } from './fixtures.ts';

/** A season of its own keeps these races out of the demo's rankings. */
const PAST_YEAR = 2001;

const RESULT_TEXT = `Tour des Alpes, stage 1
Rank;Bib;Rider;Time
1;11;HOLM Søren;4:12:09
2;;MARCHALL Leo;+0:04
3;21;BERG Nils;+0:04
4;22;KOVAC Luka;+0:31
5;3;PEETERS Wout;+0:31
DNF;13;WALKER Tom;`;

const STAGE_LIST = `Stage;Date;Type;Km;Start;Finish
22;27/07/2090;Flat;185;Lille;Boulogne-sur-Mer
23;28/07/2090;Cobbles;154,5;Arras;Roubaix
24;29/07/2090;Mountain;171;Saint-Jean-de-Maurienne;Alpe d’Huez`;

const START_LIST = `bib,rider,team,team_code,nationality
1,Léo MARCHAL DUPONT,Alpes Cycles,ALP,FR
2,Jan NOVÁK,Alpes Cycles,ALP,CZ
x,Piet JANSSEN,Alpes Cycles,ALP,NL
31,Aurelio FONTANAROSA,Dolomiti Energia,DOL,IT`;

function pressRow(page, text) {
  return page.getByRole('button', { name: text }).last().click();
}

async function captureSheet(page, captureScreen, name) {
  await page.getByRole('dialog').getByRole('heading').first().hover();
  await captureScreen(page, name);
}

test('lists and forms', async ({ api, demo: { race }, openApp, captureScreen }) => {
  const operator = await api.signInOperator();
  const [entry] = (await operator.callApi('GET', `/races/${race.id}/start-list`)).entries;
  const [league] = (await operator.callApi('GET', '/operator/leagues')).leagues;
  const paths = {
    races: 'races',
    race: `races/${race.id}`,
    'race-form': `races/${race.id}/edit`,
    'stage-form': `races/${race.id}/stages/new`,
    'stage-open': `stages/${race.stages.at(-1).id}`,
    'stage-scored': `stages/${race.stages[0].id}`,
    'start-list': `races/${race.id}/start-list`,
    'entry-add': `races/${race.id}/start-list/add`,
    teams: 'teams',
    team: `teams/${entry.teamId}`,
    riders: 'riders',
    rider: `riders/${entry.riderId}`,
    leagues: 'leagues',
    league: `leagues/${league.id}`,
    'league-form': 'leagues/new',
  };
  const page = await openApp(operator, '/operator');
  await captureScreen(page, 'operator-to-do');
  for (const [name, path] of Object.entries(paths)) {
    await page.goto(`/operator/${path}`);
    await captureScreen(page, `operator-${name}`);
  }
});

test('sheets and dialogs', async ({
  api,
  demo: { race },
  openApp,
  captureScreen,
  texts: { operator: texts, common },
}) => {
  const page = await openApp(await api.signInOperator(), `/operator/stages/${race.stages.at(-1).id}`);
  await pressButton(page, texts.stage.moveDeadline);
  await page.getByLabel(texts.stage.deadlineTime, { exact: true }).fill('13:05');
  await captureSheet(page, captureScreen, 'operator-deadline-sheet');
  await page.goto(`/operator/stages/${race.stages[0].id}`);
  await pressButton(page, texts.actions.deleteStage.label);
  await pressButton(page, texts.actions.deleteStage.confirm);
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'operator-deletion-refused');
  await page.goto(`/operator/stages/${race.stages[0].id}/result`);
  await pressButton(page, texts.result.startFromPublished);
  await page.getByRole('button', { name: texts.result.actions.unchanged }).waitFor();
  await captureScreen(page, 'operator-correction-unchanged');
  await page.goto('/operator/races/new');
  await page.getByLabel(texts.race.year).fill('27');
  await pressButton(page, common.save);
  await captureScreen(page, 'operator-race-form-errors');
  await pressRow(page, texts.race.jerseys.gc);
  await captureSheet(page, captureScreen, 'operator-jersey-sheet');
  await page.goto(`/operator/races/${race.id}/jersey-winners`);
  await pressRow(page, texts.race.jerseys.gc);
  await captureSheet(page, captureScreen, 'operator-rider-sheet');
  await page.getByRole('radio').first().click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await captureScreen(page, 'operator-jersey-winners');
});

test('imports and start list', async ({ api, openApp, captureScreen, texts: { operator: texts } }) => {
  const { race, riders, operator } = await createRace(api, { year: PAST_YEAR });
  const page = await openApp(operator, `/operator/races/${race.id}/stages/import`);
  await captureScreen(page, 'operator-import-stages');
  await page.getByRole('textbox').first().fill(STAGE_LIST);
  await pressButton(page, texts.preview.open);
  await captureScreen(page, 'operator-import-stages-preview');
  await pressRow(page, 'Cobbles');
  await captureSheet(page, captureScreen, 'operator-import-line-sheet');
  await page.goto(`/operator/races/${race.id}/start-list/import`);
  await page.getByRole('textbox').fill(START_LIST);
  await captureScreen(page, 'operator-import-start-list');
  await pressButton(page, texts.preview.open);
  await captureScreen(page, 'operator-import-start-list-preview');
  await pressRow(page, 'Dupont');
  await captureSheet(page, captureScreen, 'operator-import-identity-sheet');
  await page.goto(`/operator/races/${race.id}/start-list/${riders[0].riderId}`);
  await page.getByRole('radio').last().click();
  await captureScreen(page, 'operator-entry');
  await pressButton(page, texts.startList.replace);
  await captureScreen(page, 'operator-entry-replace');
  await operator.callApi('DELETE', `/operator/races/${race.id}`);
});

test('result', async ({ api, openApp, captureScreen, texts: { operator: texts } }) => {
  const { stage, operator } = await createRace(api, { year: PAST_YEAR });
  await closePicks(operator, stage);
  const page = await openApp(operator, `/operator/stages/${stage.id}/result`);
  await captureScreen(page, 'operator-result-paste');
  await openTab(page, texts.result.modes.list);
  await page.getByRole('textbox').fill('11 1 21 2x');
  await captureScreen(page, 'operator-result-bibs');
  await openTab(page, texts.result.modes.tap);
  await page.getByRole('checkbox').nth(2).click();
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'operator-result-tap');
  await openTab(page, texts.result.modes.paste);
  await page.getByRole('textbox').fill(RESULT_TEXT);
  await pressButton(page, texts.preview.open);
  await captureScreen(page, 'operator-result-errors');
  await pressRow(page, 'PEETERS');
  await captureSheet(page, captureScreen, 'operator-result-fix-sheet');
  await pressRow(page, 'Wout Peeters');
  await pressRow(page, 'MARCHALL');
  await pressRow(page, 'Léo Marchal');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await captureScreen(page, 'operator-result-preview');
  await pressButton(page, texts.result.actions.publishProvisional);
  await page.getByRole('heading', { name: texts.scoring.titles.done }).waitFor();
  await captureScreen(page, 'operator-result-live');
});

test('correction', async ({ api, openApp, captureScreen, texts: { operator: texts } }) => {
  const { race, stage, riders, operator } = await createRace(api, { year: PAST_YEAR });
  await scoreStage(operator, stage, riders);
  const page = await openApp(operator, `/operator/stages/${stage.id}/result`);
  await captureScreen(page, 'operator-correction-entry');
  await pressButton(page, texts.result.startFromPublished);
  await pressRow(page, 'Marchal');
  await pressButton(page, texts.result.changePlacing);
  await page.getByRole('textbox').fill('3');
  await captureSheet(page, captureScreen, 'operator-correction-placing');
  await pressButton(page, texts.preview.apply);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await captureScreen(page, 'operator-correction-changes');
  await pressButton(page, texts.result.actions.correct);
  await page.getByRole('textbox').fill(texts.result.reasonExample);
  await captureScreen(page, 'operator-correction-reason');

  const raceUrl = `${api.url}/operator/races/${race.id}`;
  const scoringRace = { ...(await operator.callApi('GET', `/operator/races/${race.id}`)), isScoring: true };
  await page.route(raceUrl, (route) => route.fulfill({ json: scoringRace }));
  await pressButton(page, texts.result.reasonConfirm);
  await page.getByRole('heading', { name: texts.scoring.titles.running }).waitFor();
  await captureScreen(page, 'operator-scoring-running');
  scoringRace.scoringFailedAt = new Date().toISOString();
  await page.getByRole('heading', { name: texts.scoring.titles.failed }).waitFor();
  await captureScreen(page, 'operator-scoring-failed');
  await page.goto('/operator/history');
  await captureScreen(page, 'operator-history');
});

test('empty, forbidden, loading and offline states', async ({ api, demo, openApp, captureScreen, texts }) => {
  await captureScreen(await openApp(demo.player, '/operator'), 'operator-state-forbidden');
  const operator = await api.signInOperator();
  const { id } = await operator.callApi('POST', '/operator/races', {
    name: 'Tour Cycliste Féminin International de l’Ardèche',
    category: 'women',
    year: PAST_YEAR,
    jerseys: [],
  });
  const page = await openApp(operator, `/operator/races/${id}`);
  await captureScreen(page, 'operator-state-empty-race');
  await page.goto(`/operator/races/${id}/start-list`);
  await captureScreen(page, 'operator-state-empty-start-list');
  await operator.callApi('DELETE', `/operator/races/${id}`);
  await page.route(`${api.url}/operator/summary`, () => {});
  await page.goto('/operator');
  await page.getByRole('heading').first().waitFor();
  await captureScreen(page, 'operator-state-loading', { isLoading: true });
  await disconnectFromApi(page, api);
  await pressButton(page, texts.operator.sections.teams);
  await captureScreen(page, 'operator-state-error');
  await pressButton(page, texts.operator.team.new);
  await captureScreen(page, 'operator-state-offline');
});
