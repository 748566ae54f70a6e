import { expect, test } from './support/fixtures.ts';
import { getVisibleText, pressButton } from './support/pages.ts';
import { closePicks, createRace, pickRider } from './support/races.ts';

const NEXT_YEAR = new Date().getFullYear() + 1;

const STAGE_LIST = `Étape;Date;Type;Km;Départ;Arrivée
1;05/07/${NEXT_YEAR};Montagne;182,5;Annecy;Morzine`;

const START_LIST = `Dossard;Coureur;Équipe
1;MARCHAL Léo;Alpes Cycles
2;NOVÁK Jan;Alpes Cycles
11;HOLM Søren;Boréal`;

const RESULT_WITH_MISSPELT_NAME = `Rank\tRider\tTime
1.\tS. HOLM\t4:12:09
2.\tNOVAK Jan\t+0:04
3.\tMARCHALL Leo\t+0:31`;

function pressRow(page, text) {
  return page.getByRole('button', { name: text }).click();
}

async function createRaceWithOneJersey(page) {
  await pressButton(page, 'Races');
  await pressButton(page, 'New race');
  await page.getByLabel('Name').fill('Tour de Savoie');
  await page.getByLabel('Year').fill(String(NEXT_YEAR));
  for (const jersey of ['Points jersey', 'Mountains jersey', 'Youth jersey']) {
    await pressRow(page, jersey);
    await page.getByRole('dialog', { name: jersey }).getByRole('radio', { name: 'Not awarded' }).click();
  }
  await pressButton(page, 'Save');
}

async function importText(page, fieldLabel, text) {
  await page.getByRole('textbox', { name: fieldLabel }).fill(text);
  await pressButton(page, 'Preview');
  await pressButton(page, 'Import');
}

async function pickMarchalForStageAndJersey(player) {
  const [{ id }] = (await player.callApi('GET', '/races')).races;
  const [stage] = (await player.callApi('GET', `/races/${id}`)).stages;
  const [marchal] = (await player.callApi('GET', `/races/${id}/start-list`)).entries;
  await pickRider(player, stage, marchal);
  await player.callApi('PUT', `/races/${id}/jersey-picks`, { gc: marchal.riderId });
}

async function publishFromClipboard(page) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((text) => navigator.clipboard.writeText(text), RESULT_WITH_MISSPELT_NAME);
  await pressButton(page, 'Enter the result');
  await pressButton(page, 'Paste from clipboard');
  await pressRow(page, 'Line 4 · Unknown rider');
  await pressRow(page, 'Léo Marchal');
  await pressButton(page, 'Publish the result');
}

async function relegateHolm(page) {
  await pressButton(page, 'Correct the result');
  await pressButton(page, 'Edit the published result');
  await pressRow(page, 'Søren Holm');
  await pressButton(page, 'Change the position or status');
  await page.getByLabel('Position').fill('3');
  await pressButton(page, 'Apply');
  await pressButton(page, 'Publish the correction');
  await page.getByLabel('Reason').fill('Irregular sprint');
  await pressButton(page, 'Publish');
}

async function leaveOnceRankingsAreLive(page, buttonLabel) {
  await expect(page.getByRole('heading', { name: 'Rankings are live' })).toBeVisible();
  await pressButton(page, buttonLabel);
}

test('an operator takes a race from its creation to its final ranking', async ({ api, openApp }) => {
  const page = await openApp(await api.signInOperator(), '/operator');
  await createRaceWithOneJersey(page);
  await pressButton(page, 'Import the stages');
  await importText(page, 'Stage list', STAGE_LIST);
  await pressRow(page, 'Start list');
  await pressButton(page, 'Import the start list');
  await importText(page, 'Start list', START_LIST);
  await expect(getVisibleText(page, '3 of 3 still racing')).toBeVisible();
  await pickMarchalForStageAndJersey(await api.createPlayer('Anna'));

  await pressButton(page, 'Back');
  await pressRow(page, 'Annecy – Morzine');
  await pressButton(page, 'Close picks now');
  await pressButton(page, 'Close picks');
  await publishFromClipboard(page);
  await leaveOnceRankingsAreLive(page, 'Done');
  await relegateHolm(page);
  await leaveOnceRankingsAreLive(page, 'Done');
  await pressButton(page, 'Back');
  await pressRow(page, 'Jersey winners');
  await pressRow(page, 'General jersey');
  await page.getByRole('radio', { name: 'Léo Marchal' }).click();
  await pressButton(page, 'Publish the winners');
  await leaveOnceRankingsAreLive(page, 'See the ranking');

  await expect(page.getByLabel('1st, Anna, 2 points')).toBeVisible();
  await expect(page.getByLabel(/^2nd, .+, 70 points/).first()).toBeVisible();
});

test('a result draft survives a restart of the app', async ({ api, openApp }) => {
  const { stage, operator } = await createRace(api);
  await closePicks(operator, stage);
  const page = await openApp(operator, `/operator/stages/${stage.id}/result`);
  await page.getByRole('textbox', { name: 'Result' }).fill('1;HOLM Søren');

  await page.goto('/operator');
  await pressButton(page, 'Resume the draft');

  await expect(page.getByRole('textbox', { name: 'Result' })).toHaveValue('1;HOLM Søren');
});

test('a form is left only once its typed text is discarded', async ({ api, openApp }) => {
  const page = await openApp(await api.signInOperator(), '/operator/races');
  await pressButton(page, 'New race');
  await page.getByLabel('Name').fill('Tour de Savoie');

  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

  await expect(page.getByRole('heading', { name: 'The calendar is empty' })).toBeVisible();
});

test('a new rider replaces another before the start', async ({ api, openApp }) => {
  const { race, operator } = await createRace(api);
  const page = await openApp(operator, `/operator/races/${race.id}/start-list`);
  await pressRow(page, 'Jan Novák');
  await pressButton(page, 'Replace with another rider');
  await pressButton(page, 'New rider');
  await page.getByLabel('First name').fill('Paul');
  await page.getByLabel('Surname').fill('Girard');
  await pressButton(page, 'Save');

  await pressRow(page, 'Substitute');
  await page.getByRole('radio', { name: 'Paul Girard' }).click();
  await pressButton(page, 'Replace');

  await expect(page.getByRole('button', { name: '2 Paul Girard' })).toBeVisible();
});
